import type { EngineMetrics, EngineStatus } from '../../../modules/webcast';
import { confirmLinkPlan, type LinkPlan } from '../../link/link-plan';
import type { SessionCommand } from '../commands';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';
import { createJournalCommand } from './journal';
import {
  createConnectCommand,
  createConnectionLoss,
  handleLinkFailure,
  recordOutage,
  scheduleRetry,
} from './outage';

export function applyLinkRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  if (!session.config.settings.streamingEnabled) return [];

  switch (event.type) {
    case 'startRequested':
      return [createConnectCommand(session, 0)];
    case 'statusChanged':
      return applyLinkStatus(session, event.status);
    case 'tick':
      recordUpload(session, event.status);
      return [
        ...applyLinkStatus(session, event.status),
        ...reconcileLink(session, event.status, event.random),
      ];
    case 'linkFailed':
      if (!isCurrentAttempt(session, event.error.attemptId)) return [];
      return handleLinkFailure(session, event.error, event.random);
    case 'networkChanged':
      return session.state === 'reconnecting' ? [retryImmediately(session)] : [];
    case 'retryRequested':
      return retryOnRequest(session, event.plan, event.credentialsChanged);
    case 'commandSettled':
      if (event.command.type === 'connect' && event.command.attemptId === session.link.attemptId) {
        session.link.connectPending = false;
      }
      return [];
    default:
      return [];
  }
}

/** After an explicit refusal, no attempt is current. */
function isCurrentAttempt(session: SessionModel, attemptId: number | null): boolean {
  return session.state !== 'recordingOnly' && attemptId === session.link.attemptId;
}

function applyLinkStatus(session: SessionModel, status: EngineStatus): SessionCommand[] {
  if (!isCurrentAttempt(session, status.attemptId)) return [];
  const { outage } = session.link;
  if (outage && status.linkState === 'connecting') outage.nextRetryAtMonotonicMs = null;
  return status.linkState === 'live' && session.state !== 'live'
    ? enterLiveState(session, status)
    : [];
}

function enterLiveState(session: SessionModel, status: EngineStatus): SessionCommand[] {
  const { link } = session;
  const monotonicMs = status.publishingSinceMonotonicMs ?? session.eventTime.monotonicMs;
  session.state = 'live';
  link.plan = confirmLinkPlan(link.plan, status.challenged);
  link.liveSinceMonotonicMs = monotonicMs;
  link.outage = null;
  link.backoffCount = 0;
  link.refusalCount = 0;
  link.congested = false;
  return [
    createJournalCommand(session, 'streamStarted', { monotonicMs }),
    { type: 'saveLoginForm', loginForm: link.plan.loginForm },
  ];
}

function recordUpload({ link }: SessionModel, { uploadKbps, congested }: EngineMetrics): void {
  link.uploadKbps = uploadKbps;
  link.congested = congested || uploadKbps === 0;
}

/** Corrects the engine's link after a lost event or a failed command. */
function reconcileLink(
  session: SessionModel,
  { linkState, attemptId }: EngineStatus,
  random: number,
): SessionCommand[] {
  if (session.link.connectPending) return [];
  if (session.state === 'recordingOnly')
    return linkState === 'idle' ? [] : [{ type: 'disconnect' }];

  const stateMatches = session.state === 'live' ? linkState === 'live' : linkState !== 'idle';
  if (stateMatches && attemptId === session.link.attemptId) return [];
  const message = `Expected attempt ${session.link.attemptId}; the engine has attempt ${attemptId}, ${linkState}`;
  return handleLinkFailure(session, createConnectionLoss(message), random);
}

function retryOnRequest(
  session: SessionModel,
  plan: LinkPlan,
  credentialsChanged: boolean,
): SessionCommand[] {
  const commands: SessionCommand[] = [];
  if (session.state === 'live') {
    if (!credentialsChanged) return [];
    commands.push(...recordOutage(session, createConnectionLoss('The credentials were changed')));
  }
  session.link.plan = plan;
  session.link.refusalCount = 0;
  return [...commands, retryImmediately(session)];
}

/** Restarts the backoff too: a new network often fails its first attempt, before DNS is ready. */
function retryImmediately(session: SessionModel): SessionCommand {
  session.link.backoffCount = 0;
  return scheduleRetry(session, 0);
}
