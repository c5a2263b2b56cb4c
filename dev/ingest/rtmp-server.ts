import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';

import getPort from 'get-port';

import { LOOPBACK_ADDRESS } from '../network/link-model';
import { type AccessPolicy, INGEST_APP, INGEST_CREDENTIALS } from './credentials';

export interface RtmpServerConfig {
  rtmpPort: number;
  httpPort: number;
  playbackToken: string;
}

export type RtmpServerEvent = 'listening' | 'policyApplied' | 'connected';

interface RtmpServer {
  port: number;
  /** Includes valid credentials. */
  publishUrl: string;
  playbackUrl: string;
  events: EventEmitter<Record<RtmpServerEvent, []>>;
  setPolicy(policy: AccessPolicy): Promise<void>;
  close(): Promise<void>;
}

export async function startRtmpServer(): Promise<RtmpServer> {
  const config: RtmpServerConfig = {
    rtmpPort: await getPort({ host: LOOPBACK_ADDRESS }),
    httpPort: await getPort({ host: LOOPBACK_ADDRESS }),
    playbackToken: randomUUID(),
  };
  const child = fork(path.join(__dirname, 'rtmp-server-main.ts'), [JSON.stringify(config)], {
    cwd: __dirname,
    execArgv: ['--import', 'tsx'],
  });
  const events: RtmpServer['events'] = new EventEmitter();
  child.on('message', (event: RtmpServerEvent) => events.emit(event));
  const exited = once(child, 'exit');

  async function waitForEvent(event: RtmpServerEvent): Promise<void> {
    const failed = exited.then(([exitCode]) => {
      throw new Error(`The RTMP server exited with code ${exitCode} before "${event}".`);
    });
    await Promise.race([once(events, event), failed]);
  }

  await waitForEvent('listening');
  const { streamKey, username, password } = INGEST_CREDENTIALS;
  const streamPath = `${INGEST_APP}/${streamKey}`;
  return {
    port: config.rtmpPort,
    publishUrl: `rtmp://${LOOPBACK_ADDRESS}:${config.rtmpPort}/${streamPath}?user=${username}&pass=${password}`,
    playbackUrl: `http://${LOOPBACK_ADDRESS}:${config.httpPort}/${streamPath}.flv?token=${config.playbackToken}`,
    events,
    async setPolicy(policy) {
      child.send(policy);
      await waitForEvent('policyApplied');
    },
    async close() {
      child.kill();
      await exited;
    },
  };
}
