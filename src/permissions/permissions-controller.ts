import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { PermissionService, Services } from '../services';
import type { PermissionsController, PermissionStatuses } from './types';

export function hasRequiredPermissions(statuses: PermissionStatuses): boolean {
  return statuses.camera === 'granted' && statuses.microphone === 'granted';
}

export function hasAllPermissions(statuses: PermissionStatuses): boolean {
  return Object.values(statuses).every((status) => status === 'granted');
}

export async function createPermissionsController({
  permissions,
  device,
}: Services): Promise<PermissionsController> {
  const initialStatuses = await readStatuses(permissions);
  const store = createStore(() => initialStatuses);

  async function refreshStatuses(): Promise<void> {
    const statuses = await readStatuses(permissions);
    if (!shallow(statuses, store.getState())) store.setState(statuses);
  }

  device.addListener('foregrounded', () => {
    refreshStatuses().catch((error) => console.error('Reading permission statuses failed', error));
  });

  return {
    store,
    refreshStatuses,
    async requestPermission(name) {
      await permissions.requestPermission(name);
      await refreshStatuses();
    },
  };
}

async function readStatuses(permissions: PermissionService): Promise<PermissionStatuses> {
  const [camera, microphone, storage, doNotDisturb, batteryExemption, notifications] =
    await Promise.all([
      permissions.getStatus('camera'),
      permissions.getStatus('microphone'),
      permissions.getStatus('storage'),
      permissions.getStatus('doNotDisturb'),
      permissions.getStatus('batteryExemption'),
      permissions.getStatus('notifications'),
    ]);
  return { camera, microphone, storage, doNotDisturb, batteryExemption, notifications };
}
