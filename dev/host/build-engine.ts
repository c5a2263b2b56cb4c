import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { lock } from 'proper-lockfile';

import { findProgram } from '../prerequisites';
import { PROJECT_DIRECTORY } from '../project-directory';

const SOURCE_DIRECTORIES = ['modules/webcast/engine', 'dev/host/jvm'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'target');
const CLASSES_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'classes');
const SOURCE_HASH_PATH = path.join(CLASSES_DIRECTORY, 'source-hash');

export const ENGINE_CLASS_PATH = [
  CLASSES_DIRECTORY,
  path.join(OUTPUT_DIRECTORY, 'dependency', '*'),
].join(path.delimiter);

/** Compiles the engine and its desktop host, unless their sources are unchanged. */
export async function buildEngine(): Promise<void> {
  findProgram('java');
  const sourceHash = hashSources();
  if (isBuilt(sourceHash)) return;

  // Several commands can start at once in a fresh clone. One builds while the others wait.
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const releaseLock = await lock(CLASSES_DIRECTORY, {
    realpath: false,
    retries: { forever: true, maxTimeout: 1000 },
  });
  try {
    if (isBuilt(sourceHash)) return;
    await compileSources();
    writeFileSync(SOURCE_HASH_PATH, sourceHash);
  } finally {
    await releaseLock();
  }
}

function isBuilt(sourceHash: string): boolean {
  return existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash;
}

function hashSources(): string {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.kt'))
      .map((name) => path.join(directory, name)),
  );
  const hash = createHash('sha256');
  for (const sourcePath of ['pom.xml', ...sourcePaths.sort()]) {
    hash.update(sourcePath).update(readFileSync(path.join(PROJECT_DIRECTORY, sourcePath)));
  }
  return hash.digest('hex');
}

async function compileSources(): Promise<void> {
  const mavenPath = findProgram('mvn');
  console.error('Building the engine…');
  rmSync(CLASSES_DIRECTORY, { recursive: true, force: true });
  // Maven's output goes to standard error, because `npm run booth` prints only JSON on standard output.
  const maven = spawn(mavenPath, ['--batch-mode', '--quiet', 'compile'], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', process.stderr, process.stderr],
  });
  const [exitCode] = await once(maven, 'exit');
  if (exitCode !== 0)
    throw new Error(`The engine did not build: mvn exited with code ${exitCode}.`);
}
