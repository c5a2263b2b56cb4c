/** Each check returns a description of every violation that it finds. */
import { FRAGMENT_DURATION_MS, KEY_FRAME_INTERVAL_SEC } from '../../../src/session/constants';
import { FRAME_DURATIONS_MS, getCaptureTimeMs, TRACKS } from './numbered-clip';
import type { Footage } from './read-footage';
import type { PollDay } from './run-poll-day';

export const MAX_SYNC_ERROR_MS = 100;
const MAX_KEY_FRAME_DISTANCE_MS = KEY_FRAME_INTERVAL_SEC * 1000 + FRAME_DURATIONS_MS.video;

export function findMissingOrDuplicateFrames({ sessions, files }: PollDay): string[] {
  const copyCounts = sessions.map(({ clip }) => ({
    video: new Uint8Array(clip.frameCounts.video),
    audio: new Uint8Array(clip.frameCounts.audio),
  }));
  for (const { sessionIndex, track, frameIndex } of files.flatMap((file) => file.frames)) {
    copyCounts[sessionIndex]![track][frameIndex]!++;
  }

  return sessions.flatMap(({ allowedGaps }, sessionIndex) =>
    TRACKS.flatMap((track) =>
      Array.from(copyCounts[sessionIndex]![track]).flatMap((copyCount, frameIndex) => {
        const timeMs = getCaptureTimeMs(track, frameIndex);
        const mayBeMissing = allowedGaps.some((gap) => gap.startMs < timeMs && timeMs <= gap.endMs);
        if (copyCount === 1 || (copyCount === 0 && mayBeMissing)) return [];
        return `Session ${sessionIndex}: ${copyCount} copies of the ${track} frame at ${timeMs} ms`;
      }),
    ),
  );
}

export function findUnplayableFiles({ files }: PollDay): string[] {
  return files.flatMap(({ path, decodeErrors, isIndexed, seekResultMs, durationMs }) => {
    if (decodeErrors) return `${path}: ${decodeErrors}`;
    if (!isIndexed) return `${path} has no complete index`;
    const seekErrorMs = Math.abs(durationMs / 2 - (seekResultMs ?? Infinity));
    return seekErrorMs <= MAX_KEY_FRAME_DISTANCE_MS ? [] : `${path} seeks to ${seekResultMs} ms`;
  });
}

export function findWrongDurations({ files }: PollDay): string[] {
  return files.flatMap(({ path, frames, durationMs }) => {
    const endMs = Math.max(
      ...frames.map((frame) => frame.positionMs + FRAME_DURATIONS_MS[frame.track]),
    );
    const isAccurate = Math.abs(durationMs - endMs) < FRAME_DURATIONS_MS.audio;
    const isWithinLimit = durationMs <= FRAGMENT_DURATION_MS + MAX_KEY_FRAME_DISTANCE_MS;
    return isAccurate && isWithinLimit ? [] : `${path} states ${durationMs} ms for ${endMs} ms`;
  });
}

/** The largest difference between two frames' errors in position, whatever their tracks. */
export function getSyncErrorMs({ frames }: Footage): number {
  const offsetsMs = frames.map(
    ({ track, frameIndex, positionMs }) => getCaptureTimeMs(track, frameIndex) - positionMs,
  );
  return Math.max(...offsetsMs) - Math.min(...offsetsMs);
}

export function findSyncErrors({ files }: PollDay): string[] {
  return files
    .filter((file) => getSyncErrorMs(file) > MAX_SYNC_ERROR_MS)
    .map((file) => `${file.path}: audio and video are ${getSyncErrorMs(file)} ms apart`);
}
