import { getDurationMs } from './intervals';
import { CAPTURE_STATES } from './segments';
import type { BoothDay, CaptureState } from './types';

export interface Bar {
  state: CaptureState;
  leftPct: number;
  widthPct: number;
}

/** Height tells the states apart without colour, as on a monochrome print. */
export const STATE_HEIGHT_PCT: Record<CaptureState, number> = {
  live: 100,
  liveOnly: 80,
  recordingOnly: 60,
  nothingCaptured: 25,
};

/** One column is about 2.4 dp on the narrowest screen and 0.7 mm on paper. */
const COLUMN_COUNT = 250;

/** Each column shows its worst state, so that a break of seconds is visible in a 21-hour day. */
export function layOutBars(day: BoothDay): Bar[] {
  const columnMs = getDurationMs(day) / COLUMN_COUNT;
  const columns: CaptureState[] = [];
  for (const state of CAPTURE_STATES) {
    for (const { start, end } of day.segments.filter((segment) => segment.state === state)) {
      const endIndex = Math.min(COLUMN_COUNT, Math.ceil(end.offsetMs / columnMs));
      for (let index = Math.floor(start.offsetMs / columnMs); index < endIndex; index++) {
        columns[index] = state;
      }
    }
  }

  const columnPct = 100 / COLUMN_COUNT;
  const bars: Bar[] = [];
  for (const [index, state] of columns.entries()) {
    const previous = bars.at(-1);
    if (previous?.state === state) previous.widthPct += columnPct;
    else bars.push({ state, leftPct: index * columnPct, widthPct: columnPct });
  }
  return bars;
}
