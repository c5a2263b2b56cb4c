import type { i18n } from 'i18next';

import type { PermissionsController } from '../permissions/types';
import type { FragmentCatalog } from '../recordings/fragment-catalog';
import type { Services } from '../services';
import type { SetupController } from '../setup/types';

export interface SessionDependencies {
  services: Services;
  i18n: i18n;
  permissions: PermissionsController;
  setup: SetupController;
  catalog: FragmentCatalog;
}
