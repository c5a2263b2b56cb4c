/**
 * The journal records gaps in the footage, which differ from the REC badge: a stalled disk loses
 * nothing while the engine's queue holds the frames, and neither may a move to the fallback.
 */
import type { ClosedFragment } from '../../../modules/webcast';
import type { RecordingInterruptionCause } from '../../journal/types';
import type { SessionCommand } from '../commands';
import { MIN_RECORDING_GAP_MS } from '../constants';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';
import { createJournalCommand } from './journal';
import { estimateLastActivityMs } from './tracks';

export function applyRecordingJournalRules(
  session: SessionModel,
  event: SessionEvent,
): SessionCommand[] {
  switch (event.type) {
    case 'fragmentOpened':
      return beginFragment(session, event.fragment.path, event.fragment.startMonotonicMs);
    case 'fragmentClosed':
      endFragment(session, event.fragment);
      return [];
    case 'storageFailed':
      if (event.error.cause !== 'overflow') return [];
      return appendInterruptionEntry(session, session.eventTime.monotonicMs, 'overflow');
    case 'statusChanged':
      return appendStartEntry(session);
    case 'tick':
      return updateRecordingJournal(session);
    default:
      return [];
  }
}

/** Interruptions wait for a tick, by which time a gapless fallback has opened its fragment. */
export function updateRecordingJournal(session: SessionModel): SessionCommand[] {
  const { active, fault, fragment } = session.recorder;
  if (active) return appendStartEntry(session);
  if (!fragment) {
    return fault ? appendInterruptionEntry(session, session.startTime.monotonicMs, fault) : [];
  }
  if (fragment.endMonotonicMs !== null) {
    return appendInterruptionEntry(session, fragment.endMonotonicMs, fault ?? 'captureLost');
  }
  const { video, audio } = session.capture;
  if (video.state === 'active' || audio.state === 'active') return [];
  return appendInterruptionEntry(session, estimateLastActivityMs(session), 'captureLost');
}

/** At Stop, the engine discards the frames that it has been unable to write. */
export function appendLostTailEntry(session: SessionModel): SessionCommand[] {
  const { fault, fragment } = session.recorder;
  const endMs = fragment?.endMonotonicMs ?? Infinity;
  const tailLost = session.heartbeatTime.monotonicMs - endMs >= MIN_RECORDING_GAP_MS;
  return fault && tailLost ? appendInterruptionEntry(session, endMs, fault) : [];
}

function beginFragment(
  session: SessionModel,
  path: string,
  startMonotonicMs: number,
): SessionCommand[] {
  const { recorder } = session;
  // After a stall, queued fragments open in any order.
  if (recorder.fragment && startMonotonicMs < recorder.fragment.startMonotonicMs) return [];

  const previousEndMs = recorder.fragment?.endMonotonicMs ?? startMonotonicMs;
  recorder.fragment = { path, startMonotonicMs, endMonotonicMs: null };
  const commands =
    startMonotonicMs - previousEndMs >= MIN_RECORDING_GAP_MS
      ? appendInterruptionEntry(session, previousEndMs, recorder.fault ?? 'captureLost')
      : [];
  return [...commands, ...appendStartEntry(session)];
}

function endFragment({ recorder }: SessionModel, { path, durationMs }: ClosedFragment): void {
  const { fragment } = recorder;
  if (fragment?.path === path) fragment.endMonotonicMs = fragment.startMonotonicMs + durationMs;
}

function appendStartEntry(session: SessionModel): SessionCommand[] {
  const { recorder } = session;
  const { active, fragment, journaled } = recorder;
  if (journaled?.recording || !active || fragment?.endMonotonicMs !== null) return [];

  const resumedInSameFragment = fragment.startMonotonicMs < (journaled?.monotonicMs ?? -Infinity);
  const monotonicMs = resumedInSameFragment
    ? session.eventTime.monotonicMs
    : fragment.startMonotonicMs;
  recorder.journaled = { recording: true, monotonicMs };
  return [createJournalCommand(session, 'recordingStarted', { monotonicMs })];
}

function appendInterruptionEntry(
  session: SessionModel,
  lastFrameMonotonicMs: number,
  cause: RecordingInterruptionCause,
): SessionCommand[] {
  const { recorder } = session;
  const { journaled } = recorder;
  let monotonicMs = lastFrameMonotonicMs;
  if (journaled?.recording) {
    monotonicMs = Math.max(monotonicMs, journaled.monotonicMs);
  } else if (journaled && journaled.monotonicMs - monotonicMs < MIN_RECORDING_GAP_MS) {
    // A second entry is needed only if the interruption turns out to have begun earlier.
    return [];
  }
  recorder.journaled = { recording: false, monotonicMs };
  return [createJournalCommand(session, 'recordingInterrupted', { monotonicMs, cause })];
}
