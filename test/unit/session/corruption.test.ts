import { sql } from 'drizzle-orm';

import { openDatabase } from '../../../dev/database/open-database';
import { copyReadableTables, isDatabaseCorrupt } from '../../../src/database/corruption';
import { flushPromises, launchApplication, startLiveSession } from '../../support/fake-application';
import { INTERRUPTION_FILTERS } from '../../support/fake-device';
import { restartProcess } from '../../support/fake-services';
import { dumpDatabase, listAllFragments, silenceWarnings } from './support';

silenceWarnings();

const PAGE_SIZE_BYTES = 4096;

/** A session that was killed after 10 s, with the bytes of its database file. */
async function runKilledSession() {
  let bytes;
  const database = await openDatabase(null, (savedBytes) => (bytes = savedBytes));
  const app = await startLiveSession({}, (services) => (services.database = database));
  await app.advanceTime(10_000);
  await flushPromises();
  return { services: app.services, bytes };
}

function overwriteFile({ bytes }) {
  bytes.fill(0xa5);
}

function overwriteSchema({ bytes }) {
  bytes.fill(0xa5, 100, PAGE_SIZE_BYTES);
}

function overwriteJournalTable({ services, bytes }) {
  const query = sql`select rootpage from sqlite_master where name = 'journal_entries'`;
  const [[pageNumber]] = services.database.values(query);
  bytes.fill(0, (pageNumber - 1) * PAGE_SIZE_BYTES, pageNumber * PAGE_SIZE_BYTES);
}

async function launchAfterCorruption(corruptFile) {
  const killed = await runKilledSession();
  corruptFile(killed);
  const database = await openDatabase();
  await copyReadableTables(await openDatabase(killed.bytes), database);
  const app = await launchApplication({ ...restartProcess(killed.services), database });
  await app.recordings.waitUntilIdle();
  return app;
}

describe('isDatabaseCorrupt', () => {
  test('is false for a new database', async () => {
    expect(isDatabaseCorrupt(await openDatabase())).toBe(false);
  });

  test('is false after a kill', async () => {
    const { bytes } = await runKilledSession();
    expect(isDatabaseCorrupt(await openDatabase(bytes))).toBe(false);
  });

  test.each([overwriteFile, overwriteSchema, overwriteJournalTable])(
    'is true after %p',
    async (corruptFile) => {
      const killed = await runKilledSession();
      corruptFile(killed);
      expect(isDatabaseCorrupt(await openDatabase(killed.bytes))).toBe(true);
    },
  );

  test('throws the error of a full disk', async () => {
    const database = await openDatabase();
    jest.spyOn(database, 'values').mockImplementation(() => {
      throw new Error('database or disk is full');
    });
    expect(() => isDatabaseCorrupt(database)).toThrow('disk is full');
  });
});

test('copyReadableTables copies every table of an intact database', async () => {
  const { services } = await runKilledSession();
  const copy = await openDatabase();
  await copyReadableTables(services.database, copy);
  expect(dumpDatabase(copy)).toEqual(dumpDatabase(services.database));
});

test('the footage is imported after the whole file was overwritten', async () => {
  const app = await launchAfterCorruption(overwriteFile);
  expect(listAllFragments(app)).toMatchObject([{ status: 'recovered', durationSec: 10 }]);
});

describe('after the journal table was overwritten', () => {
  test('the saved profile remains', async () => {
    const app = await launchAfterCorruption(overwriteJournalTable);
    expect(app.setup.store.getState().profile).toMatchObject({ streamKey: 'booth-key' });
  });

  test('Do Not Disturb is restored', async () => {
    const app = await launchAfterCorruption(overwriteJournalTable);
    expect(app.device.interruptionFilter).toBe(INTERRUPTION_FILTERS.all);
  });

  test('no session remains without its journal', async () => {
    const app = await launchAfterCorruption(overwriteJournalTable);
    expect(app.session.getLatestSummary()).toBeNull();
  });
});
