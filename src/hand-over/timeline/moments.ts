import type { Fragment } from '../../recordings/types';
import { findInterval } from './intervals';
import type { BoothDay, DaySession, Moment } from './types';

interface FragmentPosition {
  fragment: Fragment;
  positionSec: number;
}

/** `durationSec` is a whole number, so a fragment may end this much later than it states. */
const DURATION_ROUNDING_MS = 1000;

/** What the device clock showed at `offsetMs`, following every change of the clock. */
export function getWallTimeMs(day: BoothDay, offsetMs: number): number {
  const reference = day.sessions
    .flatMap(listClockReadings)
    .findLast((reading) => reading.offsetMs <= offsetMs);
  const { wallTimeMs, offsetMs: referenceOffsetMs } = reference ?? day.start;
  return wallTimeMs + offsetMs - referenceOffsetMs;
}

/** Null if nothing was recorded at `offsetMs`, or if the fragment was deleted. */
export function findFragmentAt(day: BoothDay, offsetMs: number): FragmentPosition | null {
  const daySession = findInterval(day.sessions, offsetMs);
  if (!daySession) return null;
  const fragment = daySession.fragments.findLast(
    (candidate) => getFragmentOffsetMs(daySession, candidate) <= offsetMs,
  );
  if (!fragment) return null;
  const positionMs = offsetMs - getFragmentOffsetMs(daySession, fragment);
  if (positionMs >= fragment.durationSec * 1000 + DURATION_ROUNDING_MS) return null;
  return { fragment, positionSec: Math.floor(positionMs / 1000) };
}

/** In ascending order. */
export function listFragmentOffsetsMs(day: BoothDay): number[] {
  return day.sessions.flatMap((daySession) =>
    daySession.fragments.map((fragment) => getFragmentOffsetMs(daySession, fragment)),
  );
}

function getFragmentOffsetMs({ start }: DaySession, fragment: Fragment): number {
  const elapsedMs = fragment.startElapsedMs ?? Date.parse(fragment.startedAt) - start.wallTimeMs;
  return start.offsetMs + Math.max(0, elapsedMs);
}

function listClockReadings({ start, entries }: DaySession): Moment[] {
  const clockChanges = entries
    .filter((entry) => entry.kind === 'clockChanged')
    .map(({ elapsedMs, occurredAt }) => ({
      offsetMs: start.offsetMs + (elapsedMs ?? 0),
      wallTimeMs: Date.parse(occurredAt),
    }));
  return [start, ...clockChanges];
}
