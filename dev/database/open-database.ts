import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '../../src/services';

/**
 * Opens an in-memory SQLite database in a browser or in Node. `saveBytes` receives the whole
 * database in a microtask after a write, so one call covers all writes of a synchronous block.
 */
export async function openDatabase(
  savedBytes: Uint8Array | null = null,
  saveBytes?: (bytes: Uint8Array) => void,
): Promise<Database> {
  const sqlJs = await initSqlJs();
  const client = new sqlJs.Database(savedBytes);
  let saveScheduled = false;

  function scheduleSave(): void {
    if (saveScheduled || !saveBytes) return;
    saveScheduled = true;
    void Promise.resolve().then(() => {
      saveScheduled = false;
      saveBytes(client.export());
    });
  }

  // SQLite's update hook would miss schema changes and a DELETE without WHERE.
  function logQuery(query: string): void {
    if (!/^\s*select\b/i.test(query)) scheduleSave();
  }

  return drizzle(client, { logger: { logQuery } });
}
