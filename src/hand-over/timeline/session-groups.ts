import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import type { Session } from '../../session/types';
import { formatFileNamePrefix } from '../../setup/overlay';

/** The sessions of one booth day, in the order in which they ran. */
export type SessionGroup = [Session, ...Session[]];

// Limits for continuing a day on a later date. A trial that ends by midnight is more than five
// hours before the poll's start at 05:30.
const MAX_PAUSE_AFTER_CRASH_MS = 4 * millisecondsInHour;
const MAX_PAUSE_AFTER_STOP_MS = millisecondsInHour;
const MAX_DAY_DURATION_MS = 24 * millisecondsInHour;

/** `sessions` must be in the order in which they ran. */
export function groupSessionsByDay(sessions: Session[]): SessionGroup[] {
  const groups: SessionGroup[] = [];
  const latestGroupByBooth = new Map<string, SessionGroup>();
  for (const session of sessions) {
    // The numbers identify the booth, so that correcting a name's spelling does not split its day.
    const booth = formatFileNamePrefix(session.electionSnapshot);
    const latestGroup = latestGroupByBooth.get(booth);
    if (latestGroup && isContinuation(latestGroup, session)) {
      latestGroup.push(session);
    } else {
      const group: SessionGroup = [session];
      groups.push(group);
      latestGroupByBooth.set(booth, group);
    }
  }
  return groups;
}

export function getEndTimeMs(session: Session): number {
  return Date.parse(session.endedAt ?? session.heartbeatAt);
}

/**
 * Only the device clock spans two processes. If it reads earlier at the start of `next`, as after a
 * flat battery, a correction during `next` is used. Negative if there was no such correction.
 */
export function getPauseMs(previous: Session, next: Session): number {
  const pauseMs = Date.parse(next.startedAt) - getEndTimeMs(previous);
  return pauseMs >= 0 ? pauseMs : getCorrectedStartTimeMs(next) - getEndTimeMs(previous);
}

/** The session's start by the clock as it was set at the session's end. */
function getCorrectedStartTimeMs(session: Session): number {
  return getEndTimeMs(session) - session.elapsedMs;
}

function isContinuation(group: SessionGroup, next: Session): boolean {
  const [first] = group;
  const previous = group.at(-1) ?? first;
  const pauseMs = getPauseMs(previous, next);
  const nextStartMs = getEndTimeMs(previous) + pauseMs;
  if (isSameDay(getCorrectedStartTimeMs(first), nextStartMs)) return true;

  const runningTimeMs = group.reduce((totalMs, session) => totalMs + session.elapsedMs, 0);
  if (runningTimeMs >= MAX_DAY_DURATION_MS) return false;
  return previous.state === 'crashed'
    ? pauseMs <= MAX_PAUSE_AFTER_CRASH_MS
    : Math.abs(pauseMs) <= MAX_PAUSE_AFTER_STOP_MS;
}
