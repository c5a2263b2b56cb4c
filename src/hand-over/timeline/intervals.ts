import type { Interval } from './types';

export function getDurationMs({ start, end }: Interval): number {
  return end.offsetMs - start.offsetMs;
}

export function sumDurationsMs(intervals: Interval[]): number {
  return intervals.reduce((totalMs, interval) => totalMs + getDurationMs(interval), 0);
}

export function findInterval<Item extends Interval>(
  intervals: Item[],
  offsetMs: number,
): Item | undefined {
  return intervals.find(({ start, end }) => start.offsetMs <= offsetMs && offsetMs < end.offsetMs);
}
