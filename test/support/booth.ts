/** Runs `npm run booth` as a user would, in a process group of its own. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_DIRECTORY } from '../../dev/project-directory';
import { waitUntil } from './wait-until';

/** A line of standard output, with the `performance.now()` of its arrival. */
interface BoothEvent {
  event: string;
  receivedAtMs: number;
  [field: string]: unknown;
}

/** Flag names without dashes. An array repeats the flag; true gives one without a value. */
export type BoothFlags = Record<string, string | number | string[] | true | undefined>;

export type BoothProcess = ReturnType<typeof spawnBooth>;

/** `commandPrefix` is a program that runs the booth, such as `ip netns exec NAME`. */
export function spawnBooth(flags: BoothFlags, commandPrefix: string[] = []) {
  const args = Object.entries(flags).flatMap(([name, value = []]) =>
    value === true ? [`--${name}`] : [value].flat().map((item) => `--${name}=${item}`),
  );
  const command = [...commandPrefix, process.execPath, '--import', 'tsx', 'dev/booth/main.ts'];
  const child = spawn(command[0]!, [...command.slice(1), ...args], {
    cwd: PROJECT_DIRECTORY,
    detached: true,
  });
  const events: BoothEvent[] = [];
  let stderr = '';
  let closed = false;
  createInterface({ input: child.stdout }).on('line', (line) => {
    events.push({ ...JSON.parse(line), receivedAtMs: performance.now() });
  });
  child.stderr.setEncoding('utf8').on('data', (text) => (stderr += text));
  const exit = once(child, 'close').then(([exitCode]) => {
    closed = true;
    return { exitCode: exitCode as number | null, stderr, events };
  });

  function findEvents(fields: object) {
    return events.filter((event) =>
      Object.entries(fields).every(([name, value]) => event[name] === value),
    );
  }

  return {
    events,
    exit,
    findEvents,

    /** Waits for the `occurrence`th event that has all of `fields`. */
    waitForEvent(fields: object, { occurrence = 1, timeoutMs = 60_000 } = {}) {
      const description = `booth prints ${JSON.stringify(fields)}`;
      const findEvent = () => {
        const event = findEvents(fields)[occurrence - 1];
        if (!event && closed) throw new Error(`Exited before ${description}: ${stderr}`);
        return event;
      };
      return waitUntil(description, findEvent, timeoutMs);
    },

    /** Signals the app and the engine together, as Ctrl-C does, and waits for the exit. */
    stop(signal: NodeJS.Signals = 'SIGINT') {
      if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid!, signal);
      return exit;
    },
  };
}

/** The paths of the fragments under a booth's data directory, in name order. */
export function listFragmentPaths(dataDirectory: string): string[] {
  return readdirSync(dataDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.mp4'))
    .map((name) => path.join(dataDirectory, name))
    .sort();
}
