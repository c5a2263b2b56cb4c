import { type EndFault, type FaultName, FAULTS } from './faults';
import type { Interval, Simulation } from './simulation';

export interface Step {
  /** Capture time since the start of the day. */
  dayTimeMs: number;
  run(simulation: Simulation): Promise<void> | void;
}

/** Gives each fault an equal slot of `window`, in order, and a random time and duration within it. */
export function scheduleFaults(
  faultNames: FaultName[],
  window: Interval,
  getRandom: () => number,
): Step[] {
  const slotMs = (window.endMs - window.startMs) / faultNames.length;
  return faultNames.flatMap((name, index): Step[] => {
    const { begin, maxDurationMs } = FAULTS[name];
    const durationMs = Math.min(maxDurationMs, slotMs) * (0.5 + getRandom() / 2);
    const startMs = window.startMs + index * slotMs + getRandom() * (slotMs - durationMs);
    let endFault: EndFault | null = null;
    return [
      {
        dayTimeMs: startMs,
        async run(simulation) {
          endFault = await begin(simulation, getRandom);
        },
      },
      { dayTimeMs: startMs + durationMs, run: () => endFault?.() },
    ];
  });
}
