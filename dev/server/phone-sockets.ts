import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import type { Duplex } from 'node:stream';

import { type WebSocket, WebSocketServer } from 'ws';

import { relayEngine } from './engine-relay';
import { relayFile } from './file-relay';
import { ROUTES } from './routes';

const CLOSE_NORMAL = 1000;

interface PhoneSockets {
  /** Returns false, and leaves `socket` alone, if the request is for another route. */
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): boolean;
  /** The latest engine process, or null before the app's first launch. */
  getEngineProcess(): ChildProcess | null;
  close(): Promise<void>;
}

/** The WebSockets of one running app. There is one phone, so a new launch disconnects the last. */
export function createPhoneSockets(dataDirectory: string, storageDirectory: string): PhoneSockets {
  const server = new WebSocketServer({ noServer: true });
  const clientsByRoute = new Map<string, WebSocket>();
  let engineProcess: ChildProcess | null = null;

  const relaysByRoute: Record<string, (client: WebSocket) => void> = {
    [ROUTES.engine]: (client) => {
      engineProcess?.kill('SIGKILL');
      engineProcess = relayEngine(client, storageDirectory);
    },
    [ROUTES.database]: (client) => relayFile(client, path.join(dataDirectory, 'database.sqlite')),
    [ROUTES.secrets]: (client) => relayFile(client, path.join(dataDirectory, 'secrets.json')),
  };

  return {
    handleUpgrade(request, socket, head) {
      const route = request.url ?? '';
      const startRelay = relaysByRoute[route];
      if (!startRelay) return false;
      server.handleUpgrade(request, socket, head, (client) => {
        clientsByRoute.get(route)?.close(CLOSE_NORMAL, 'The app was opened in another tab.');
        clientsByRoute.set(route, client);
        client.on('error', (error) => console.error(`WebSocket ${route} failed: ${error.message}`));
        startRelay(client);
      });
      return true;
    },
    getEngineProcess: () => engineProcess,
    async close() {
      server.clients.forEach((client) => client.terminate());
      server.close();
      await once(server, 'close');
    },
  };
}
