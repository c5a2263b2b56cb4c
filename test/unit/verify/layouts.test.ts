import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { millisecondsInHour } from 'date-fns/constants';

import { SETUP_INPUT } from '../../support/fake-application';
import { SD_VOLUME } from '../../support/fake-services';
import {
  listLatestFragments,
  prepareLatestDay,
  recordDay,
  recordSession,
  recordTwoVolumeDay,
} from '../hand-over/day-fixtures';
import { insertSdCard, silenceWarnings } from '../session/support';
import { copyHandOver, createFailure, PASSED, runVerify } from './verify-fixtures';

const recordPastMidnight = () =>
  recordDay({}, ({ clock }) => {
    clock.wallTimeMs = new Date(2026, 3, 23, 23, 55).getTime();
  });

describe.each([
  ['one date', () => recordDay()],
  ['two dates', recordPastMidnight],
  ['two volumes', recordTwoVolumeDay],
])('a day on %s', (_, record) => {
  test('passes sha256sum -c for every fragment, in the directory of each manifest', async () => {
    const { root, fragmentPaths } = await copyHandOver(await record());
    const output = readdirSync(root, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('SHA256SUMS'))
      .map((name) =>
        execFileSync('sha256sum', ['--strict', '-c', 'SHA256SUMS'], {
          cwd: path.join(root, name, '..'),
        }),
      )
      .join('');
    expect(output.match(/\.mp4: /g)).toHaveLength(fragmentPaths.length);
  });

  test('passes verify with its one fingerprint', async () => {
    const { root, fingerprint } = await copyHandOver(await record());
    expect(await runVerify(root, [fingerprint])).toMatchObject(PASSED);
  });

  test('fails verify if its last fragment changes', async () => {
    const { root, fragmentPaths } = await copyHandOver(await record());
    writeFileSync(fragmentPaths.at(-1)!, '');
    expect(await runVerify(root)).toMatchObject(createFailure(['CHANGED', fragmentPaths.at(-1)!]));
  });
});

test('two volumes merged into one directory pass', async () => {
  const { root, fingerprint } = await copyHandOver(await recordTwoVolumeDay());
  cpSync(path.join(root, 'sd'), path.join(root, 'internal'), { recursive: true });
  expect(await runVerify(path.join(root, 'internal'), [fingerprint])).toMatchObject(PASSED);
});

test.each(['sd', 'internal'])('a copy of only the %s volume fails', async (volume) => {
  const { root } = await copyHandOver(await recordTwoVolumeDay());
  expect(await runVerify(path.join(root, volume))).toMatchObject({
    verified: false,
    output: expect.stringContaining('other storage'),
  });
});

describe('a day on an SD card that has become read-only', () => {
  silenceWarnings();

  const recordOnSdCard = () => recordDay({ storageTarget: 'sd' }, insertSdCard);

  function makeSdCardReadOnly({ engine }) {
    engine.unwritableDirectories.add(SD_VOLUME.publicDirectory);
  }

  test.each([recordOnSdCard, recordTwoVolumeDay])(
    'passes once part2.sha256 is copied beside the footage, after %p',
    async (record) => {
      const app = await record();
      makeSdCardReadOnly(app);
      const { root, directory, fingerprint } = await copyHandOver(app);
      const partName = `${path.basename(directory)}_part2`;
      cpSync(
        path.join(directory, 'part2.sha256'),
        path.join(root, SD_VOLUME.publicDirectory, '2026-04-23', partName, 'SHA256SUMS'),
      );
      expect(await runVerify(root, [fingerprint])).toMatchObject(PASSED);
    },
  );

  test('gets a new version, because its fingerprint changes', async () => {
    const app = await recordOnSdCard();
    await prepareLatestDay(app);
    makeSdCardReadOnly(app);
    expect((await prepareLatestDay(app)).version).toBe(2);
  });
});

test.each([
  ['a trial on the date before', 24 * millisecondsInHour, '112'],
  ['another booth on the same date', 0, '113'],
])('footage of %s is noted and is no problem', async (_, pauseMs, psNumber) => {
  const app = await recordDay();
  app.clock.advanceTime(pauseMs);
  await app.setup.saveSetup({ ...SETUP_INPUT, psNumber });
  await recordSession(app);

  const { root } = await copyHandOver(app);
  expect(await runVerify(root)).toMatchObject({
    ...PASSED,
    output: expect.stringContaining('2 file(s) here belong to no hand-over'),
  });
});

describe('a fragment deleted between two versions', () => {
  async function copyTwoVersions() {
    const app = await recordTwoVolumeDay();
    const firstVersion = await prepareLatestDay(app);
    const fragment = listLatestFragments(app).at(-1)!;
    await app.recordings.deleteFragment(fragment.id);
    const { root } = await copyHandOver(app);
    return { root, firstVersion, deletedPath: path.join(root, fragment.path) };
  }

  test('is noted when the latest version is checked', async () => {
    const { root } = await copyTwoVersions();
    expect(await runVerify(root)).toMatchObject({
      ...PASSED,
      output: expect.stringContaining('was already deleted'),
    });
  });

  test('is missing for the holder of the first receipt', async () => {
    const { root, firstVersion, deletedPath } = await copyTwoVersions();
    expect(await runVerify(root, [firstVersion.fingerprint])).toMatchObject(
      createFailure(['MISSING', deletedPath]),
    );
  });
});
