import type {
  CameraSettings,
  CaptureConfig,
  Device,
  DeviceEvents,
  DeviceReadings,
  ExitReason,
  NetworkType,
  NotificationText,
  Volume,
} from '../../modules/webcast';
import { EventEmitter } from '../../src/event-emitter';
import type { FakeClock } from './fake-clock';

export const INTERNAL_VOLUME: Volume = {
  target: 'internal',
  publicDirectory: '/internal/Documents/Election Webcast/Recordings',
  appDirectory: '/internal/Android/media/app/Recordings',
  freeBytes: 50e9,
};

export const SD_VOLUME: Volume = {
  target: 'sd',
  publicDirectory: '/sd/Documents/Election Webcast/Recordings',
  appDirectory: '/sd/Android/media/app/Recordings',
  freeBytes: 100e9,
};

export const INTERRUPTION_FILTERS = { all: 1, priority: 2, alarms: 4 };

/** Holds what the app asked of the phone in public fields. */
export class FakeDevice extends EventEmitter<DeviceEvents> implements Device {
  readings: DeviceReadings = {
    networkType: 'wifi',
    signalBars: 4,
    cpuPct: 20,
    memMb: 200,
    batteryPct: 90,
    charging: true,
    pluggedIn: true,
    thermalStatus: 0,
    volumes: [INTERNAL_VOLUME],
  };
  lastExitReason: ExitReason = 'other';
  /** Null unless the foreground service runs. */
  notification: NotificationText | null = null;
  /** Null unless capture runs. */
  captureConfig: CaptureConfig | null = null;
  screenPinned = false;
  keepScreenOn = false;
  interruptionFilter = INTERRUPTION_FILTERS.all;
  playedPaths: string[] = [];
  openedDirectories: string[] = [];

  updateReadings(changes: Partial<DeviceReadings>) {
    this.readings = { ...this.readings, ...changes };
  }

  changeNetwork(networkType: NetworkType) {
    this.updateReadings({ networkType });
    this.emitEvent('networkChanged', { networkType });
  }

  changeVolumes(volumes: Volume[]) {
    this.updateReadings({ volumes });
    this.emitEvent('volumesChanged', { volumes });
  }

  readClock = () => this.clock.readClock();
  getReadings = async () => this.readings;
  getLastExitReason = async () => this.lastExitReason;
  getDeviceInfo = async () => ({
    manufacturer: 'Example',
    model: 'Phone 1',
    osVersion: '14',
    deviceId: '0123456789abcdef',
    appVersion: '1.0.0',
  });

  startForegroundService = async (text: NotificationText) => void (this.notification = text);
  stopForegroundService = async () => void (this.notification = null);

  startCapture = async (config: CaptureConfig) => void (this.captureConfig = config);
  stopCapture = async () => void (this.captureConfig = null);
  updateCamera = async (cameraSettings: CameraSettings) => {
    this.captureConfig &&= { ...this.captureConfig, cameraSettings };
  };

  setScreenPinned = async (pinned: boolean) => void (this.screenPinned = pinned);
  setKeepScreenOn = async (enabled: boolean) => void (this.keepScreenOn = enabled);

  getDoNotDisturbRestoreFilter = async () => this.interruptionFilter;
  enableDoNotDisturb = async () => void (this.interruptionFilter = INTERRUPTION_FILTERS.alarms);
  restoreDoNotDisturb = async (filter: number) => void (this.interruptionFilter = filter);

  playVideo = async (path: string) => {
    this.playedPaths.push(path);
    return true;
  };
  openDirectory = async (path: string) => {
    this.openedDirectories.push(path);
    return true;
  };

  constructor(private readonly clock: FakeClock) {
    super();
  }
}
