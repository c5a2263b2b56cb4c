import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

import { LOOPBACK_ADDRESS } from '../network/link-model';

interface Bundler {
  url: string;
  exitCode: Promise<number | null>;
  /** Resolves when the page's bundle is built, so that the first visit does not wait for it. */
  waitForBundle(): Promise<void>;
  close(): Promise<void>;
}

const POLL_INTERVAL_MS = 200;

/** No telemetry, version check, Bonjour announcement or DevTools download. */
const OFFLINE_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  // Headless mode would turn this on, and print a warning about it.
  EXPO_NO_WEB_SETUP: '0',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts Expo's Metro server for the project in `dev/`, on a free port. */
export async function startBundler(): Promise<Bundler> {
  const port = await getPort({ host: LOOPBACK_ADDRESS });
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--web', '--localhost', '--port', `${port}`],
    {
      cwd: path.resolve(__dirname, '..'),
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
      // Expo's standard output advertises Metro's own address, at which the page does not work.
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exitCode = once(expo, 'exit').then(() => expo.exitCode);

  async function fetchPage(): Promise<string> {
    while (expo.exitCode === null && expo.signalCode === null) {
      const response = await fetch(url).catch(() => null);
      if (response) return response.text();
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`Expo did not start on port ${port}: it exited with code ${expo.exitCode}.`);
  }

  return {
    url,
    exitCode,
    async waitForBundle() {
      const bundlePath = /<script src="([^"]+)"/.exec(await fetchPage())?.[1];
      if (!bundlePath) throw new Error(`The page at ${url} has no script.`);
      const response = await fetch(new URL(bundlePath, url));
      const body = await response.text();
      if (!response.ok) throw new Error(`The app did not bundle: ${JSON.parse(body).message}`);
    },
    async close() {
      expo.kill();
      await exitCode;
    },
  };
}
