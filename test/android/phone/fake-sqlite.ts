import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** The part of expo-sqlite's `SQLiteDatabase` that the app and drizzle call, on sql.js. */
export async function createFakeConnection(fileBytes: Uint8Array | null = null) {
  const database = new (await initSqlJs()).Database(fileBytes);

  function prepareSync(sql: string) {
    return {
      executeSync(parameters) {
        database.run(sql, parameters);
        return { changes: database.getRowsModified() };
      },
      executeForRawResultSync(parameters) {
        const rows = database.exec(sql, parameters)[0]?.values ?? [];
        return { getAllSync: () => rows };
      },
    };
  }

  return {
    execSync: (sql: string) => database.run(sql),
    prepareSync: jest.fn(prepareSync),
    closeSync: () => database.close(),
  };
}
