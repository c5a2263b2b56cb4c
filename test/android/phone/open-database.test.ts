import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';

import { openDatabase } from '../../../src/phone/open-database';
import { createFakeConnection } from './fake-sqlite';

const mockRenameDirectory = jest.fn();

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ name: 'SQLite', rename: mockRenameDirectory })),
}));

test('a repeated query prepares one native statement', async () => {
  const connection = await createFakeConnection();
  jest.mocked(openDatabaseSync).mockReturnValueOnce(connection);
  const database = await openDatabase();
  connection.prepareSync.mockClear();

  const rows = [1, 2].flatMap((value) => database.values(sql`select ${value}`));

  expect(rows).toEqual([[1], [2]]);
  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});

describe('a file that is not a database', () => {
  beforeEach(async () => {
    const corruptBytes = new Uint8Array(8192).fill(0xa5);
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .mocked(openDatabaseSync)
      .mockReturnValueOnce(await createFakeConnection(corruptBytes))
      .mockReturnValueOnce(await createFakeConnection(corruptBytes))
      .mockReturnValueOnce(await createFakeConnection());
  });

  test('is kept in a renamed directory', async () => {
    await openDatabase();
    expect(mockRenameDirectory).toHaveBeenCalledWith(expect.stringMatching(/^SQLite-corrupt-\d+$/));
  });

  test('is replaced with an empty database', async () => {
    const database = await openDatabase();
    expect(database.values(sql`select count(*) from sessions`)).toEqual([[0]]);
  });
});
