import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory(): string {
  return realpathSync(mkdtempSync(path.join(os.tmpdir(), 'webcast-')));
}

/** Retries, because a process that is exiting may still create a file in `directory`. */
export function removeDirectory(directory: string): void {
  rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
}

/** Runs `action` with a new directory, and removes the directory afterwards. */
export async function withTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = createTemporaryDirectory();
  try {
    return await action(directory);
  } finally {
    removeDirectory(directory);
  }
}
