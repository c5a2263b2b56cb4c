import path from 'node:path';

import { verifyDirectory } from '../../../tools/verify/verify-directory';
import type { FakeApplication } from '../../support/fake-application';
import { createTemporaryDirectory, removeDirectory } from '../../support/temporary-directory';
import { copyPhoneFiles, listLatestFragments, prepareLatestDay } from '../hand-over/day-fixtures';

const temporaryDirectories: string[] = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) removeDirectory(directory);
});

/** Prepares the latest day and copies the whole phone to a new directory. */
export async function copyHandOver(app: FakeApplication) {
  const { directory, fingerprint } = await prepareLatestDay(app);
  const root = createTemporaryDirectory();
  temporaryDirectories.push(root);
  copyPhoneFiles(app, root);
  return {
    root,
    fingerprint,
    directory: path.join(root, directory),
    dateDirectory: path.join(root, directory, '..'),
    manifestPath: path.join(root, directory, 'SHA256SUMS'),
    fragmentPaths: listLatestFragments(app).map((fragment) => path.join(root, fragment.path)),
  };
}

/** `problems` has the kind and the absolute path of each printed problem. */
export async function runVerify(root: string, fingerprints: string[] = []) {
  const log = jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(process.stderr, 'write').mockImplementation();
  try {
    const verified = await verifyDirectory(root, fingerprints);
    const output = log.mock.calls.join('\n');
    const matches = output.matchAll(
      /^(CHANGED|MISSING|EXTRA|UNREADABLE|FINGERPRINT) +(.*?)(?: \(.*)?$/gm,
    );
    const problems = [...matches].map(([, kind, name]) => [kind, path.resolve(root, name)]);
    return { verified, problems, output };
  } finally {
    jest.restoreAllMocks();
  }
}

export const PASSED = { verified: true, problems: [] };
export const createFailure = (...problems: string[][]) => ({ verified: false, problems });
