import { statfs } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import type {
  CaptureConfig,
  ClockReading,
  Device,
  DeviceEvents,
  DeviceInfo,
  DeviceReadings,
  StorageTarget,
  Volume,
} from '../../modules/webcast';
import { version } from '../../package.json';
import { EventEmitter } from '../../src/event-emitter';
import type { HostClient } from '../host/host-client';
import type { FileCamera } from './file-camera';

const ignoreRequest = async (): Promise<void> => undefined;

/** A computer as the device: mains power, a wired network, and no screen, notifications or apps. */
export class BoothDevice extends EventEmitter<DeviceEvents> implements Device {
  private readonly volumeRoots = new Map<StorageTarget, string>();

  constructor(
    private readonly host: HostClient,
    private readonly camera: FileCamera,
    dataDirectory: string,
  ) {
    super();
    this.volumeRoots.set('internal', dataDirectory);
  }

  /** Mounts an existing directory as the SD card. Null removes the card. */
  async setSdCard(directory: string | null): Promise<void> {
    if (directory === null) this.volumeRoots.delete('sd');
    else this.volumeRoots.set('sd', directory);
    this.emitEvent('volumesChanged', { volumes: await this.readVolumes() });
  }

  readClock(): ClockReading {
    return this.host.readClock();
  }

  async getReadings(): Promise<DeviceReadings> {
    return {
      networkType: 'ethernet',
      signalBars: 4,
      cpuPct: 0,
      memMb: 0,
      batteryPct: 100,
      charging: true,
      pluggedIn: true,
      thermalStatus: 0,
      volumes: await this.readVolumes(),
    };
  }

  async getDeviceInfo(): Promise<DeviceInfo> {
    return {
      manufacturer: os.type(),
      model: `${os.machine()} (video file in place of a camera)`,
      osVersion: os.release(),
      deviceId: os.hostname(),
      appVersion: version,
    };
  }

  async startCapture(config: CaptureConfig): Promise<void> {
    this.camera.startCapture(config);
  }

  async stopCapture(): Promise<void> {
    this.camera.stopCapture();
  }

  getLastExitReason = async (): Promise<'other'> => 'other';
  getDoNotDisturbRestoreFilter = async (): Promise<number> => 0;
  playVideo = async (): Promise<boolean> => false;
  openDirectory = async (): Promise<boolean> => false;
  startForegroundService = ignoreRequest;
  stopForegroundService = ignoreRequest;
  updateCamera = ignoreRequest;
  setScreenPinned = ignoreRequest;
  setKeepScreenOn = ignoreRequest;
  enableDoNotDisturb = ignoreRequest;
  restoreDoNotDisturb = ignoreRequest;

  private readVolumes(): Promise<Volume[]> {
    return Promise.all(
      Array.from(this.volumeRoots, async ([target, root]) => {
        const { bavail, bsize } = await statfs(root);
        const directory = path.join(root, 'Recordings');
        return {
          target,
          publicDirectory: directory,
          appDirectory: directory,
          freeBytes: bavail * bsize,
        };
      }),
    );
  }
}
