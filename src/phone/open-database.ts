import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '../services';

const DATABASE_NAME = 'election-webcast.db';

export function openDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_NAME);
  connection.execSync('PRAGMA journal_mode = WAL');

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
