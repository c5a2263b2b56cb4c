import type { StorageTarget, Volume } from '../../modules/webcast';
import { BYTES_PER_GB } from '../../src/session/constants';
import type { HostClient } from '../host/host-client';
import { useSwitches } from './switches';

export function listVolumes(storageDirectory: string): Volume[] {
  const { internalFreeGb, sdCardInserted, sdCardFreeGb } = useSwitches.getState();
  const createVolume = (target: StorageTarget, freeGb: number): Volume => ({
    target,
    publicDirectory: `${storageDirectory}/${target}/Documents/Election Webcast/Recordings`,
    appDirectory: `${storageDirectory}/${target}/Android/media/Recordings`,
    freeBytes: freeGb * BYTES_PER_GB,
  });

  const internal = createVolume('internal', internalFreeGb);
  return sdCardInserted ? [internal, createVolume('sd', sdCardFreeGb)] : [internal];
}

/** Makes the engine's writes fail on a volume that is removed or has no free space. */
export function applyDiskFaults(host: HostClient, storageDirectory: string): void {
  const volumes = listVolumes(storageDirectory);
  for (const target of ['internal', 'sd']) {
    const directory = `${storageDirectory}/${target}`;
    const volume = volumes.find((candidate) => candidate.target === target);
    if (volume === undefined) host.setDiskFault(directory, 'removed');
    else host.setDiskFault(directory, volume.freeBytes === 0 ? 'full' : null);
  }
}
