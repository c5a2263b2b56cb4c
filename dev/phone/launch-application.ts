import { type Application, createApplication } from '../../src/application';
import { openDatabase } from '../database/open-database';
import { ROUTES } from '../server/routes';
import { connectEngine } from './app-process';
import { Capture } from './capture/capture';
import { createDevice, deviceEvents } from './device';
import { createPermissionService } from './permissions';
import { createSecretStore } from './secret-store';
import { fetchConfig, openRemoteFile } from './server-client';
import { runSessionClock } from './session-clock';
import { createSystemApps } from './system-apps';
import { useSwitches, watchSwitches } from './switches';

/** Starts the engine and creates the app with the desktop's stand-ins as its services. */
export async function launchApplication(): Promise<Application> {
  const [{ storageDirectory }, host, databaseFile, secretsFile] = await Promise.all([
    fetchConfig(),
    connectEngine(),
    openRemoteFile(ROUTES.database),
    openRemoteFile(ROUTES.secrets),
  ]);
  const capture = new Capture(host);
  const systemApps = createSystemApps(host, storageDirectory);
  void runSessionClock(host, capture);
  watchSwitches(['languageTag'], () => deviceEvents.emitEvent('foregrounded', {}));

  return createApplication({
    engine: host,
    device: await createDevice({ host, capture, systemApps, storageDirectory }),
    database: await openDatabase(databaseFile.savedBytes, databaseFile.saveBytes),
    secrets: createSecretStore(secretsFile),
    permissions: createPermissionService(),
    shareFile: systemApps.shareFile,
    getLanguageTags: () => [useSwitches.getState().languageTag],
    getRandom: Math.random,
  });
}
