import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '../../dev/project-directory';

/** Runs Expo's CLI offline, and without the NODE_ENV that Jest sets. */
export async function runExpo(args: string[], workingDirectory = PROJECT_DIRECTORY) {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
