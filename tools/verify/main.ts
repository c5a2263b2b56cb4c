import { statSync } from 'node:fs';
import { resolve } from 'node:path';

import { InvalidArgumentError, program } from 'commander';

import { parseFingerprint } from './fingerprint-argument';
import { verifyDirectory } from './verify-directory';

function parseDirectory(text: string): string {
  // npm runs scripts in the project's root, and passes the user's directory as INIT_CWD.
  const directory = resolve(process.env.INIT_CWD ?? '.', text);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InvalidArgumentError(`${directory} is not a folder.`);
  }
  return directory;
}

void program
  .name('npm run verify --')
  .description('Checks copied hand-overs, and names every changed, missing or extra file.')
  .argument(
    '<DIR>',
    'a folder that holds one or many hand-overs with their footage',
    parseDirectory,
  )
  .option(
    '--fingerprint <F>',
    'the fingerprint on a paper receipt; repeat the option for each receipt',
    (text: string, previous: string[] = []) => [...previous, parseFingerprint(text)],
  )
  .action(async (directory: string, options: { fingerprint?: string[] }) => {
    const verified = await verifyDirectory(directory, options.fingerprint ?? []);
    process.exitCode = verified ? 0 : 1;
  })
  .parseAsync();
