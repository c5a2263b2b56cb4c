import { getDurationMs } from './intervals';
import type { Break, Gap, Track } from './types';

/** A start-up that takes longer is listed as a break. */
const MAX_START_UP_MS = 10_000;

/** A stream gap and a recording gap whose starts and ends are this close are one break. */
const MERGE_TOLERANCE_MS = 2000;

export function isStartUp(gap: Gap): boolean {
  return gap.causes.length === 0 && getDurationMs(gap) <= MAX_START_UP_MS;
}

export function listBreaks(gaps: Record<Track, Gap[]>): Break[] {
  const breaks = createBreaks(gaps.stream, 'stream');
  for (const recordingBreak of createBreaks(gaps.recording, 'recording')) {
    const streamBreak = breaks.find(
      (candidate) => candidate.scope === 'stream' && isSimultaneous(candidate, recordingBreak),
    );
    if (streamBreak) Object.assign(streamBreak, mergeBreaks(streamBreak, recordingBreak));
    else breaks.push(recordingBreak);
  }
  breaks.push(...createBreaks(gaps.video, 'video'), ...createBreaks(gaps.audio, 'audio'));
  return breaks.sort((first, second) => first.start.offsetMs - second.start.offsetMs);
}

function createBreaks(gaps: Gap[], scope: Track): Break[] {
  return gaps
    .filter((gap) => !isStartUp(gap))
    .map((gap) => ({ ...gap, scope, causes: gap.causes.length > 0 ? gap.causes : ['slowStart'] }));
}

function isSimultaneous(first: Break, second: Break): boolean {
  return (
    Math.abs(first.start.offsetMs - second.start.offsetMs) <= MERGE_TOLERANCE_MS &&
    Math.abs(first.end.offsetMs - second.end.offsetMs) <= MERGE_TOLERANCE_MS
  );
}

function mergeBreaks(first: Break, second: Break): Break {
  return {
    scope: 'streamAndRecording',
    start: first.start.offsetMs <= second.start.offsetMs ? first.start : second.start,
    end: first.end.offsetMs >= second.end.offsetMs ? first.end : second.end,
    causes: [...new Set([...first.causes, ...second.causes])],
  };
}
