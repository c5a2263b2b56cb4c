import type { SessionCommand } from '../commands';
import { MIN_CLOCK_JUMP_MS } from '../constants';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';
import { createJournalCommand } from './journal';

/** Detects a change of the device clock by comparing its progress with the monotonic clock's. */
export function applyClockRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  if (event.type !== 'tick' && event.type !== 'stopRequested') return [];

  const { eventTime, tickTime } = session;
  const expectedWallTimeMs = tickTime.wallTimeMs + (eventTime.monotonicMs - tickTime.monotonicMs);
  const jumpMs = Math.round(eventTime.wallTimeMs - expectedWallTimeMs);
  session.tickTime = eventTime;
  if (Math.abs(jumpMs) < MIN_CLOCK_JUMP_MS) return [];

  return [
    createJournalCommand(session, 'clockChanged', { detail: String(jumpMs) }),
    { type: 'showNotice', notice: { kind: 'clockChanged' } },
  ];
}
