import { isNull } from 'drizzle-orm';

import { sessions } from '../database/schema';
import { appendJournalEntry } from '../journal/journal-repository';
import { hasRequiredPermissions } from '../permissions/permissions-controller';
import { listSessionFragments } from '../recordings/fragment-repository';
import type { Database } from '../services';
import type { SessionDependencies } from './dependencies';
import { restoreDoNotDisturb } from './do-not-disturb';
import { getLatestSession, listSessions, saveSession } from './session-repository';
import type { Session, SessionStatus } from './types';

/** Cleans up after an unclean exit. Never rejects: the next launch repeats a step that failed. */
export async function recoverFromExit(dependencies: SessionDependencies): Promise<void> {
  const results = await Promise.allSettled([
    restoreDoNotDisturb(dependencies.services),
    recoverSessions(dependencies),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') console.warn('A recovery step failed', result.reason);
  }
}

export function getRecoveryStatus(database: Database): SessionStatus['recovery'] {
  const session = getLatestSession(database);
  if (session?.state !== 'crashed') return null;
  const fragments = listSessionFragments(database, session.id);
  return { fragmentCount: fragments.filter(({ status }) => status === 'recovered').length };
}

async function recoverSessions(dependencies: SessionDependencies): Promise<void> {
  const { services, permissions, catalog } = dependencies;
  const { database, device } = services;
  await catalog.repairFragments();
  const openSessions = listSessions(database, isNull(sessions.endedAt));
  if (openSessions.length === 0) return;

  // Android 10 records no exit reason, so a permission that is now missing counts as one.
  const permissionRevoked =
    !hasRequiredPermissions(permissions.store.getState()) ||
    (await device.getLastExitReason().catch(() => 'other')) === 'permissionChange';
  for (const session of openSessions) {
    closeSession(database, extendToLastFrame(database, session), permissionRevoked);
  }
  // Clears the phone's record of a running session, which would offer Resume after a reboot.
  await device.stopForegroundService();
}

/** Footage can be a later sign of life than the heartbeat, which is written once per tick. */
function extendToLastFrame(database: Database, session: Session): Session {
  const fragmentEndsMs = listSessionFragments(database, session.id).map(
    ({ startElapsedMs, durationSec }) => (startElapsedMs ?? 0) + durationSec * 1000,
  );
  const elapsedMs = Math.max(session.elapsedMs, ...fragmentEndsMs);
  const extensionMs = elapsedMs - session.elapsedMs;
  const liveExtensionSec = session.state === 'live' ? Math.round(extensionMs / 1000) : 0;
  return {
    ...session,
    elapsedMs,
    heartbeatAt: new Date(Date.parse(session.heartbeatAt) + extensionMs).toISOString(),
    liveSeconds: session.liveSeconds + liveExtensionSec,
  };
}

function closeSession(database: Database, session: Session, permissionRevoked: boolean): void {
  const endedAt = session.heartbeatAt;
  if (session.state === 'stopping') {
    // Stop was confirmed, and the journal already has `sessionEnded`.
    saveSession(database, { ...session, state: 'ended', endedAt });
    return;
  }
  database.transaction((transaction) => {
    saveSession(transaction, {
      ...session,
      state: permissionRevoked ? 'ended' : 'crashed',
      endedAt,
    });
    appendJournalEntry(transaction, {
      sessionId: session.id,
      kind: permissionRevoked ? 'sessionEnded' : 'sessionCrashed',
      occurredAt: endedAt,
      elapsedMs: session.elapsedMs,
      cause: permissionRevoked ? 'permissionRevoked' : null,
      detail: null,
    });
  });
}
