import { millisecondsInHour } from 'date-fns/constants';
import Papa from 'papaparse';

import {
  type FakeApplication,
  relaunchAfterKill,
  setUpApplication,
  startLiveSession,
} from '../../support/fake-application';
import { INTERNAL_VOLUME, SD_VOLUME } from '../../support/fake-services';
import {
  getLatestDay,
  listLatestFragments,
  prepareLatestDay,
  recordDay,
  recordTwoVolumeDay,
} from './day-fixtures';

async function prepareJournalRows(app: FakeApplication) {
  const { readFile } = await prepareLatestDay(app);
  return Papa.parse<Record<string, string>>(readFile('journal.csv'), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

async function prepareFileStatuses(app: FakeApplication) {
  const rows = await prepareJournalRows(app);
  return rows.filter(({ event }) => event === 'file').map(({ status }) => status);
}

test('preparing reads no footage', async () => {
  const app = await recordDay();
  app.engine.commands.length = 0;
  await prepareLatestDay(app);
  expect(new Set(app.engine.commands.map(({ name }) => name))).toEqual(
    new Set(['listRecordings', 'prepareDirectory', 'writeTextFile']),
  );
});

test('a day with a running session is refused', async () => {
  await expect(prepareLatestDay(await startLiveSession())).rejects.toThrow('running session');
});

test('an unchanged day keeps its version and fingerprint, later and in another language', async () => {
  const app = await recordDay();
  const { fingerprint, preparedAt } = await prepareLatestDay(app);
  app.clock.advanceTime(millisecondsInHour);
  app.services.getLanguageTags = () => ['hi-IN'];
  expect(await prepareLatestDay(await relaunchAfterKill(app))).toMatchObject({
    version: 1,
    fingerprint,
    preparedAt,
  });
});

test('a double tap prepares one version', async () => {
  const app = await recordDay();
  await Promise.all([prepareLatestDay(app), prepareLatestDay(app)]);
  expect(app.handOver.listHandOvers(getLatestDay(app).id)).toHaveLength(1);
});

test('a changed day gets a new version, and the files of the first stay as they are', async () => {
  const app = await recordDay();
  await prepareLatestDay(app);
  const originalFiles = structuredClone(Object.fromEntries(app.engine.files));
  await app.recordings.shareFragment(listLatestFragments(app)[0].id);

  expect(await prepareLatestDay(app)).toMatchObject({ version: 2 });
  expect(Object.fromEntries(app.engine.files)).toMatchObject(originalFiles);
});

test('a failed write stores no version', async () => {
  const app = await recordDay();
  app.engine.handlers.writeTextFile = () => Promise.reject(new Error('ENOSPC'));
  await expect(prepareLatestDay(app)).rejects.toThrow('ENOSPC');
  expect(app.handOver.listHandOvers(getLatestDay(app).id)).toEqual([]);
});

test('a fragment deleted in the app is stated as deleted', async () => {
  const app = await recordDay();
  await app.recordings.deleteFragment(listLatestFragments(app)[1].id);
  expect(await prepareFileStatuses(app)).toEqual(['closed', 'deleted']);
});

test('a fragment removed with a file manager is stated as missing', async () => {
  const app = await recordDay();
  app.engine.files.delete(listLatestFragments(app)[1].path);
  expect(await prepareFileStatuses(app)).toEqual(['closed', 'missing']);
});

test('a fragment whose size changed is stated as altered', async () => {
  const app = await recordDay();
  app.engine.files.get(listLatestFragments(app)[1].path)!.sizeBytes -= 1;
  expect(await prepareFileStatuses(app)).toEqual(['closed', 'altered']);
});

test('a fragment beyond repair is stated as damaged', async () => {
  const app = await relaunchAfterKill(await startLiveSession());
  expect(await prepareFileStatuses(app)).toEqual(['damaged']);
});

test('fragments on a removed card are stated as absent', async () => {
  const app = await recordTwoVolumeDay();
  app.device.changeVolumes([INTERNAL_VOLUME]);
  expect(await prepareFileStatuses(app)).toEqual(['absent', 'absent', 'closed', 'closed']);
});

test('the directories to copy include both volumes', async () => {
  const { copySources } = await prepareLatestDay(await recordTwoVolumeDay());
  expect(copySources).toEqual([
    { storageTarget: 'sd', rootDirectory: SD_VOLUME.publicDirectory, dates: ['2026-04-23'] },
    {
      storageTarget: 'internal',
      rootDirectory: INTERNAL_VOLUME.publicDirectory,
      dates: ['2026-04-23'],
    },
  ]);
});

test('a day without footage still gets a manifest of its journal', async () => {
  const app = await setUpApplication();
  await app.session.startSession();
  await app.session.stopSession();
  const { readFile } = await prepareLatestDay(app);
  expect(readFile('SHA256SUMS')).toMatch(/^[\da-f]{64} {2}journal\.csv\n$/);
});

test('no file holds a secret, even if the server echoed it', async () => {
  const serverUrl = 'rtmp://SECRET:SECRET@ingest.example/live';
  const app = await startLiveSession({ serverUrl, streamKey: 'SECRET', password: 'SECRET' });
  app.engine.failConnection('connectionLost', { message: 'SECRET' });
  await app.session.stopSession();
  const { readFile } = await prepareLatestDay(app);
  expect(['SHA256SUMS', 'journal.csv', 'report.html'].map(readFile).join()).not.toContain('SECRET');
});

test('the journal starts with the byte order mark that Excel needs for Indian scripts', async () => {
  const { readFile } = await prepareLatestDay(await recordDay({ district: 'வேலூர்' }));
  expect(readFile('journal.csv')).toMatch(/^\uFEFFstate,district,.*\r\nKerala,வேலூர்,45,112,/);
});

test.each(['=HYPERLINK("x","y")', '+1', '-1', '@SUM(A1)'])(
  'the district %s stays text in a spreadsheet',
  async (district) => {
    const [row] = await prepareJournalRows(await recordDay({ district }));
    expect(row.district).toBe(`'${district}`);
  },
);

test('markup in a name stays text in the report', async () => {
  const { readFile } = await prepareLatestDay(await recordDay({ state: '<script>"A" & B' }));
  expect(readFile('report.html')).toContain('&#60;script&#62;&#34;A&#34; &#38; B');
  expect(readFile('report.html')).not.toContain('<script');
});

test.each(['en', 'hi'])('the report in %s has no unfilled placeholder', async (language) => {
  const app = await recordDay({}, (services) => {
    services.getLanguageTags = () => [language];
  });
  const report = (await prepareLatestDay(app)).readFile('report.html');
  expect(report).toContain(`<html lang="${language}">`);
  expect(report).not.toMatch(/\{\{|undefined|NaN/);
});

test('the report is shared as HTML', async () => {
  const app = await recordDay();
  const handOver = await prepareLatestDay(app);
  await app.handOver.shareReport(handOver);
  expect(app.services.sharedFiles).toEqual([
    { path: `${handOver.directory}/report.html`, mimeType: 'text/html' },
  ]);
});
