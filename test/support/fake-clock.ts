import type { ClockReading } from '../../modules/webcast';

/** Starts at 07:00 local time on 2026-04-23. Assign `wallTimeMs` to change the device clock. */
export class FakeClock {
  wallTimeMs = new Date(2026, 3, 23, 7).getTime();
  monotonicMs = 1_000_000;

  advanceTime(durationMs: number) {
    this.wallTimeMs += durationMs;
    this.monotonicMs += durationMs;
  }

  readClock(): ClockReading {
    return { wallTimeMs: this.wallTimeMs, monotonicMs: this.monotonicMs };
  }
}
