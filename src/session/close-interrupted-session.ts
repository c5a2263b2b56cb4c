import { appendJournalEntry, listJournalEntries } from '../journal/journal-repository';
import type { JournalKind } from '../journal/types';
import { listSessionFragments } from '../recordings/fragment-repository';
import type { Database } from '../services';
import { INACTIVITY_TIMEOUT_MS } from './constants';
import { saveSession } from './session-repository';
import type { Session } from './types';

/** Ends, at its last known activity, a session whose process died. Call it after the repairs. */
export function closeInterruptedSession(
  database: Database,
  session: Session,
  permissionRevoked: boolean,
): void {
  function appendEntry(kind: JournalKind, elapsedMs: number, cause: string | null): void {
    const occurredAt = formatSessionTime(session, elapsedMs);
    const entry = { sessionId: session.id, kind, occurredAt, elapsedMs, cause, detail: null };
    appendJournalEntry(database, entry);
  }

  const footageEndMs = getFootageEndMs(database, session);
  if (getJournaledRecordingEndMs(database, session) - footageEndMs > INACTIVITY_TIMEOUT_MS) {
    // The frames were waiting for a stalled disk, or their file is beyond repair.
    appendEntry('recordingInterrupted', footageEndMs, 'writeFailed');
  }

  if (session.state === 'stopping') {
    // Stop was confirmed, and the journal already has `sessionEnded`.
    saveSession(database, { ...session, state: 'ended', endedAt: session.heartbeatAt });
    return;
  }

  // Footage is usually newer than the heartbeat, which is written once per tick.
  const elapsedMs = Math.max(session.elapsedMs, footageEndMs);
  if (permissionRevoked) appendEntry('sessionEnded', elapsedMs, 'permissionRevoked');
  else appendEntry('sessionCrashed', elapsedMs, null);

  const endedAt = formatSessionTime(session, elapsedMs);
  const extraLiveMs = session.state === 'live' ? elapsedMs - session.elapsedMs : 0;
  saveSession(database, {
    ...session,
    state: permissionRevoked ? 'ended' : 'crashed',
    endedAt,
    heartbeatAt: endedAt,
    elapsedMs,
    liveSeconds: session.liveSeconds + Math.round(extraLiveMs / 1000),
  });
}

/** Falls back to the heartbeat if there is no fragment, or the last one awaits repair. */
function getFootageEndMs(database: Database, session: Session): number {
  const fragment = listSessionFragments(database, session.id).at(-1);
  if (!fragment || fragment.status === 'writing') return session.elapsedMs;
  return (fragment.startElapsedMs ?? 0) + fragment.durationSec * 1000;
}

/** The end of the footage according to the journal. Zero if the recording never started. */
function getJournaledRecordingEndMs(database: Database, session: Session): number {
  const entry = listJournalEntries(database, session.id).findLast(
    ({ kind }) => kind === 'recordingStarted' || kind === 'recordingInterrupted',
  );
  return entry?.kind === 'recordingStarted' ? session.elapsedMs : (entry?.elapsedMs ?? 0);
}

/** The device clock's time at `elapsedMs` into the session, as an ISO string. */
function formatSessionTime(session: Session, elapsedMs: number): string {
  return new Date(Date.parse(session.heartbeatAt) + elapsedMs - session.elapsedMs).toISOString();
}
