import type { JournalKind } from '../../journal/types';
import type { SessionCommand } from '../commands';
import type { SessionModel } from '../model';

interface EntryOptions {
  /** When it happened, if that was before the current event. */
  monotonicMs?: number;
  cause?: string;
  detail?: string;
}

/** Monotonic time since the session's start. */
export function getElapsedMs(
  session: SessionModel,
  monotonicMs = session.eventTime.monotonicMs,
): number {
  return Math.max(0, Math.round(monotonicMs - session.startTime.monotonicMs));
}

export function createJournalCommand(
  session: SessionModel,
  kind: JournalKind,
  { monotonicMs = session.eventTime.monotonicMs, cause, detail }: EntryOptions = {},
): SessionCommand {
  const ageMs = session.eventTime.monotonicMs - monotonicMs;
  return {
    type: 'appendJournalEntry',
    entry: {
      sessionId: session.config.sessionId,
      kind,
      occurredAt: new Date(session.eventTime.wallTimeMs - ageMs).toISOString(),
      elapsedMs: getElapsedMs(session, monotonicMs),
      cause: cause ?? null,
      detail: detail ?? null,
    },
  };
}
