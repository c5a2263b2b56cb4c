import { type ChildProcessByStdio, spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import { ENGINE_CLASS_PATH } from './build-engine';

interface EngineProcess {
  /** It exits without finalizing anything as soon as its standard input closes. */
  child: ChildProcessByStdio<Writable, Readable, null>;
  sendMessage(message: Uint8Array): void;
}

const JVM_OPTIONS = [
  // A heap that a cheap phone can spare.
  '-Xmx64m',
  '-XX:+UseSerialGC',
  '-XX:-UsePerfData',
  // Most of the engine runs ten times a second, so by default it would stay interpreted for minutes.
  '-XX:CompileThresholdScaling=0.02',
  // The C2 compiler costs more CPU than the engine does for a session's first minutes. Only
  // cryptography gets it, because only C2 uses the processor's AES and SHA instructions.
  '-XX:+UnlockDiagnosticVMOptions',
  `-XX:CompilerDirectivesFile=${path.join(__dirname, 'compiler-directives.json')}`,
  // Standard output carries the protocol.
  '-XX:-DisplayVMOutput',
  '-Xlog:disable',
  // Every wake-up starts with a cold TLB. Only Linux has this option.
  '-XX:+IgnoreUnrecognizedVMOptions',
  '-XX:+UseTransparentHugePages',
];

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
