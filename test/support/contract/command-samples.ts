import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

import type { Endpoint, EngineCommandName, EngineParameters } from '../../../modules/webcast';

const HOST = '127.0.0.1';

/** Valid parameters for each command. The endpoints lead to local servers that accept no stream. */
export async function createCommandSamples(directory: string) {
  const tcpServer = createServer((socket) => socket.destroy()).listen(0, HOST);
  const udpSocket = createSocket('udp4').bind(0, HOST);
  await Promise.all([once(tcpServer, 'listening'), once(udpSocket, 'listening')]);

  const endpoints: Endpoint[] = [
    {
      protocol: 'rtmp',
      host: HOST,
      port: (tcpServer.address() as AddressInfo).port,
      app: 'live',
      tcUrl: `rtmp://${HOST}/live`,
      streamName: 'key',
      username: null,
      password: null,
      pipelined: true,
      secrets: ['key'],
    },
    {
      protocol: 'srt',
      host: HOST,
      port: udpSocket.address().port,
      streamId: 'key',
      passphrase: null,
      latencyMs: 120,
      secrets: ['key'],
    },
  ];
  const timeouts = { connectTimeoutMs: 1000, acceptTimeoutMs: 1000, stallTimeoutMs: 1000 };
  const filePath = path.join(directory, 'sample.txt');

  const samples: { [Name in EngineCommandName]: EngineParameters<Name>[] } = {
    startSession: [{ metricsIntervalMs: 200, inactivityTimeoutMs: 3000 }],
    stopSession: [{}],
    startRecording: [
      {
        directory,
        fallbackDirectory: null,
        fileNamePrefix: 'AC1_PS1',
        fragmentDurationMs: 600_000,
        flushIntervalMs: 100,
        syncIntervalMs: 1000,
      },
    ],
    stopRecording: [{}],
    releaseDirectory: [{ directory }],
    connect: endpoints.map((endpoint) => ({
      attemptId: 1,
      delayMs: 0,
      endpoint,
      timeouts,
      targetBitrateKbps: 2000,
      minBitrateKbps: 1000,
      maxBacklogMs: 2000,
    })),
    disconnect: [{}],
    testConnection: endpoints.map((endpoint) => ({ endpoint, timeouts })),
    prepareDirectory: [{ directory }],
    listRecordings: [{ directory }],
    repairFragment: [{ path: filePath, continuedAtMs: null }],
    hashFile: [{ path: filePath }],
    deleteFile: [{ path: filePath }],
    writeTextFile: [{ path: filePath, text: 'text' }],
  };

  function closeServers() {
    tcpServer.close();
    udpSocket.close();
  }

  return { samples, closeServers };
}

/** For each field at any depth, a copy of `sample` in which that field has the wrong type. */
export function listCorruptions(sample: object): { fieldName: string; parameters: object }[] {
  return Object.entries(sample).flatMap(([name, value]) => {
    const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
    if (!isObject) return [{ fieldName: name, parameters: { ...sample, [name]: {} } }];
    return listCorruptions(value).map(({ fieldName, parameters }) => ({
      fieldName,
      parameters: { ...sample, [name]: parameters },
    }));
  });
}
