import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { waitUntil } from '../support/wait-until';
import { expect, test } from './support/fixtures';
import { listVolumeFragmentPaths } from './support/recordings';

const TOLERANCE_MS = 2000;
const MAX_FLV_HEADER_BYTES = 1000;
const MS_PER_DAY = 86_400_000;

const listTimes = (texts: string[]) => texts.join(' ').match(/\d\d:\d\d:\d\d/g) ?? [];

/** The distance from the middle of the displayed second, also across midnight. */
function getErrorMs(displayedTime: string, trueTimeMs: number) {
  const [hours, minutes, seconds] = displayedTime.split(':').map(Number);
  const errorMs = Math.abs(
    new Date(trueTimeMs).setHours(hours, minutes, seconds, 500) - trueTimeMs,
  );
  return Math.min(errorMs, MS_PER_DAY - errorMs);
}

/** Resolves to the time at which the server's file of the next stream gets its first picture. */
function waitForNextStream(dataDirectory: string) {
  const directory = path.join(dataDirectory, 'received');
  const oldNames = readdirSync(directory);
  const hasNewPicture = () =>
    readdirSync(directory)
      .filter((name) => !oldNames.includes(name))
      .some((name) => statSync(path.join(directory, name)).size > MAX_FLV_HEADER_BYTES);
  return waitUntil('the server gets a picture', () => hasNewPicture() && Date.now(), 60_000);
}

test('a day with two outages, a kill and a resume is handed over with its true breaks', async ({
  app,
  devPage,
  devServer,
  ingest,
  dataDirectory,
  context,
}) => {
  const breakTimesMs: number[] = [];

  /** A break starts with the fault, and ends when the server gets a picture again. */
  async function causeBreak(startFault: () => Promise<void>, endFault: () => Promise<void>) {
    await startFault();
    breakTimesMs.push(Date.now());
    const [reconnectedAtMs] = await Promise.all([waitForNextStream(dataDirectory), endFault()]);
    breakTimesMs.push(reconnectedAtMs);
    await expect(app.getText('LIVE')).toBeVisible();
  }

  async function restoreServer() {
    await expect(app.getText('RECONNECTING')).toBeVisible();
    await ingest.setConditions({ reachable: true, paused: false });
  }

  await app.completeSetup();
  const dayStartMs = Date.now();
  await app.startBroadcast();
  await causeBreak(() => ingest.setConditions({ reachable: false }), restoreServer);
  await causeBreak(() => ingest.setConditions({ paused: true }), restoreServer);
  await causeBreak(
    () => devPage.pressButton('Force-kill'),
    () => app.getButton('Resume broadcast').click(),
  );
  await app.stopBroadcast();
  const dayDurationMs = Date.now() - dayStartMs;

  const breakRows = app.screen.getByRole('listitem');
  await test.step('the timeline has each break to within 2 s', async () => {
    await expect(breakRows).toContainText([
      'Connection lost',
      'stopped answering',
      'stopped unexpectedly',
    ]);
    // A slow reconnection after the kill gives the recording's break a row of its own.
    const times = listTimes(await breakRows.filter({ hasText: 'Stream' }).allInnerTexts());
    expect(times).toHaveLength(breakTimesMs.length);
    const errorsMs = times.map((time, index) => getErrorMs(time, breakTimesMs[index]));
    expect(Math.max(...errorsMs), `errors in ms: ${errorsMs}`).toBeLessThanOrEqual(TOLERANCE_MS);
  });

  await app.getButton('Prepare hand-over').click();
  const fingerprint = await app.getText(/^([\dA-F]{4}\s?){8}$/).innerText();

  await test.step('the report has the same breaks and fingerprint as the screen', async () => {
    const reportName = readdirSync(devServer.storageDirectory, {
      recursive: true,
      encoding: 'utf8',
    }).find((name) => name.endsWith('report.html'))!;
    const report = await context.newPage();
    await report.goto(pathToFileURL(path.join(devServer.storageDirectory, reportName)).href);
    const reportRows = await report.locator('#breaks tbody tr').allInnerTexts();
    expect(listTimes(reportRows)).toEqual(listTimes(await breakRows.allInnerTexts()));
    await expect(report.locator('#fingerprint')).toHaveText(fingerprint);
    await report.close();
  });

  await test.step('the files verify against the fingerprint on the screen', () => {
    const args = ['run', 'verify', '--', devServer.storageDirectory, '--fingerprint', fingerprint];
    expect(execFileSync('npm', args, { encoding: 'utf8', stdio: 'pipe' })).toContain(
      'OK: 1 hand-over',
    );
  });

  await test.step('a tap near the second outage finds the fragment that recorded it', async () => {
    const chart = app.screen.getByRole('img', { name: 'Timeline' });
    const { width } = (await chart.boundingBox())!;
    const x = (width * (breakTimesMs[2] - dayStartMs)) / dayDurationMs;
    await chart.click({ position: { x, y: 10 } });
    await expect(
      app.screen.getByText(path.basename(listVolumeFragmentPaths(devServer)[0])),
    ).toBeVisible();
  });
});
