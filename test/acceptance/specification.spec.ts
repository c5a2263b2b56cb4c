/** The specification's twelve acceptance checks, with its numbering. */
import { setTimeout as sleep } from 'node:timers/promises';

import { getDecodeErrors, readDurationSec, readPackets } from '../support/media';
import { hasRedBackground } from './support/colors';
import { expect, test } from './support/fixtures';
import { readOverlayTexts } from './support/overlay-text';
import {
  expectFileToGrow,
  getFirstStreamPath,
  listVolumeFragmentPaths,
} from './support/recordings';
import { measureTimeToTextsMs } from './support/time-to-texts';
import { expectFileToPlay } from './support/video-element';

test('1. With the camera denied, the Permissions gate blocks the way to Setup', async ({ app }) => {
  await app.getButton('Grant Microphone').click();
  await app.getButton('Allow').click();
  await app.getButton('Grant Camera').click();
  await app.getButton('Don’t allow').click();
  await expect(app.getButton('Continue')).toBeDisabled();

  await app.openDeepLink('/setup');

  await expect(app.getHeading('Permissions')).toBeVisible();
  await expect(app.getField('Server URL')).toBeHidden();
});

test('2. An http:// server URL gets an inline error and nothing is saved', async ({
  app,
  devPage,
}) => {
  await app.openSetup();
  await app.fillSetup({ 'Server URL': 'http://x' });

  await app.getButton('Save').click();

  await expect(app.getText(/start with rtmp:\/\/, rtmps:\/\/ or srt:\/\//i)).toBeInViewport();
  await devPage.pressButton('Force-kill');
  await app.openSetup();
  await expect(app.getField('Server URL')).toBeEmpty();
  await expect(app.getField('AC number')).toBeEmpty();
});

test('3. LIVE and REC show within 5 s of Start', async ({ app }) => {
  await app.completeSetup();

  const elapsedMs = await measureTimeToTextsMs(app.getButton('Start broadcast'), ['LIVE', 'REC']);

  expect(elapsedMs).toBeLessThan(5000);
  await expect(app.getText('LIVE')).toBeVisible();
  await expect(app.getText('REC')).toBeVisible();
});

test('4. After 60 s without Wi-Fi the stream returns, with one reconnect', async ({
  app,
  devPage,
  devServer,
}) => {
  await app.startLiveSession();

  await devPage.setSwitch('Network connected', false);
  await expect(app.getText('RECONNECTING')).toBeVisible();
  await devPage.advanceClock(1);
  await expect(app.getText(/^Attempt [3-7]\b/)).toBeVisible();
  await expect(app.getText('REC')).toBeVisible();
  await devPage.setSwitch('Network connected', true);

  await expect(app.getText('LIVE')).toBeVisible();
  await app.stopBroadcast();
  await expect(app.screen.getByLabel('Reconnects: 1', { exact: true })).toBeVisible();
  expect(await readDurationSec(listVolumeFragmentPaths(devServer)[0])).toBeGreaterThan(60);
});

test('5. A rejected key shows the error, stops retries and keeps recording', async ({
  app,
  devPage,
  devServer,
  ingest,
}) => {
  await devPage.setSwitch('Server rejects the key', true);
  await app.completeSetup();

  await app.getButton('Start broadcast').click();

  await expect(app.getBanner('Server rejected credentials — contact your authority')).toBeVisible();
  await devPage.advanceClock(1);
  await expect(app.getText('REC')).toBeVisible();
  await expectFileToGrow(listVolumeFragmentPaths(devServer)[0]);
  expect(ingest.getConnectionCount()).toBe(1);
});

test('6. A 25-minute session leaves three fragments in their hour directories', async ({
  app,
  devPage,
  devServer,
}) => {
  test.slow();
  await devPage.setPhoneClock(new Date('2027-04-19T08:45:00'));
  await app.startLiveSession();

  await devPage.advanceClock(25);
  await app.stopBroadcast();
  await app.getButton('Recordings').click();

  const rows = app.screen.getByTestId('fragment-row');
  await expect(rows).toHaveText([/AC45_PS112_/, /AC45_PS112_/, /AC45_PS112_/]);
  const fragmentPaths = listVolumeFragmentPaths(devServer);
  expect(fragmentPaths).toEqual([
    expect.stringMatching(/Recordings\/2027-04-19\/08\/AC45_PS112_20270419-084\d{3}\.mp4$/),
    expect.stringMatching(/Recordings\/2027-04-19\/08\/AC45_PS112_20270419-085\d{3}\.mp4$/),
    expect.stringMatching(/Recordings\/2027-04-19\/09\/AC45_PS112_20270419-090\d{3}\.mp4$/),
  ]);
  for (const fragmentPath of fragmentPaths.slice(0, 2)) {
    expect(Math.abs((await readDurationSec(fragmentPath)) - 600)).toBeLessThan(4);
  }
});

test('7. After a force-kill, Home reports the recovered fragment and it plays', async ({
  app,
  devPage,
  devServer,
}) => {
  await app.startLiveSession();
  const engineProcess = devServer.getEngineProcess()!;

  await devPage.pressButton('Force-kill');

  await expect.poll(() => engineProcess.signalCode).toBe('SIGKILL');
  await expect(
    app.getBanner('Previous session ended unexpectedly — 1 fragment recovered'),
  ).toBeVisible();
  await app.getButton('Recordings').click();
  await expect(app.screen.getByTestId('fragment-row')).toContainText('recovered');
  await app.getButton(/^Play /).click();
  await expectFileToPlay(app.screen.locator('video'));
  expect(await getDecodeErrors(listVolumeFragmentPaths(devServer)[0])).toBe('');
});

test('8. Below 0.5 GB a red banner shows, recording stops and LIVE continues', async ({
  dataDirectory,
  app,
  devPage,
  devServer,
}) => {
  await app.startLiveSession();

  await devPage.selectOption('Internal free space', '0.4 GB');

  expect(await hasRedBackground(app.getBanner('Storage is full'))).toBe(true);
  await expect(app.getText('REC')).toBeHidden();
  const [fragmentPath] = listVolumeFragmentPaths(devServer);
  const finalFrameCount = (await readPackets(fragmentPath, 'video')).length;
  await sleep(1000);
  await expectFileToGrow(getFirstStreamPath(dataDirectory));
  await expect(app.getText('LIVE')).toBeVisible();
  expect(listVolumeFragmentPaths(devServer)).toEqual([fragmentPath]);
  expect(await readPackets(fragmentPath, 'video')).toHaveLength(finalFrameCount);
  expect(await getDecodeErrors(fragmentPath)).toBe('');
});

test('9. Back asks for confirmation, which takes a 2 s hold and not a tap', async ({
  app,
  devPage,
}) => {
  await app.startLiveSession();

  await devPage.pressButton('Back');
  await app.getButton('Stop broadcast').click({ delay: 200 });
  await sleep(2500);
  await expect(app.getText('LIVE')).toBeVisible();

  // The margin keeps a busy page from handling the release before the hold's 2 s timer.
  await app.getButton('Stop broadcast').click({ delay: 2900 });
  await expect(app.getHeading('Session summary')).toBeVisible();
});

test('10. The recording and the stream show a ticking timestamp and AC 45 · PS 112', async ({
  app,
  devPage,
  devServer,
  ingest,
}) => {
  await devPage.setPhoneClock(new Date('2027-04-19T08:45:00'));
  await app.startLiveSession();
  await sleep(2000);
  await app.stopBroadcast();

  const [streamPath] = await ingest.waitForSavedStreams();
  for (const mediaPath of [listVolumeFragmentPaths(devServer)[0], streamPath]) {
    const texts = await readOverlayTexts(mediaPath, [1, 4]);
    // OCR misreads the middle dot and can omit a space.
    const overlay = expect.stringMatching(
      /^2027-04-19 08:4\d:\d\d\W+Kerala\W+Wayanad\W+AC ?45\W+PS ?112$/,
    );
    expect(texts).toEqual([overlay, overlay]);
    const [firstMs, secondMs] = texts.map((text) => Date.parse(text.slice(0, 19)));
    expect(Math.abs(secondMs - firstMs - 3000)).toBeLessThanOrEqual(1000);
  }
});

test('11. With upload limited to 40% of the target, the quality chip turns red', async ({
  app,
  devPage,
}) => {
  await app.openSetup();
  await app.fillSetup();
  await app.screen.getByRole('radio', { name: '2 Mbps' }).click();
  await app.saveSetup();
  await app.startBroadcast();
  const chip = app.screen.getByTestId('upload-quality');
  await expect(chip).toContainText('Good');

  await devPage.selectOption('Upload limit', '800 kbps');

  await expect(chip).toContainText('Poor');
  await expect.poll(() => hasRedBackground(chip)).toBe(true);
  await expect(app.getText('LIVE')).toBeVisible();
});

test('12. Removing the SD card shows a notice and moves recording to internal storage', async ({
  app,
  devPage,
  devServer,
}) => {
  await app.openSetup();
  await app.fillSetup();
  await app.screen.getByRole('radio', { name: 'SD card' }).click();
  await app.saveSetup();
  await app.startBroadcast();
  expect(listVolumeFragmentPaths(devServer, 'sd')).toHaveLength(1);
  expect(listVolumeFragmentPaths(devServer, 'internal')).toHaveLength(0);

  await devPage.setSwitch('SD card inserted', false);

  await expect(app.getText('SD card removed')).toBeVisible();
  await expect.poll(() => listVolumeFragmentPaths(devServer, 'internal')).toHaveLength(1);
  await expectFileToGrow(listVolumeFragmentPaths(devServer, 'internal')[0]);
});
