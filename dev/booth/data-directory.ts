import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  accessSync,
  constants,
  existsSync,
  mkdirSync,
  readFileSync,
  realpathSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { connect, createServer } from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { copyReadableTables, isDatabaseCorrupt } from '../../src/database/corruption';
import type { Database } from '../../src/services';
import { openDatabase } from '../database/open-database';

export interface DataDirectory {
  path: string;
  database: Database;
  /** Stops saving the database, and lets another booth use the directory. */
  release(): void;
}

/** Creates the booth's storage if it is missing, locks it and opens its database. */
export async function openDataDirectory(requestedPath: string): Promise<DataDirectory> {
  const directory = createWritableDirectory(requestedPath);
  const releaseLock = await lockDirectory(directory);
  const databasePath = path.join(directory, 'webcast.db');
  let released = false;

  const database = await openStoredDatabase(databasePath, (bytes) => {
    if (released) return;
    writeFileSync(`${databasePath}.tmp`, bytes);
    renameSync(`${databasePath}.tmp`, databasePath);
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
  const savedBytes = existsSync(databasePath) ? readFileSync(databasePath) : null;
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

/**
 * A second booth would recover, and so corrupt, the fragment that the first is writing. The lock is
 * a listening socket, because that ends with its process even after SIGKILL.
 */
async function lockDirectory(directory: string): Promise<() => void> {
  const directoryHash = createHash('sha256').update(directory).digest('hex').slice(0, 16);
  const socketPath = path.join(os.tmpdir(), `webcast-booth-${directoryHash}.sock`);
  const probe = connect(socketPath);
  const isLocked = await once(probe, 'connect').then(
    () => true,
    () => false,
  );
  probe.destroy();
  if (isLocked) throw new Error(`Another booth is running in ${directory}.`);

  rmSync(socketPath, { force: true });
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(socketPath), 'listening');
  return () => server.close();
}
