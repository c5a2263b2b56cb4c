import assert from 'node:assert/strict';

import { type BoothProcess, listFragmentPaths } from '../../support/booth';
import { getDecodeErrors, readPackets } from '../../support/media';
import { FRAME_RATE, measurePictureRuns } from './source-clip';

const AUDIO_FRAME_SEC = 1024 / 48_000;
/** From the state `starting` to the first captured frame, on a busy machine. */
const MAX_START_UP_SEC = 2;

/** Asserts that the file decodes, and has at least `minDurationSec` of unbroken video and of audio. */
export async function assertContinuousMedia(mediaPath: string, minDurationSec: number) {
  assert.equal(await getDecodeErrors(mediaPath), '');

  const runLengths = await measurePictureRuns(mediaPath);
  assert.equal(runLengths.length, 1, `The video has runs of ${runLengths} frames`);
  assert(runLengths[0]! >= minDurationSec * FRAME_RATE, `The video has ${runLengths} frames`);

  await assertContinuousAudio(mediaPath, minDurationSec);
}

export async function assertContinuousAudio(mediaPath: string, minDurationSec: number) {
  const timesSec = (await readPackets(mediaPath, 'audio')).map((packet) => packet.ptsSec);
  const durationSec = timesSec.at(-1)! - timesSec[0]!;
  assert(durationSec >= minDurationSec, `The audio lasts ${durationSec} s`);

  const expectedCount = Math.round(durationSec / AUDIO_FRAME_SEC) + 1;
  assert.equal(timesSec.length, expectedCount, 'Audio frames are missing or repeated');
}

/** Asserts that the stopped `booth` recorded one unbroken file, as long as its session. */
export async function assertCompleteRecording(booth: BoothProcess, dataDirectory: string) {
  const fragmentPaths = listFragmentPaths(dataDirectory);
  assert.equal(fragmentPaths.length, 1);
  const getTimeMs = (state: string) => booth.findEvents({ state })[0]!.receivedAtMs;
  const sessionSec = (getTimeMs('stopping') - getTimeMs('starting')) / 1000;
  await assertContinuousMedia(fragmentPaths[0]!, sessionSec - MAX_START_UP_SEC);
}
