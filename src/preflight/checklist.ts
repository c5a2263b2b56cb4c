import type { DeviceReadings, StorageTarget } from '../../modules/webcast';
import type { PermissionStatuses } from '../permissions/types';
import { AUDIO_BITRATE_KBPS, BYTES_PER_GB } from '../session/constants';
import type { Settings, TargetBitrateKbps } from '../setup/types';

export interface ChecklistInput {
  readings: DeviceReadings;
  permissions: PermissionStatuses;
  settings: Settings;
  targetBitrateKbps: TargetBitrateKbps;
}

/** An item that is not `ok` is a warning. No item blocks Start. */
export type ChecklistItem = { ok: boolean } & (
  | { name: 'network'; status: 'connected' | 'weak' | 'offline' | 'notNeeded' }
  | { name: 'storage'; status: 'enough' | 'low' | 'sdCardMissing'; recordingHours: number }
  | { name: 'battery'; status: 'charging' | 'pluggedIn' | 'unplugged' }
  | { name: 'doNotDisturb' | 'batteryExemption'; status: 'granted' | 'missing' }
);

/** From the mock poll at 05:30 to the sealing of the machines after an ordinary close of poll. */
const POLL_DAY_HOURS = 14;
/** Allows for the MP4 index and for an encoder that overshoots its target. */
const OVERHEAD_FACTOR = 1.05;
const WEAK_SIGNAL_BARS = 1;
/** Battery protection pauses charging from about this level. Below it, a pause is a fault. */
const CHARGE_LIMIT_PCT = 75;

export function buildChecklist(input: ChecklistInput): ChecklistItem[] {
  return [
    checkNetwork(input),
    checkStorage(input),
    checkBattery(input),
    checkPermission(input, 'doNotDisturb'),
    checkPermission(input, 'batteryExemption'),
  ];
}

function checkNetwork({ readings, settings }: ChecklistInput): ChecklistItem {
  if (!settings.streamingEnabled) return { name: 'network', status: 'notNeeded', ok: true };
  if (readings.networkType === 'none') return { name: 'network', status: 'offline', ok: false };
  const weak = readings.networkType !== 'ethernet' && readings.signalBars <= WEAK_SIGNAL_BARS;
  return { name: 'network', status: weak ? 'weak' : 'connected', ok: !weak };
}

function checkStorage(input: ChecklistInput): ChecklistItem {
  const recordingHours = estimateRecordingHours(input);
  const sdCardMounted = input.readings.volumes.some((volume) => volume.target === 'sd');
  if (input.settings.storageTarget === 'sd' && !sdCardMounted) {
    return { name: 'storage', status: 'sdCardMissing', ok: false, recordingHours };
  }
  const ok = recordingHours >= POLL_DAY_HOURS;
  return { name: 'storage', status: ok ? 'enough' : 'low', ok, recordingHours };
}

/** Rounds down to a tenth of an hour. */
function estimateRecordingHours({ readings, settings, targetBitrateKbps }: ChecklistInput): number {
  // Recording moves from a full SD card to internal storage, but never the other way.
  const targets: StorageTarget[] = [settings.storageTarget, 'internal'];
  const reservedBytes = settings.criticalStorageGb * BYTES_PER_GB;
  const usableBytes = readings.volumes
    .filter((volume) => targets.includes(volume.target))
    .reduce((total, volume) => total + Math.max(0, volume.freeBytes - reservedBytes), 0);
  const bytesPerSecond = ((targetBitrateKbps + AUDIO_BITRATE_KBPS) * OVERHEAD_FACTOR * 1000) / 8;
  return Math.floor((usableBytes / bytesPerSecond / 3600) * 10) / 10;
}

/** No battery lasts a poll day, so an unplugged phone is a warning at any charge. */
function checkBattery({ readings }: ChecklistInput): ChecklistItem {
  if (readings.charging) return { name: 'battery', status: 'charging', ok: true };
  if (!readings.pluggedIn) return { name: 'battery', status: 'unplugged', ok: false };
  return { name: 'battery', status: 'pluggedIn', ok: readings.batteryPct >= CHARGE_LIMIT_PCT };
}

function checkPermission(
  { permissions }: ChecklistInput,
  name: 'doNotDisturb' | 'batteryExemption',
): ChecklistItem {
  const ok = permissions[name] === 'granted';
  return { name, status: ok ? 'granted' : 'missing', ok };
}
