import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { waitUntil } from '../../support/wait-until';
import type { ServerProgram } from './server-program';

/** The states of a listening TCP socket and of an unconnected UDP socket in `/proc/net`. */
const LISTENING_STATES = { tcp: '0A', udp: '07' };

/** Runs `program` in `directory`, with its messages in `server.log` there. */
export class ServerProcess {
  private child: ChildProcess | null = null;
  private readonly logPath: string;

  constructor(
    private readonly program: ServerProgram,
    private readonly directory: string,
  ) {
    this.logPath = path.join(directory, 'server.log');
  }

  /** Resolves when the server listens. */
  async start(): Promise<void> {
    const child = this.spawnProgram();
    await waitUntil(`${child.spawnfile} listens`, () => {
      if (child.exitCode !== null) throw new Error(`${child.spawnfile} exited: ${this.readLog()}`);
      return this.isListening(child);
    });
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child?.kill(signal);
  }

  async stop(signal: NodeJS.Signals): Promise<void> {
    const { child } = this;
    this.child = null;
    if (!child?.kill(signal)) return;
    child.kill('SIGCONT');
    await once(child, 'exit');
  }

  readLog(): string {
    return readFileSync(this.logPath, 'utf8');
  }

  private spawnProgram(): ChildProcess {
    const { command, createStdoutPath } = this.program;
    const outputs = [createStdoutPath?.() ?? this.logPath, this.logPath].map((outputPath) =>
      openSync(outputPath, 'a'),
    );
    const child = spawn(command[0]!, command.slice(1), {
      cwd: this.directory,
      stdio: ['ignore', ...outputs],
    });
    outputs.forEach((descriptor) => closeSync(descriptor));
    // A program that serves one connection runs again, as under a service manager.
    child.on('exit', (exitCode) => {
      if (exitCode === 0 && this.child === child) this.spawnProgram();
    });
    this.child = child;
    return child;
  }

  /** A probe connection would count as a client, and cannot reach another network namespace. */
  private isListening(child: ChildProcess): boolean {
    const { transport, port } = this.program;
    const hexPort = port.toString(16).toUpperCase().padStart(4, '0');
    const sockets = readFileSync(`/proc/${child.pid}/net/${transport}`, 'utf8');
    return sockets.includes(`:${hexPort} 00000000:0000 ${LISTENING_STATES[transport]}`);
  }
}
