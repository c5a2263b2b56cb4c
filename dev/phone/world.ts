import type { NetworkType } from '../../modules/webcast';
import type {
  PermissionName,
  PermissionStatus,
  PermissionStatuses,
} from '../../src/permissions/types';
import { createSharedStore } from './shared-store';

/** The values of the dev page's switches. */
export interface World {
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

export const DEFAULT_WORLD: World = {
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

export const useWorld = createSharedStore('world', DEFAULT_WORLD);

/** Calls `listener` whenever one of `fields` changes. */
export function watchWorld(fields: (keyof World)[], listener: (world: World) => void): void {
  useWorld.subscribe((world, previous) => {
    if (fields.some((field) => world[field] !== previous[field])) listener(world);
  });
}

export function setPermissionStatus(name: PermissionName, status: PermissionStatus): void {
  useWorld.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}
