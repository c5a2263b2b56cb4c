import { accessSync, constants, mkdirSync, realpathSync, renameSync } from 'node:fs';
import path from 'node:path';

import { copyReadableTables, isDatabaseCorrupt } from '../../src/database/corruption';
import type { Database } from '../../src/services';
import { openDatabase } from '../database/open-database';
import { lockDirectory } from '../lock-directory';
import { readStoredFile, replaceStoredFile } from '../stored-file';

interface DataDirectory {
  path: string;
  database: Database;
  /** Stops saving the database, and lets another booth use the directory. */
  release(): void;
}

/** Creates the booth's storage if it is missing, locks it and opens its database. */
export async function openDataDirectory(requestedPath: string): Promise<DataDirectory> {
  const directory = createWritableDirectory(requestedPath);
  const releaseLock = await lockDirectory(directory);
  const databasePath = path.join(directory, 'database.sqlite');
  let released = false;

  const database = await openStoredDatabase(databasePath, (bytes) => {
    if (!released) replaceStoredFile(databasePath, bytes);
  });

  return {
    path: directory,
    database,
    release() {
      released = true;
      releaseLock();
    },
  };
}

/** As on the phone, a corrupt database is kept under another name, and its readable tables copied. */
async function openStoredDatabase(
  databasePath: string,
  saveBytes: (bytes: Uint8Array) => void,
): Promise<Database> {
  const savedBytes = readStoredFile(databasePath);
  const savedDatabase = await openDatabase(savedBytes);
  if (!isDatabaseCorrupt(savedDatabase)) return openDatabase(savedBytes, saveBytes);

  renameSync(databasePath, `${databasePath}.corrupt-${Date.now()}`);
  const database = await openDatabase(null, saveBytes);
  await copyReadableTables(savedDatabase, database);
  return database;
}

function createWritableDirectory(directory: string): string {
  try {
    mkdirSync(directory, { recursive: true });
    accessSync(directory, constants.W_OK);
    return realpathSync(directory);
  } catch (error) {
    throw new Error(`Cannot write to ${directory}: ${(error as Error).message}`);
  }
}
