import path from 'node:path';

import type { CredentialsInput } from '../../../src/setup/types';
import { type BoothProcess, spawnBooth } from '../../support/booth';
import type { IngestServer, ServerOptions } from './ingest-server';
import { getSourceClip } from './source-clip';
import { withServer } from './targets';

export const LIVE = { event: 'stateChanged', state: 'live' };
export const RECONNECTING = { event: 'stateChanged', state: 'reconnecting' };

export interface Broadcast {
  server: IngestServer;
  dataDirectory: string;
  /** Runs `npm run booth` with `credentials`, by default the server's valid ones. */
  startBooth(credentials?: CredentialsInput, commandPrefix?: string[]): BoothProcess;
}

/** Runs `action` with a new server, and ends the server and every booth afterwards. */
export async function withBroadcast(
  options: ServerOptions,
  action: (broadcast: Broadcast) => Promise<void>,
): Promise<void> {
  const { clipPath } = await getSourceClip();
  await withServer(options, async (server, directory) => {
    const dataDirectory = path.join(directory, 'booth');
    const booths: BoothProcess[] = [];

    function startBooth(credentials = server.getCredentials(), commandPrefix?: string[]) {
      const flags = {
        input: clipPath,
        data: dataDirectory,
        url: credentials.serverUrl,
        key: credentials.streamKey,
        user: credentials.username,
        password: credentials.password,
        ca: server.caPath,
      };
      const booth = spawnBooth(flags, commandPrefix);
      booths.push(booth);
      return booth;
    }

    try {
      await action({ server, dataDirectory, startBooth });
    } finally {
      await Promise.all(booths.map((booth) => booth.stop('SIGKILL')));
    }
  });
}
