import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import which from 'which';

import { findFreeUdpPort } from '../network/free-udp-port';
import { LOOPBACK_ADDRESS } from '../network/link-model';
import type { Credentials } from './credentials';

const RESTART_DELAY_MS = 200;

interface SrtListener {
  port: number;
  close(): Promise<void>;
}

/**
 * Receives SRT with FFmpeg and republishes it to `publishUrl`. Resolves to null if no FFmpeg with
 * SRT is installed. FFmpeg accepts every stream id and then logs it, so a caller that
 * `authorizeCaller` refuses is disconnected after the handshake, without a reject reason.
 */
export async function startSrtListener(
  publishUrl: string,
  authorizeCaller: (credentials: Partial<Credentials>) => boolean,
): Promise<SrtListener | null> {
  if (!(await isSrtSupported())) return null;
  const port = await findFreeUdpPort();
  let ffmpeg: ChildProcess;
  let closed = false;

  function spawnFfmpeg(): ChildProcess {
    const input = [
      '-analyzeduration',
      '1M',
      '-i',
      `srt://${LOOPBACK_ADDRESS}:${port}?mode=listener`,
    ];
    const output = ['-c', 'copy', '-f', 'flv', publishUrl];
    const child = spawn('ffmpeg', ['-v', 'verbose', '-nostats', ...input, ...output]);
    createInterface({ input: child.stderr }).on('line', (line) => {
      const streamId = /accept streamid \[(.*)\]/.exec(line)?.[1];
      if (streamId !== undefined && !authorizeCaller(parseStreamId(streamId))) child.kill();
    });
    return child;
  }

  // FFmpeg serves one caller and exits.
  async function serveCallers(): Promise<void> {
    while (!closed) {
      ffmpeg = spawnFfmpeg();
      await once(ffmpeg, 'exit');
      await sleep(RESTART_DELAY_MS);
    }
  }

  const stopped = serveCallers();
  return {
    port,
    async close() {
      closed = true;
      ffmpeg.kill('SIGKILL');
      await stopped;
    },
  };
}

async function isSrtSupported(): Promise<boolean> {
  if (which.sync('ffmpeg', { nothrow: true }) === null) return false;
  const { stdout } = await promisify(execFile)('ffmpeg', ['-protocols']);
  return /^\s*srt$/m.test(stdout);
}

/** Parses SRT's access control syntax, `#!::r=KEY,m=publish,u=USER,s=PASSWORD`. */
function parseStreamId(streamId: string): Partial<Credentials> {
  const pairs = streamId.replace('#!::', '').split(',');
  const fields = Object.fromEntries(pairs.map((pair) => pair.split('=')));
  return { streamKey: fields.r, username: fields.u, password: fields.s };
}
