import type { ReactNode } from 'react';

import type { Device, Engine } from '../../modules/webcast';
import { getFileName } from '../../src/recordings/paths';
import type { Services } from '../../src/services';
import { ROUTES } from '../server/routes';
import { showSystemDialog } from './system-dialog';

export type SystemApps = Pick<Device, 'playVideo' | 'openDirectory'> & Pick<Services, 'shareFile'>;

/** Stand-ins for the phone's video player, file manager and share sheet. */
export function createSystemApps(engine: Engine, storageDirectory: string): SystemApps {
  function getFileUrl(filePath: string): string {
    const segments = filePath.slice(storageDirectory.length).split('/');
    return ROUTES.storage + segments.map(encodeURIComponent).join('/');
  }

  function renderFileLinks(filePaths: string[]): ReactNode {
    return (
      <ul>
        {filePaths.map((filePath) => (
          <li key={filePath}>
            <a href={getFileUrl(filePath)} download>
              {getFileName(filePath)}
            </a>
          </li>
        ))}
      </ul>
    );
  }

  function openApp(title: string, body: ReactNode): void {
    void showSystemDialog({ title, body, buttons: ['Close'] });
  }

  return {
    async playVideo(filePath) {
      openApp('Video player', <video src={getFileUrl(filePath)} controls autoPlay />);
      return true;
    },
    async openDirectory(directory) {
      const { files } = await engine.executeCommand('listRecordings', { directory });
      openApp(
        'Files',
        <>
          <p>{directory}</p>
          {renderFileLinks(files.map((file) => file.path).sort())}
        </>,
      );
      return true;
    },
    shareFile: async (filePath) => openApp('Share', renderFileLinks([filePath])),
  };
}
