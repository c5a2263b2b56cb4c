import { isInDirectory } from '../../recordings/paths';
import type { SessionCommand } from '../commands';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';
import { getElapsedMs } from './journal';

/** Attributes each new fragment to the session. The fragment catalog follows it from there. */
export function applyFragmentRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  if (event.type !== 'fragmentOpened') return [];

  const { path, startWallTimeMs, startMonotonicMs } = event.fragment;
  const sdDirectory = session.storage.writableDirectories.sd;
  return [
    {
      type: 'addFragment',
      fragment: {
        sessionId: session.config.sessionId,
        path,
        startedAt: new Date(startWallTimeMs).toISOString(),
        startElapsedMs: getElapsedMs(session, startMonotonicMs),
        storageTarget: sdDirectory && isInDirectory(path, sdDirectory) ? 'sd' : 'internal',
      },
    },
  ];
}
