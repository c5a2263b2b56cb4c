import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from '../services';
import bundle from './migrations/bundle.json';

/** Applies pending migrations in one transaction. */
export function migrateDatabase(database: Database): Promise<void> {
  // This migrator takes its SQL as a value, and runs on any synchronous SQLite driver.
  return migrate(database as ExpoSQLiteDatabase, bundle);
}
