import { expect, type Locator } from '@playwright/test';

const MIN_FRAME_COUNT = 10;

function getDecodedFrameCount(video: Locator) {
  return video.evaluate(
    (element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames,
  );
}

export async function expectFileToPlay(video: Locator) {
  const getPositionSec = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await expect.poll(getPositionSec).toBeGreaterThan(1);
  await expect.poll(() => getDecodedFrameCount(video)).toBeGreaterThan(MIN_FRAME_COUNT);
}

export async function expectStreamToPlay(video: Locator) {
  // The count restarts with each new stream, so a failed attempt is repeated.
  await expect(async () => {
    const expectedCount = (await getDecodedFrameCount(video)) + MIN_FRAME_COUNT;
    await expect
      .poll(() => getDecodedFrameCount(video), { timeout: 5000 })
      .toBeGreaterThan(expectedCount);
  }).toPass({ timeout: 20_000 });
}
