import { drizzle } from 'drizzle-orm/expo-sqlite';
import { Directory } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import { copyReadableTables, isDatabaseCorrupt } from '../database/corruption';
import type { Database } from '../services';

const DATABASE_NAME = 'election-webcast.db';

/** A corrupt database is kept under another name, and replaced with what can be read of it. */
export async function openDatabase(): Promise<Database> {
  let connection = openDatabaseSync(DATABASE_NAME);
  if (isDatabaseCorrupt(wrapConnection(connection))) {
    connection.closeSync();
    connection = await replaceCorruptDatabase();
  }
  connection.execSync('PRAGMA journal_mode = WAL');
  return wrapConnection(connection);
}

async function replaceCorruptDatabase(): Promise<SQLiteDatabase> {
  // Renaming the directory moves the database and its write-ahead log in one step.
  const directory = new Directory(`file://${defaultDatabaseDirectory}`);
  directory.rename(`${directory.name}-corrupt-${Date.now()}`);

  const corruptConnection = openDatabaseSync(DATABASE_NAME, {}, directory.uri);
  const newConnection = openDatabaseSync(DATABASE_NAME);
  await copyReadableTables(wrapConnection(corruptConnection), wrapConnection(newConnection));
  corruptConnection.closeSync();
  return newConnection;
}

function wrapConnection(connection: SQLiteDatabase): Database {
  // drizzle prepares a statement for each query and never finalizes it, which leaks native memory
  // throughout a session: https://github.com/drizzle-team/drizzle-orm/issues/4519
  const statementsBySql = new Map<string, SQLiteStatement>();
  function prepareSync(sql: string): SQLiteStatement {
    const statement = statementsBySql.get(sql) ?? connection.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  // drizzle calls no other method of its client.
  return drizzle({ prepareSync } as SQLiteDatabase);
}
