import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { listVolumeFragmentPaths } from './support/recordings';
import { expectFileToPlay } from './support/video-element';

test.beforeEach(async ({ app }) => {
  await app.startLiveSession();
  await app.stopBroadcast();
  await app.getButton('Recordings').click();
});

test('Play plays the fragment', async ({ app }) => {
  await app.getButton(/^Play /).click();

  await expectFileToPlay(app.screen.locator('video'));
});

test('Share delivers the fragment unchanged', async ({ app, devServer, page }) => {
  const download = page.waitForEvent('download');

  await app.getButton(/^Share /).click();
  await app.screen.getByRole('link', { name: 'AC45_PS112_' }).click();

  const sharedBytes = readFileSync(await (await download).path());
  expect(sharedBytes.equals(readFileSync(listVolumeFragmentPaths(devServer)[0]))).toBe(true);
});
