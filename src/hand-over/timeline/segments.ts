import { findInterval, sumDurationsMs } from './intervals';
import type { CaptureState, Gap, Interval, Segment, Track } from './types';

/** From best to worst. */
export const CAPTURE_STATES: CaptureState[] = [
  'live',
  'liveOnly',
  'recordingOnly',
  'nothingCaptured',
];

export function listSegments(day: Interval, gaps: Record<Track, Gap[]>): Segment[] {
  const boundaries = [day, ...gaps.stream, ...gaps.recording, ...gaps.video]
    .flatMap(({ start, end }) => [start, end])
    .sort((first, second) => first.offsetMs - second.offsetMs);

  const segments: Segment[] = [];
  let start = day.start;
  for (const end of boundaries) {
    if (end.offsetMs === start.offsetMs) continue;
    const state = getCaptureState(gaps, start.offsetMs);
    const previous = segments.at(-1);
    if (previous?.state === state) previous.end = end;
    else segments.push({ start, end, state });
    start = end;
  }
  return segments;
}

/** The legend's rows. The rare `liveOnly` is listed only if it occurred. */
export function sumStateDurations(
  segments: Segment[],
): { state: CaptureState; durationMs: number }[] {
  return CAPTURE_STATES.map((state) => ({
    state,
    durationMs: sumDurationsMs(segments.filter((segment) => segment.state === state)),
  })).filter(({ state, durationMs }) => state !== 'liveOnly' || durationMs > 0);
}

/** Sound without a picture is no footage of the booth, so it counts as nothing captured. */
function getCaptureState(gaps: Record<Track, Gap[]>, offsetMs: number): CaptureState {
  if (findInterval(gaps.video, offsetMs)) return 'nothingCaptured';
  const streaming = !findInterval(gaps.stream, offsetMs);
  const recording = !findInterval(gaps.recording, offsetMs);
  if (streaming) return recording ? 'live' : 'liveOnly';
  return recording ? 'recordingOnly' : 'nothingCaptured';
}
