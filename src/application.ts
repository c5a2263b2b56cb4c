import type { i18n } from 'i18next';

import type { HandOverController } from './hand-over/types';
import type { PermissionsController } from './permissions/types';
import type { RecordingsController } from './recordings/types';
import type { Services } from './services';
import type { SessionController } from './session/types';
import type { SetupController } from './setup/types';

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
