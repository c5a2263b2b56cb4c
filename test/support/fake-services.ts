/** In-memory `Services`. Nothing here uses a timer: a test advances time with `emitMetrics`. */
import { openDatabase } from '../../dev/database/open-database';
import type { PermissionName, PermissionStatuses } from '../../src/permissions/types';
import type { Services } from '../../src/services';
import { FakeClock } from './fake-clock';
import { FakeDevice } from './fake-device';
import { FakeEngine } from './fake-engine';

export { INTERNAL_VOLUME, SD_VOLUME } from './fake-device';

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

/** Starts with every permission granted, Wi-Fi, a charger and no SD card. */
export async function createFakeServices(databaseBytes: Uint8Array | null = null) {
  const clock = new FakeClock();
  const secretValues = new Map<string, string>();
  const sharedFiles: { path: string; mimeType: string }[] = [];
  const permissionStatuses: PermissionStatuses = {
    camera: 'granted',
    microphone: 'granted',
    storage: 'granted',
    doNotDisturb: 'granted',
    batteryExemption: 'granted',
    notifications: 'granted',
  };

  const services = {
    engine: new FakeEngine(clock),
    device: new FakeDevice(clock),
    database: await openDatabase(databaseBytes),
    secrets: {
      getSecret: async (key: string) => secretValues.get(key) ?? null,
      setSecret: async (key: string, value: string) => void secretValues.set(key, value),
    },
    permissions: {
      getStatus: async (name: PermissionName) => permissionStatuses[name],
      requestPermission: async (name: PermissionName) => {
        permissionStatuses[name] = 'granted';
      },
    },
    shareFile: async (path: string, mimeType: string) => void sharedFiles.push({ path, mimeType }),
    getLanguageTags: () => ['en-IN'],
    /** 0.5 gives retry delays without jitter. */
    getRandom: (): number => 0.5,
  } satisfies Services;

  return { ...services, clock, secretValues, sharedFiles, permissionStatuses };
}

/** The services of the next process after a kill: stored data remains, listeners do not. */
export function restartProcess(services: FakeServices): FakeServices {
  const device = new FakeDevice(services.clock);
  device.readings = services.device.readings;
  device.interruptionFilter = services.device.interruptionFilter;
  return { ...services, device, engine: new FakeEngine(services.clock, services.engine.files) };
}
