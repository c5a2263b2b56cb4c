import path from 'node:path';

import { findProgram } from '../../../dev/prerequisites';
import { PASSPHRASE, type ServerProgram, type ServerSettings } from './server-program';

/** `srt-live-transmit` as a listener with libsrt's defaults. Each run serves one connection. */
export async function configureLibsrt(settings: ServerSettings): Promise<ServerProgram> {
  const { address, port, captureDirectory, encrypted } = settings;
  const options = `mode=listener&adapter=${address}${encrypted ? `&passphrase=${PASSPHRASE}` : ''}`;
  const input = `srt://:${port}?${options}`;
  return {
    command: [findProgram('srt-live-transmit'), '-autoreconnect:no', input, 'file://con'],
    transport: 'udp',
    port,
    createStdoutPath: () => path.join(captureDirectory, `${Date.now()}.ts`),
  };
}
