import type { NetworkType } from '../../modules/webcast';
import type {
  PermissionName,
  PermissionStatus,
  PermissionStatuses,
} from '../../src/permissions/types';
import { createSharedStore } from './shared-store';

/** The values of the dev page's switches. */
export interface Switches {
  networkConnected: boolean;
  networkType: Exclude<NetworkType, 'none'>;
  signalBars: number;
  uploadKbps: number | null;
  serverPaused: boolean;
  keyRejected: boolean;
  loginRequired: boolean;
  internalFreeGb: number;
  sdCardInserted: boolean;
  sdCardFreeGb: number;
  batteryPct: number;
  pluggedIn: boolean;
  thermalStatus: number;
  webcamEnabled: boolean;
  cameraLost: boolean;
  microphoneLost: boolean;
  encoderShared: boolean;
  pinningDeclined: boolean;
  languageTag: string;
  permissions: PermissionStatuses;
}

export function createPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return {
    camera: status,
    microphone: status,
    storage: status,
    doNotDisturb: status,
    batteryExemption: status,
    notifications: status,
  };
}

export const DEFAULT_SWITCHES: Switches = {
  networkConnected: true,
  networkType: 'wifi',
  signalBars: 4,
  uploadKbps: null,
  serverPaused: false,
  keyRejected: false,
  loginRequired: false,
  internalFreeGb: 64,
  sdCardInserted: true,
  sdCardFreeGb: 64,
  batteryPct: 85,
  pluggedIn: true,
  thermalStatus: 0,
  webcamEnabled: true,
  cameraLost: false,
  microphoneLost: false,
  encoderShared: false,
  pinningDeclined: false,
  languageTag: 'en-IN',
  permissions: createPermissionStatuses('denied'),
};

export const useSwitches = createSharedStore('switches', DEFAULT_SWITCHES);

/** Calls `listener` whenever one of `fields` changes. */
export function watchSwitches(
  fields: (keyof Switches)[],
  listener: (switches: Switches) => void,
): void {
  useSwitches.subscribe((switches, previous) => {
    if (fields.some((field) => switches[field] !== previous[field])) listener(switches);
  });
}

export function setPermissionStatus(name: PermissionName, status: PermissionStatus): void {
  useSwitches.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}
