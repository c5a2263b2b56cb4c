import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../../dev/project-directory';

export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/webcast');

/** File contents by path relative to the module, with forward slashes. */
export type Sources = Record<string, string>;

export function readSources(): Sources {
  const filePaths = ['contract', 'engine', 'android/src'].flatMap((directory) =>
    readdirSync(path.join(MODULE_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.(ts|kt)$/.test(name))
      .map((name) => path.posix.join(directory, ...name.split(path.sep))),
  );
  return Object.fromEntries(
    filePaths.map((name) => [name, readFileSync(path.join(MODULE_DIRECTORY, name), 'utf8')]),
  );
}
