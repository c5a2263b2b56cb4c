import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer, get } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import path from 'node:path';

import express, { type Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import type { Ingest } from '../ingest/ingest';
import { LOOPBACK_ADDRESS } from '../network/link-model';
import { isTrustedRequest } from './origin-check';
import { createPhoneSockets } from './phone-sockets';
import { type DevConfig, ROUTES } from './routes';

interface DevServerOptions {
  /** 0 takes a free port. */
  port: number;
  /** An absolute path. */
  dataDirectory: string;
  bundlerUrl: string;
  ingest: Ingest;
}

export interface DevServer {
  url: string;
  storageDirectory: string;
  getEngineProcess(): ChildProcess | null;
  close(): Promise<void>;
}

/** Serves `ROUTES` and proxies the rest to Metro, so that the page has a single origin. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const storageDirectory = path.join(options.dataDirectory, 'storage');
  mkdirSync(storageDirectory, { recursive: true });
  const phoneSockets = createPhoneSockets(options.dataDirectory, storageDirectory);
  const bundlerProxy = createProxyMiddleware({ target: options.bundlerUrl });

  const app = express();
  app.use((request, response, next) => {
    if (isTrustedRequest(request)) next();
    else response.sendStatus(403);
  });
  app.use(createRouter(options.ingest, storageDirectory), bundlerProxy);

  const server = createServer(app);
  server.on('upgrade', (request, socket: Socket, head) => {
    socket.on('error', () => socket.destroy());
    if (!isTrustedRequest(request)) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    } else if (!phoneSockets.handleUpgrade(request, socket, head)) {
      bundlerProxy.upgrade(request, socket, head);
    }
  });
  await once(server.listen(options.port, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    storageDirectory,
    getEngineProcess: phoneSockets.getEngineProcess,
    async close() {
      server.close().closeAllConnections();
      await phoneSockets.close();
    },
  };
}

function createRouter(ingest: Ingest, storageDirectory: string): Router {
  const router = express.Router();
  router.get(ROUTES.config, (_request, response) => {
    response.json({ storageDirectory, ingest: ingest.details } satisfies DevConfig);
  });
  router.patch(ROUTES.ingestConditions, express.json(), (request, response, next) => {
    ingest.setConditions(request.body).then(() => response.sendStatus(204), next);
  });
  router.get(ROUTES.ingestStream, (_request, response) => {
    const upstream = get(ingest.playbackUrl, { agent: false }, (stream) => stream.pipe(response));
    upstream.on('error', () => response.destroy());
    response.set('Cache-Control', 'no-store').on('close', () => upstream.destroy());
  });
  router.use(ROUTES.storage, express.static(storageDirectory), (_request, response) => {
    response.sendStatus(404);
  });
  return router;
}
