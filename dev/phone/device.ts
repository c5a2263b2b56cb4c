import type { Device, DeviceEvents, DeviceReadings } from '../../modules/webcast';
import { EventEmitter } from '../../src/event-emitter';
import type { HostClient } from '../host/host-client';
import type { Capture } from './capture/capture';
import { connectNetwork, getNetworkType } from './network';
import type { SystemApps } from './system-apps';
import { INITIAL_PROCESS_STATE, INTERRUPTION_FILTERS, useSystemState } from './system-state';
import { applyDiskFaults, listVolumes } from './volumes';
import { useSwitches, watchSwitches } from './switches';

/** A browser cannot read a process's load, so these two readings are typical values for a phone. */
const NOMINAL_LOAD = { cpuPct: 18, memMb: 210 };

interface DeviceParts {
  host: HostClient;
  capture: Capture;
  systemApps: SystemApps;
  storageDirectory: string;
}

export const deviceEvents = new EventEmitter<DeviceEvents>();

export async function createDevice(parts: DeviceParts): Promise<Device> {
  const { host, capture, systemApps, storageDirectory } = parts;
  const { setState, getState } = useSystemState;
  const lastExitReason = getState().exitReason;
  setState({ ...INITIAL_PROCESS_STATE, exitReason: 'other' });

  applyDiskFaults(host, storageDirectory);
  watchSwitches(['internalFreeGb', 'sdCardFreeGb', 'sdCardInserted'], () => {
    applyDiskFaults(host, storageDirectory);
  });
  watchSwitches(['sdCardInserted'], () => {
    deviceEvents.emitEvent('volumesChanged', { volumes: listVolumes(storageDirectory) });
  });
  await connectNetwork(() => {
    deviceEvents.emitEvent('networkChanged', { networkType: getNetworkType() });
  });

  return {
    addListener: (name, listener) => deviceEvents.addListener(name, listener),
    readClock: () => host.readClock(),
    getReadings: async () => getReadings(storageDirectory),
    getDeviceInfo: async () => ({
      manufacturer: 'Desktop',
      model: 'stand-in phone',
      osVersion: 'none',
      deviceId: 'dev-page',
      appVersion: 'development',
    }),
    getLastExitReason: async () => lastExitReason,

    startForegroundService: async ({ title }) => setState({ notificationTitle: title }),
    stopForegroundService: async () => setState({ notificationTitle: null }),

    async startCapture(config) {
      capture.startCapture(config);
      deviceEvents.emitEvent('captureChanged', capture.getStatus());
    },
    async updateCamera(settings) {
      capture.updateCamera(settings);
      deviceEvents.emitEvent('captureChanged', capture.getStatus());
    },
    stopCapture: () => capture.stopCapture(),

    async setScreenPinned(pinned) {
      setState({ screenPinned: pinned && !useSwitches.getState().pinningDeclined });
    },
    setKeepScreenOn: async (keepScreenOn) => setState({ keepScreenOn }),

    getDoNotDisturbRestoreFilter: async () => getState().interruptionFilter,
    enableDoNotDisturb: async () => setState({ interruptionFilter: INTERRUPTION_FILTERS.alarms }),
    restoreDoNotDisturb: async (interruptionFilter) => setState({ interruptionFilter }),

    playVideo: systemApps.playVideo,
    openDirectory: systemApps.openDirectory,
  };
}

function getReadings(storageDirectory: string): DeviceReadings {
  const { networkConnected, signalBars, batteryPct, pluggedIn, thermalStatus } =
    useSwitches.getState();
  return {
    ...NOMINAL_LOAD,
    networkType: getNetworkType(),
    signalBars: networkConnected ? signalBars : 0,
    batteryPct,
    charging: pluggedIn,
    pluggedIn,
    thermalStatus,
    volumes: listVolumes(storageDirectory),
  };
}
