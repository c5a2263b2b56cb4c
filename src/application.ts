import type { i18n } from 'i18next';

import { migrateDatabase } from './database/migrate-database';
import { createHandOverController } from './hand-over/hand-over-controller';
import type { HandOverController } from './hand-over/types';
import { createI18n, selectLanguage } from './i18n/create-i18n';
import { createPermissionsController } from './permissions/permissions-controller';
import type { PermissionsController } from './permissions/types';
import { FragmentCatalog } from './recordings/fragment-catalog';
import { createRecordingsController } from './recordings/recordings-controller';
import type { RecordingsController } from './recordings/types';
import type { Services } from './services';
import { LAUNCH_STEP_TIMEOUT_MS } from './session/constants';
import { recoverFromExit } from './session/recovery';
import { createSessionController } from './session/session-controller';
import type { SessionController } from './session/types';
import { createSetupController } from './setup/setup-controller';
import type { SetupController } from './setup/types';
import { waitAtMost } from './wait-at-most';

/** All of the app below the screens. It is created once for each process and outlives React. */
export interface Application {
  services: Services;
  i18n: i18n;
  permissions: PermissionsController;
  setup: SetupController;
  session: SessionController;
  recordings: RecordingsController;
  handOver: HandOverController;
}

/** Resolves once an unclean exit has been recovered. Scanning and hashing go on afterwards. */
export async function createApplication(services: Services): Promise<Application> {
  await migrateDatabase(services.database);
  const i18n = createI18n(services.getLanguageTags());
  // Android keeps the process when the user changes the language.
  services.device.addListener('foregrounded', () => {
    const language = selectLanguage(services.getLanguageTags());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  const catalog = new FragmentCatalog(services);
  const [permissions, setup] = await Promise.all([
    createPermissionsController(services),
    createSetupController(services),
    waitAtMost(catalog.loadVolumes(), LAUNCH_STEP_TIMEOUT_MS),
  ]);

  const sessionDependencies = { services, i18n, permissions, setup, catalog };
  await recoverFromExit(sessionDependencies);
  const session = createSessionController(sessionDependencies);
  const recordings = createRecordingsController(services, catalog, session);
  const handOver = createHandOverController({ services, i18n, recordings });
  catalog.scheduleScan();
  return { services, i18n, permissions, setup, session, recordings, handOver };
}
