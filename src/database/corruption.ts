import { getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../services';
import { migrateDatabase } from './migrate-database';
import * as schema from './schema';

/** SQLite's messages for `SQLITE_NOTADB`, `SQLITE_CORRUPT` and an invalid schema format number. */
const CORRUPTION_MESSAGE = /not a database|malformed|unsupported file format/;

/** Each group is copied whole or not at all: a session without its journal would misstate a day. */
const TABLE_GROUPS: SQLiteTable[][] = [
  [schema.streamProfiles],
  [schema.electionInfo],
  [schema.settings],
  [schema.doNotDisturb],
  [schema.sessions, schema.journalEntries],
  [schema.fragments, schema.dateTotals],
  [schema.handOvers],
];

/** Throws on any other error, such as that of a full disk. */
export function isDatabaseCorrupt(database: Database): boolean {
  try {
    return database.values(sql`pragma quick_check(1)`)[0]?.[0] !== 'ok';
  } catch (error) {
    if (CORRUPTION_MESSAGE.test(String(error))) return true;
    throw error;
  }
}

/** Migrates `emptyDatabase`, and copies into it the tables that can still be read. */
export async function copyReadableTables(
  corruptDatabase: Database,
  emptyDatabase: Database,
): Promise<void> {
  await migrateDatabase(emptyDatabase);
  for (const tables of TABLE_GROUPS) {
    try {
      emptyDatabase.transaction((transaction) => {
        for (const table of tables) copyTable(corruptDatabase, transaction, table);
      });
    } catch (error) {
      console.warn(`Copying ${tables.map(getTableName).join(' and ')} failed: ${String(error)}`);
    }
  }
}

function copyTable(source: Database, destination: Database, table: SQLiteTable): void {
  for (const row of source.values(sql`select * from ${table}`)) {
    destination.run(sql`insert into ${table} values ${row}`);
  }
}
