import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { findProgram } from '../../../dev/prerequisites';
import {
  APPLICATION_NAME,
  PASSPHRASE,
  PASSWORD,
  type ServerProgram,
  type ServerSettings,
  STREAM_KEY,
  USERNAME,
} from './server-program';

/** MediaMTX with one listener and one path. */
export async function configureMediaMtx(settings: ServerSettings): Promise<ServerProgram> {
  const { protocol, port, directory, captureDirectory, loginRequired, encrypted } = settings;
  const address = `${settings.address}:${port}`;
  const login = loginRequired ? { user: USERNAME, pass: PASSWORD } : { user: 'any' };
  const configuration = {
    rtsp: false,
    hls: false,
    webrtc: false,
    rtmp: protocol !== 'srt',
    rtmpEncryption: protocol === 'rtmps' ? 'strict' : 'no',
    rtmpAddress: address,
    rtmpsAddress: address,
    rtmpServerCert: 'server.crt',
    rtmpServerKey: 'server.key',
    srt: protocol === 'srt',
    srtAddress: address,
    authInternalUsers: [{ ...login, permissions: [{ action: 'publish' }, { action: 'read' }] }],
    paths: {
      [`${APPLICATION_NAME}/${STREAM_KEY}`]: {
        srtPublishPassphrase: encrypted ? PASSPHRASE : '',
        record: true,
        recordFormat: 'mpegts',
        recordPath: path.join(captureDirectory, '%path/%Y-%m-%d_%H-%M-%S-%f'),
      },
    },
  };
  // JSON is valid YAML.
  writeFileSync(path.join(directory, 'mediamtx.yml'), JSON.stringify(configuration, null, 2));

  const command = [findProgram('mediamtx'), 'mediamtx.yml'];
  return { command, transport: protocol === 'srt' ? 'udp' : 'tcp', port };
}
