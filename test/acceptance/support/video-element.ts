import { expect, type Locator } from '@playwright/test';

/** Waits until Chromium decodes further pictures in a <video> element. */
export async function expectVideoToPlay(video: Locator) {
  const getFrameCount = () =>
    video.evaluate(
      (element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames,
    );

  await expect(async () => {
    const initialFrameCount = await getFrameCount();
    await expect.poll(getFrameCount, { timeout: 5000 }).toBeGreaterThan(initialFrameCount + 10);
  }).toPass({ timeout: 20_000 });
}
