import { sql } from 'drizzle-orm';
import { getRandomValues } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { openDatabaseSync } from 'expo-sqlite';
import { nanoid } from 'nanoid';

import { openDatabase } from '../../../src/phone/open-database';
import { shareFile } from '../../../src/phone/share-file';
import { createFakeConnection } from './fake-sqlite';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((array) => array) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

test('a repeated query prepares one native statement', async () => {
  const connection = await createFakeConnection();
  jest.mocked(openDatabaseSync).mockReturnValue(connection);
  const database = openDatabase();

  const rows = [1, 2].flatMap((value) => database.values(sql`select ${value}`));

  expect(rows).toEqual([[1], [2]]);
  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});

test('a shared path is encoded as a file URL', async () => {
  await shareFile('/storage/Election Webcast/100% #1.mp4', 'video/mp4');
  expect(shareAsync).toHaveBeenCalledWith('file:///storage/Election%20Webcast/100%25%20%231.mp4', {
    mimeType: 'video/mp4',
  });
});

test('nanoid uses expo-crypto in a runtime without crypto, such as Hermes', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  jest.requireActual('../../../src/phone/crypto-polyfill');
  nanoid();
  expect(getRandomValues).toHaveBeenCalled();
});
