import { once } from 'node:events';

import { eq } from 'drizzle-orm';

import { type Application, createApplication } from '../../src/application';
import { migrateDatabase } from '../../src/database/migrate-database';
import { fragments } from '../../src/database/schema';
import type { Database, Services } from '../../src/services';
import type { SetupInput } from '../../src/setup/types';
import { startEngineProcess } from '../host/engine-process';
import { HostClient } from '../host/host-client';
import { BoothDevice } from './booth-device';
import type { Clip } from './clip';
import { ClockDriver } from './clock-driver';
import { openDataDirectory } from './data-directory';
import { FileCamera } from './file-camera';

interface BoothOptions {
  /** Versions of one video at different bit rates. */
  clips: Clip[];
  dataDirectory: string;
  /** A PEM file of extra trusted certificates. */
  caPath?: string;
  speed?: number;
  /** The device clock's time at launch. */
  wallTimeMs?: number;
}

/** The real app and engine without screens, launched and recovered, with no session started. */
export interface Booth {
  application: Application;
  /** The fragments that this launch recovered. */
  recoveredCount: number;
  host: HostClient;
  device: BoothDevice;
  clock: ClockDriver;
  /** Resolves when the running session has captured exactly this much session time. */
  waitForCapture(seconds: number): Promise<void>;
  engineProcessId: number;
  /** Resolves when the engine's process has ended, for whatever reason. */
  engineExit: Promise<unknown>;
  /** Ends the app as Android would: SIGKILL for the engine, and no further database write. */
  kill(): Promise<void>;
}

/** Setup as a booth fills it in, apart from what its flags change. */
export const DEFAULT_SETUP: SetupInput = {
  serverUrl: '',
  streamKey: '',
  username: '',
  password: '',
  targetBitrateKbps: 2000,
  streamingEnabled: false,
  storageTarget: 'internal',
  state: 'Trial',
  district: 'Trial',
  acNumber: '45',
  psNumber: '112',
  psSuffix: '',
  overlayEnabled: true,
};

/** The engine must have been built. */
export async function startBooth(options: BoothOptions): Promise<Booth> {
  const dataDirectory = await openDataDirectory(options.dataDirectory);
  const { child, sendMessage } = startEngineProcess(
    (line) => host.receiveLine(line),
    options.caPath,
  );
  const host: HostClient = new HostClient(sendMessage, options.wallTimeMs ?? Date.now());
  const camera = new FileCamera(host, options.clips);
  const clock = new ClockDriver(host, camera, options.speed ?? 1);
  const device = new BoothDevice(host, camera, dataDirectory.path);
  const engineExit = once(child, 'exit');

  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    child.stdout.destroy();
    clock.stopClock();
    dataDirectory.release();
    await engineExit;
  }

  // Secrets stay in memory: a computer has no secure storage that needs no prompt.
  const secrets = new Map<string, string>();
  const services: Services = {
    engine: host,
    device,
    database: dataDirectory.database,
    secrets: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
    },
    permissions: { getStatus: async () => 'granted', requestPermission: async () => undefined },
    shareFile: () => Promise.reject(new Error('A booth without a screen cannot share files')),
    getLanguageTags: () => ['en'],
    getRandom: Math.random,
  };

  try {
    await migrateDatabase(services.database);
    const previousRecoveredCount = await countRecoveredFragments(services.database);
    const application = await createApplication(services);
    await application.recordings.waitUntilIdle();
    const recoveredCount =
      (await countRecoveredFragments(services.database)) - previousRecoveredCount;
    const waitForCapture = (seconds: number): Promise<void> =>
      clock.waitUntil(camera.startMs + seconds * 1000);
    return {
      application,
      recoveredCount,
      host,
      device,
      clock,
      waitForCapture,
      engineProcessId: child.pid!,
      engineExit,
      kill,
    };
  } catch (error) {
    await kill();
    throw error;
  }
}

function countRecoveredFragments(database: Database): Promise<number> {
  return database.$count(fragments, eq(fragments.status, 'recovered'));
}
