import { useTranslation } from 'react-i18next';

import type { PermissionName } from '../../permissions/types';
import { runWithErrorToast } from '../../ui/toast';
import { useApplication } from '../application-context';

export function useRequestPermission(): (name: PermissionName) => void {
  const { t } = useTranslation();
  const { permissions } = useApplication();
  return (name) =>
    runWithErrorToast(t('permissions.requestFailed'), () => permissions.requestPermission(name));
}
