import { setTimeout as sleep } from 'node:timers/promises';

import { VOTE_INTERVAL_MS } from '../../dev/phone/scene/ballot-signal';
import { getDecodeErrors } from '../support/media';
import { measureAudioVideoOffsetMs } from './support/audio-video-offset';
import { expect, test } from './support/fixtures';
import {
  expectFileToGrow,
  getFirstStreamPath,
  listVolumeFragmentPaths,
} from './support/recordings';
import { expectStreamToPlay } from './support/video-element';

test('The stream and the recording decode cleanly, with sound and picture in sync', async ({
  app,
  devServer,
  ingest,
}) => {
  await app.startLiveSession();
  // With 3 s before LIVE and the 2 s hold, the footage is longer than one vote interval.
  await sleep(VOTE_INTERVAL_MS / 2);
  await app.stopBroadcast();

  const [streamPath] = await ingest.waitForSavedStreams();
  for (const mediaPath of [listVolumeFragmentPaths(devServer)[0], streamPath]) {
    expect(await getDecodeErrors(mediaPath)).toBe('');
    expect(await measureAudioVideoOffsetMs(mediaPath)).toBeLessThan(45);
  }
});

test('The picture at the server returns after the server was paused', async ({ app, devPage }) => {
  await app.startLiveSession();
  await devPage.setSwitch('Server paused', true);
  await expect(app.getText('RECONNECTING')).toBeVisible();

  await devPage.setSwitch('Server paused', false);

  await expect(app.getText('LIVE')).toBeVisible();
  await expectStreamToPlay(devPage.getReceivedVideo());
});

test('A broadcast over SRT reaches the server', async ({ app, devPage, ingest }) => {
  expect(ingest.details.srtUrl, 'FFmpeg must be built with SRT').not.toBeNull();
  await app.completeSetup({ 'Server URL': ingest.details.srtUrl! });

  await app.startBroadcast();

  await expectStreamToPlay(devPage.getReceivedVideo());
});

test('Streaming and recording continue with the app in the background', async ({
  dataDirectory,
  app,
  devPage,
  devServer,
}) => {
  await devPage.setSwitch('Pinning declined', true);
  await app.startLiveSession();

  await devPage.pressButton('Home');

  await expect(app.getText('The app is in the background.')).toBeVisible();
  await expectFileToGrow(listVolumeFragmentPaths(devServer)[0]);
  await expectFileToGrow(getFirstStreamPath(dataDirectory));
  await app.getButton('Open Election Webcast').click();
  await expect(app.getText('LIVE')).toBeVisible();
});
