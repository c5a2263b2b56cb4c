import { Immer } from 'immer';

import type { ClockReading } from '../../modules/webcast';
import type { SessionCommand } from './commands';
import type { SessionEvent } from './events';
import type { SessionModel } from './model';
import { applyCaptureRules } from './rules/capture';
import { applyClockRules } from './rules/clock';
import { applyDeviceRules } from './rules/device';
import { applyFragmentRules } from './rules/fragments';
import { applyLifecycleRules, applyStoppingRules } from './rules/lifecycle';
import { applyLinkRules } from './rules/link';
import { applyRecorderRules } from './rules/recorder';
import { applyRecordingJournalRules } from './rules/recording-journal';
import { applyStorageRules } from './rules/storage';
import { applyTrackRules } from './rules/tracks';

/** Mutates `session`, an Immer draft. The commands must hold no reference into the draft. */
type Rules = (session: SessionModel, event: SessionEvent) => SessionCommand[];

const RUNNING_RULES: Rules[] = [
  applyClockRules,
  applyLifecycleRules,
  applyLinkRules,
  applyTrackRules,
  applyStorageRules,
  applyRecorderRules,
  applyRecordingJournalRules,
  applyFragmentRules,
  applyCaptureRules,
  applyDeviceRules,
];

// Freezing would reach objects in events, which belong to their emitters.
const { produce } = new Immer({ autoFreeze: false });

export function isRunning({ state }: Pick<SessionModel, 'state'>): boolean {
  return ['starting', 'live', 'reconnecting', 'recordingOnly'].includes(state);
}

/** The session's transition function. It is pure: time and randomness come with the event. */
export function reduceSession(
  previous: SessionModel,
  event: SessionEvent,
  eventTime: ClockReading,
): { session: SessionModel; commands: SessionCommand[] } {
  const commands: SessionCommand[] = [];
  if (previous.state === 'ended') return { session: previous, commands };

  const session = produce(previous, (draft) => {
    draft.eventTime = eventTime;
    if (draft.state === 'stopping') {
      commands.push(...applyStoppingRules(draft, event));
      return;
    }
    if (eventTime.monotonicMs >= draft.heartbeatTime.monotonicMs) draft.heartbeatTime = eventTime;
    for (const applyRules of RUNNING_RULES) {
      if (isRunning(draft)) commands.push(...applyRules(draft, event));
    }
  });

  const journalChanged = commands.some((command) => command.type === 'appendJournalEntry');
  if (event.type === 'tick' || journalChanged || session.state !== previous.state) {
    commands.push({ type: 'saveSession' });
  }
  return { session, commands };
}
