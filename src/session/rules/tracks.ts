import type { SessionCommand } from '../commands';
import { INACTIVITY_TIMEOUT_MS, METRICS_INTERVAL_MS, STARTUP_TIMEOUT_MS } from '../constants';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';
import { createJournalCommand, getElapsedMs } from './journal';

type Track = 'video' | 'audio';

/** Follows the loss and return of picture and sound. The phone reopens a lost source by itself. */
export function applyTrackRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  if (event.type === 'captureChanged' && event.status.microphoneSilenced) {
    return markTrackLost(session, 'audio', session.eventTime.monotonicMs);
  }
  if (event.type !== 'statusChanged' && event.type !== 'tick') return [];

  const { videoActive, audioActive } = event.status;
  return [
    ...updateTrack(session, 'video', videoActive),
    ...updateTrack(session, 'audio', audioActive && !session.capture.status.microphoneSilenced),
  ];
}

/** The engine checks for inactivity once per tick, so the estimate is within half an interval. */
export function estimateLastActivityMs({ eventTime, startTime }: SessionModel): number {
  const detectionDelayMs = INACTIVITY_TIMEOUT_MS + METRICS_INTERVAL_MS / 2;
  return Math.max(eventTime.monotonicMs - detectionDelayMs, startTime.monotonicMs);
}

function updateTrack(session: SessionModel, track: Track, active: boolean): SessionCommand[] {
  const { state, sinceMonotonicMs } = session.capture[track];
  if (active) return markTrackActive(session, track);
  if (state === 'active') {
    return markTrackLost(
      session,
      track,
      Math.max(estimateLastActivityMs(session), sinceMonotonicMs),
    );
  }
  if (getElapsedMs(session) < STARTUP_TIMEOUT_MS) return [];
  return markTrackLost(session, track, sinceMonotonicMs);
}

function markTrackActive(session: SessionModel, track: Track): SessionCommand[] {
  const { state } = session.capture[track];
  if (state === 'active') return [];
  session.capture[track] = { state: 'active', sinceMonotonicMs: session.eventTime.monotonicMs };
  return state === 'lost' ? [createJournalCommand(session, `${track}Restored`)] : [];
}

function markTrackLost(session: SessionModel, track: Track, monotonicMs: number): SessionCommand[] {
  if (session.capture[track].state === 'lost') return [];
  session.capture[track] = { state: 'lost', sinceMonotonicMs: monotonicMs };
  return [createJournalCommand(session, `${track}Lost`, { monotonicMs })];
}
