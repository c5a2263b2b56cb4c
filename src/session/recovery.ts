import { isNull } from 'drizzle-orm';

import { sessions } from '../database/schema';
import { hasRequiredPermissions } from '../permissions/permissions-controller';
import { listSessionFragments } from '../recordings/fragment-repository';
import type { Database } from '../services';
import { waitAtMost } from '../wait-at-most';
import { closeInterruptedSession } from './close-interrupted-session';
import { LAUNCH_STEP_TIMEOUT_MS } from './constants';
import type { SessionDependencies } from './dependencies';
import { restoreDoNotDisturb } from './do-not-disturb';
import { getLatestSession, listSessions } from './session-repository';
import type { Session, SessionStatus } from './types';

/** Cleans up after an unclean exit. Never rejects: the next launch repeats a step that failed. */
export function recoverFromExit(dependencies: SessionDependencies): Promise<void> {
  return settleSteps([restoreDoNotDisturb(dependencies.services), recoverSessions(dependencies)]);
}

export function getRecoveryStatus(database: Database): SessionStatus['recovery'] {
  const session = getLatestSession(database);
  if (session?.state !== 'crashed') return null;
  const fragments = listSessionFragments(database, session.id);
  return { fragmentCount: fragments.filter(({ status }) => status === 'recovered').length };
}

async function recoverSessions(dependencies: SessionDependencies): Promise<void> {
  const { database } = dependencies.services;
  const interruptedSessions = listSessions(database, isNull(sessions.endedAt));
  if (interruptedSessions.length === 0) return;

  await waitAtMost(stopAndRepair(dependencies), LAUNCH_STEP_TIMEOUT_MS);
  for (const session of interruptedSessions) {
    const permissionRevoked = await wasPermissionRevoked(dependencies, session);
    database.transaction((transaction) =>
      closeInterruptedSession(transaction, session, permissionRevoked),
    );
  }
}

async function wasPermissionRevoked(
  { services, permissions }: SessionDependencies,
  { heartbeatAt }: Session,
): Promise<boolean> {
  const exitReason = await services.device
    .getLastExitReason(Date.parse(heartbeatAt))
    .catch(() => 'unsupported');
  if (exitReason !== 'unsupported') return exitReason === 'permissionChange';
  // Only an estimate: a permission granted with "Only this time" is also missing after a crash.
  return !hasRequiredPermissions(permissions.store.getState());
}

async function stopAndRepair({ services, catalog }: SessionDependencies): Promise<void> {
  const { device, engine } = services;
  // Pinning outlives the process. The rest outlives a restart of only the JavaScript runtime.
  await settleSteps([
    device.setScreenPinned(false),
    device.setKeepScreenOn(false),
    device.stopCapture(),
    engine.executeCommand('stopSession', {}),
    device.stopForegroundService(),
  ]);
  await catalog.repairFragments();
}

async function settleSteps(steps: Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(steps)) {
    if (result.status === 'rejected') console.warn('A recovery step failed', result.reason);
  }
}
