import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import path from 'node:path';

import { WebSocket } from 'ws';

import { HostClient } from '../../dev/host/host-client';
import { ROUTES } from '../../dev/server/routes';
import { expect, test } from './support/fixtures';

const FOREIGN_HEADERS = {
  Origin: 'http://foreign.example',
  Host: 'foreign.example',
  'Sec-Fetch-Site': 'cross-site',
};

async function getStatusCode(serverUrl: string, requestPath: string, headers = {}) {
  const request = get(serverUrl, { path: requestPath, headers, agent: false });
  const [response] = await once(request, 'response');
  return response.resume().statusCode;
}

function openEngineSocket(serverUrl: string, origin: string) {
  return new WebSocket(serverUrl + ROUTES.engine, { origin });
}

test('The dev server answers its own origin', async ({ devServer }) => {
  expect(await getStatusCode(devServer.url, ROUTES.config, { Origin: devServer.url })).toBe(200);
});

for (const [name, value] of Object.entries(FOREIGN_HEADERS)) {
  test(`The dev server refuses a request with ${name}: ${value}`, async ({ devServer }) => {
    expect(await getStatusCode(devServer.url, ROUTES.config, { [name]: value })).toBe(403);
  });
}

test('A WebSocket from a foreign origin starts no engine', async ({ devServer }) => {
  const [error] = await once(openEngineSocket(devServer.url, FOREIGN_HEADERS.Origin), 'error');

  expect(error.message).toContain('403');
  expect(devServer.getEngineProcess()).toBeNull();
});

test('The dev server serves no file outside the storage directory', async ({
  devServer,
  dataDirectory,
}) => {
  writeFileSync(path.join(dataDirectory, 'secrets.json'), '{}');

  expect(await getStatusCode(devServer.url, `${ROUTES.storage}/../secrets.json`)).toBe(404);
});

test('An engine command for a path outside the storage directory is refused', async ({
  devServer,
}) => {
  const outsidePath = `${devServer.storageDirectory}/../outside.txt`;
  const socket = openEngineSocket(devServer.url, devServer.url);
  await once(socket, 'open');
  const host = new HostClient((message) => socket.send(message), Date.now());

  void host.executeCommand('writeTextFile', { path: outsidePath, text: 'text' });

  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(1008);
  expect(existsSync(outsidePath)).toBe(false);
});
