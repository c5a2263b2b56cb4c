import type { StorageTarget, Volume } from '../../../modules/webcast';
import type { SessionCommand } from '../commands';
import { STARTUP_TIMEOUT_MS } from '../constants';
import type { RecordingDirectories, SessionModel } from '../model';
import { getElapsedMs } from './journal';

export function getVolume(session: SessionModel, target: StorageTarget): Volume | undefined {
  return session.storage.volumes.find((volume) => volume.target === target);
}

/** Probes each volume in use once, and internal storage again for as long as recording fails. */
export function requestProbes(session: SessionModel): SessionCommand[] {
  const { storage, recorder } = session;
  return listTargetsInUse(session).flatMap((target) => {
    const volume = getVolume(session, target);
    const neverProbed = storage.writableDirectories[target] === undefined;
    const failing = storage.target === 'internal' && recorder.failed && recorder.fault !== null;
    if (!volume || storage.probePending[target] || !(neverProbed || failing)) return [];

    storage.probePending[target] = true;
    return [{ type: 'probeVolume', volume: { ...volume } }];
  });
}

/** A volume whose first probe hangs counts as unwritable. */
export function expireProbes(session: SessionModel): void {
  if (getElapsedMs(session) < STARTUP_TIMEOUT_MS) return;
  const { probePending, writableDirectories } = session.storage;
  for (const target of listTargetsInUse(session)) {
    if (probePending[target]) writableDirectories[target] ??= null;
  }
}

/** Where the engine should record now, or null if it should not. */
export function getExpectedDirectories(session: SessionModel): RecordingDirectories | null {
  const { critical, target, writableDirectories } = session.storage;
  if (critical || writableDirectories[target] === undefined) return null;

  // With no writable directory, the engine keeps retrying the public one.
  const internalDirectory =
    writableDirectories.internal ?? getVolume(session, 'internal')?.publicDirectory ?? null;
  const directory = target === 'sd' ? writableDirectories.sd : internalDirectory;
  if (!directory) return null;
  return { directory, fallbackDirectory: target === 'sd' ? internalDirectory : null };
}

function listTargetsInUse({ storage }: SessionModel): StorageTarget[] {
  return storage.target === 'sd' ? ['internal', 'sd'] : ['internal'];
}
