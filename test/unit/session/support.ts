import { sql } from 'drizzle-orm';

import { flushPromises } from '../../support/fake-application';
import { INTERNAL_VOLUME, INTERRUPTION_FILTERS, SD_VOLUME } from '../../support/fake-device';

/** The fields of a `FakeDevice` that no session is using. */
export const RELEASED_DEVICE = {
  screenPinned: false,
  keepScreenOn: false,
  interruptionFilter: INTERRUPTION_FILTERS.all,
  notification: null,
  captureConfig: null,
};

export const hangForever = () => new Promise<never>(() => {});

export const rejectCall = () => Promise.reject(new Error('Injected failure'));

/** The app logs each failure that a test injects. */
export function silenceWarnings() {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
  afterEach(async () => {
    await flushPromises();
    jest.restoreAllMocks();
  });
}

export function insertSdCard({ device }) {
  device.changeVolumes([INTERNAL_VOLUME, SD_VOLUME]);
}

/** Changes the free bytes of the given volumes, which the session reads at the following tick. */
export function setFreeSpace(app, freeBytesByTarget: { internal?: number; sd?: number }) {
  const volumes = app.device.readings.volumes.map((volume) => ({
    ...volume,
    freeBytes: freeBytesByTarget[volume.target] ?? volume.freeBytes,
  }));
  app.device.updateReadings({ volumes });
  return app.advanceTime();
}

/** Every fragment in the Recordings tree, in its order. */
export function listAllFragments({ recordings }) {
  return recordings
    .listDates()
    .flatMap((date) => recordings.listHours(date.key))
    .flatMap((hour) => recordings.listFragments(hour.key));
}

/** One line per entry of the latest session: `elapsedMs kind cause detail`, without nulls. */
export function summarizeJournal(app, kindPrefix = '') {
  return app
    .readJournal(kindPrefix)
    .map(({ elapsedMs, kind, cause, detail }) =>
      [elapsedMs, kind, cause, detail].filter((field) => field !== null).join(' '),
    );
}

/** Every row of every table, by table name. */
export function dumpDatabase(database) {
  const tables = database.all(sql`select name from sqlite_master where type = 'table'`);
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.all(sql`select * from ${sql.identifier(name)}`)]),
  );
}
