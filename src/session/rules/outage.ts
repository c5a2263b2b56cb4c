import type { LinkFailure } from '../../../modules/webcast';
import { advanceLinkPlan } from '../../link/link-plan';
import type { SessionCommand } from '../commands';
import { FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS, RETRY_JITTER_RATIO } from '../constants';
import type { SessionModel } from '../model';
import { createJournalCommand } from './journal';

/** A failure, with the last sign of progress if the connection was live. */
type TimedFailure = LinkFailure & { lastProgressMonotonicMs: number | null };

/** For a connection that ended with no `error` event from the engine. */
export function createConnectionLoss(message: string): TimedFailure {
  return { cause: 'connectionLost', message, challenged: false, lastProgressMonotonicMs: null };
}

export function handleLinkFailure(
  session: SessionModel,
  failure: TimedFailure,
  random: number,
): SessionCommand[] {
  const { link } = session;
  const { plan, retryAtOnce } = advanceLinkPlan(link.plan, failure);
  link.plan = plan;
  if (retryAtOnce) return [createConnectCommand(session, 0)];

  const commands = recordOutage(session, failure);
  link.refusalCount = failure.cause === 'refused' ? link.refusalCount + 1 : 0;
  if (failure.cause === 'credentialsRejected') {
    session.state = 'recordingOnly';
    return commands;
  }

  const delayMs = getRetryDelayMs(link.backoffCount, random);
  link.backoffCount += 1;
  return [...commands, scheduleRetry(session, delayMs)];
}

/** Begins an outage, or updates the current one with its latest failure. */
export function recordOutage(session: SessionModel, failure: TimedFailure): SessionCommand[] {
  const { link } = session;
  const { cause, message, challenged } = failure;
  const lastFailure = { cause, message, challenged };

  if (link.outage) {
    link.outage = { ...link.outage, lastFailure, nextRetryAtMonotonicMs: null };
    if (cause !== 'credentialsRejected') return [];
    return [createJournalCommand(session, 'streamInterrupted', { cause })];
  }

  let monotonicMs = session.startTime.monotonicMs;
  if (link.liveSinceMonotonicMs !== null) {
    const lastProgressMs = failure.lastProgressMonotonicMs ?? session.eventTime.monotonicMs;
    monotonicMs = Math.max(lastProgressMs, link.liveSinceMonotonicMs);
    endLiveInterval(session, monotonicMs);
    link.reconnectCount += 1;
  }
  link.outage = {
    startedAtMonotonicMs: monotonicMs,
    attemptCount: 0,
    nextRetryAtMonotonicMs: null,
    lastFailure,
  };
  return [createJournalCommand(session, 'streamInterrupted', { monotonicMs, cause })];
}

export function scheduleRetry(session: SessionModel, delayMs: number): SessionCommand {
  const { outage } = session.link;
  if (outage) {
    session.state = 'reconnecting';
    // Rescheduling an attempt that has not begun does not make it a new one.
    if (outage.nextRetryAtMonotonicMs === null) outage.attemptCount += 1;
    outage.nextRetryAtMonotonicMs = delayMs > 0 ? session.eventTime.monotonicMs + delayMs : null;
  }
  return createConnectCommand(session, delayMs);
}

export function createConnectCommand({ link }: SessionModel, delayMs: number): SessionCommand {
  link.attemptId += 1;
  link.connectPending = true;
  return { type: 'connect', attemptId: link.attemptId, delayMs };
}

export function endLiveInterval({ link }: SessionModel, monotonicMs: number): void {
  link.completedLiveMs = getLiveMs(link, monotonicMs);
  link.liveSinceMonotonicMs = null;
}

/** Total live time up to `monotonicMs`. */
export function getLiveMs(link: SessionModel['link'], monotonicMs: number): number {
  return (
    link.completedLiveMs + Math.max(0, monotonicMs - (link.liveSinceMonotonicMs ?? monotonicMs))
  );
}

function getRetryDelayMs(backoffCount: number, random: number): number {
  const baseDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** backoffCount, MAX_RETRY_DELAY_MS);
  return Math.round(baseDelayMs * (1 + RETRY_JITTER_RATIO * (2 * random - 1)));
}
