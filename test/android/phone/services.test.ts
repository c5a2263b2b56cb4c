import { getRandomValues } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { nanoid } from 'nanoid';

import { shareFile } from '../../../src/phone/share-file';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((array) => array) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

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
