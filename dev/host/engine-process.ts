import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import { ENGINE_CLASS_PATH } from './build-engine';

export interface EngineProcess {
  /** It exits without finalizing anything as soon as its standard input closes. */
  child: ChildProcessByStdio<Writable, Readable, null>;
  sendMessage(message: Uint8Array): void;
}

/** A heap that a cheap phone can spare, and no compiler or collector threads that a phone lacks. */
const JVM_OPTIONS = ['-Xmx64m', '-XX:+UseSerialGC', '-XX:TieredStopAtLevel=1', '-XX:-UsePerfData'];

/** Starts the built engine. `caPath` names a PEM file of extra trusted certificates. */
export function startEngineProcess(onLine: (line: string) => void, caPath?: string): EngineProcess {
  const child = spawn(
    'java',
    [...JVM_OPTIONS, '-cp', ENGINE_CLASS_PATH, 'webcast.host.MainKt', ...(caPath ? [caPath] : [])],
    // The JVM takes the encoding of file names from the locale.
    { stdio: ['pipe', 'pipe', 'inherit'], env: { ...process.env, LC_ALL: 'C.UTF-8' } },
  );
  createInterface({ input: child.stdout }).on('line', onLine);
  // A write fails only after the process has ended, which its `exit` event reports.
  child.stdin.on('error', () => undefined);

  function sendMessage(message: Uint8Array): void {
    // Messages of one event-loop turn go out in one write, and so wake the engine once.
    if (child.stdin.writableCorked === 0) {
      child.stdin.cork();
      process.nextTick(() => child.stdin.uncork());
    }
    child.stdin.write(message);
  }

  return { child, sendMessage };
}
