import { hasRequiredPermissions } from '../../permissions/permissions-controller';
import type { SessionCommand } from '../commands';
import { STOP_TIMEOUT_MS } from '../constants';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';
import type { EndReason } from '../types';
import { applyFragmentRules } from './fragments';
import { createJournalCommand } from './journal';
import { endLiveInterval } from './outage';
import {
  applyRecordingJournalRules,
  appendLostTailEntry,
  updateRecordingJournal,
} from './recording-journal';

export function applyLifecycleRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  switch (event.type) {
    case 'startRequested':
      return [
        createJournalCommand(session, 'sessionStarted'),
        { type: 'setForegroundService', enabled: true },
        { type: 'startEngine' },
      ];
    case 'stopRequested':
      return beginStop(session, 'operator');
    case 'permissionsChanged':
      if (hasRequiredPermissions(event.permissions)) return [];
      return beginStop(session, 'permissionRevoked');
    case 'commandSettled':
      // Without the engine there are no ticks, so nothing could retry.
      if (event.command.type !== 'startEngine' || !event.failed) return [];
      return beginStop(session, 'startFailed');
    default:
      return [];
  }
}

/** The engine session outlives the last fragment, so that ticks can time out a stalled disk. */
export function applyStoppingRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  if (event.type === 'fragmentOpened' || event.type === 'fragmentClosed') {
    return [...applyRecordingJournalRules(session, event), ...applyFragmentRules(session, event)];
  }
  const finished = event.type === 'commandSettled' && event.command.type === 'finishCapture';
  const stoppingMs = session.eventTime.monotonicMs - session.heartbeatTime.monotonicMs;
  if (!finished && stoppingMs < STOP_TIMEOUT_MS) return [];

  session.state = 'ended';
  return [
    ...appendLostTailEntry(session),
    { type: 'stopEngine' },
    { type: 'setForegroundService', enabled: false },
  ];
}

function beginStop(session: SessionModel, endReason: EndReason): SessionCommand[] {
  const { monotonicMs } = session.heartbeatTime;
  endLiveInterval(session, monotonicMs);
  session.state = 'stopping';
  session.endReason = endReason;
  return [
    ...updateRecordingJournal(session),
    createJournalCommand(session, 'sessionEnded', { monotonicMs, cause: endReason }),
    { type: 'disconnect' },
    { type: 'finishCapture' },
    { type: 'setScreenPinned', enabled: false },
    { type: 'setKeepScreenOn', enabled: false },
    { type: 'setDoNotDisturb', enabled: false },
  ];
}
