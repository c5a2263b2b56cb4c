import type { StorageTarget, Volume } from '../../../modules/webcast';
import type { StorageSwitchCause } from '../../journal/types';
import type { SessionCommand } from '../commands';
import { BYTES_PER_GB, LOW_STORAGE_NOTICE_INTERVAL_MS, STORAGE_RESUME_FACTOR } from '../constants';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';
import { expireProbes, getVolume, requestProbes } from './directories';
import { createJournalCommand } from './journal';

/** Decides which volume takes the recording, and whether it has room. */
export function applyStorageRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  const { storage } = session;
  switch (event.type) {
    case 'tick':
      expireProbes(session);
      // A stalled card can block the readings too, so recording cannot depend on new ones.
      if (storage.volumes.length === 0) return [];
      return [...evaluateStorage(session), ...requestProbes(session)];
    case 'readingsReceived':
      storage.volumes = event.readings.volumes;
      return [...evaluateStorage(session), ...requestProbes(session)];
    case 'volumesChanged':
      storage.volumes = event.volumes;
      return evaluateStorage(session);
    case 'volumeProbed':
      storage.probePending[event.target] = false;
      storage.writableDirectories[event.target] = event.writableDirectory;
      return evaluateStorage(session);
    case 'storageFailed':
      if (event.error.directory === storage.writableDirectories.sd) storage.sdCardFailed = true;
      // A write error is often the first sign of a removed card or a full volume.
      return [{ type: 'readDevice' }];
    default:
      return [];
  }
}

function evaluateStorage(session: SessionModel): SessionCommand[] {
  const switchCause = getSwitchCause(session);
  const commands = switchCause ? switchToInternalStorage(session, switchCause) : [];
  const volume = getVolume(session, session.storage.target);
  if (!volume) return commands;
  return [...commands, ...updateCriticalState(session), ...checkLowStorage(session, volume)];
}

function getSwitchCause(session: SessionModel): StorageSwitchCause | null {
  const { storage } = session;
  if (storage.target !== 'sd') return null;
  if (!getVolume(session, 'sd')) return 'sdCardRemoved';
  if (!hasFreeSpace(session, 'sd') && hasFreeSpace(session, 'internal')) return 'sdCardFull';
  return storage.sdCardFailed || storage.writableDirectories.sd === null ? 'sdCardFailed' : null;
}

function switchToInternalStorage(
  session: SessionModel,
  cause: StorageSwitchCause,
): SessionCommand[] {
  session.storage.target = 'internal';
  const commands: SessionCommand[] = [
    createJournalCommand(session, 'storageSwitched', { cause, detail: 'internal' }),
    { type: 'showNotice', notice: { kind: cause } },
  ];
  const directory = session.storage.writableDirectories.sd;
  if (cause !== 'sdCardRemoved' || !directory) return commands;

  session.recorder.fault = 'sdCardRemoved';
  // Android kills a process that keeps a file open on a card that is being unmounted.
  return [{ type: 'releaseDirectory', directory }, ...commands];
}

function hasFreeSpace(session: SessionModel, target: StorageTarget): boolean {
  const freeBytes = getVolume(session, target)?.freeBytes ?? 0;
  const criticalBytes = session.config.settings.criticalStorageGb * BYTES_PER_GB;
  return session.storage.critical
    ? freeBytes > criticalBytes * STORAGE_RESUME_FACTOR
    : freeBytes >= criticalBytes;
}

function updateCriticalState(session: SessionModel): SessionCommand[] {
  const { storage } = session;
  const wasCritical = storage.critical;
  storage.critical = !hasFreeSpace(session, storage.target);
  if (storage.critical) session.recorder.fault = 'storageCritical';
  if (storage.critical || !wasCritical) return [];
  return [{ type: 'showNotice', notice: { kind: 'recordingResumed' } }];
}

function checkLowStorage(session: SessionModel, { freeBytes }: Volume): SessionCommand[] {
  const { storage, eventTime, config } = session;
  const low = !storage.critical && freeBytes < config.settings.lowStorageWarnGb * BYTES_PER_GB;
  if (!low || eventTime.monotonicMs < storage.nextLowNoticeAtMonotonicMs) return [];

  storage.nextLowNoticeAtMonotonicMs = eventTime.monotonicMs + LOW_STORAGE_NOTICE_INTERVAL_MS;
  return [{ type: 'showNotice', notice: { kind: 'storageLow', freeBytes } }];
}
