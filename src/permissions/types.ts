import type { StoreApi } from 'zustand/vanilla';

export type PermissionName =
  'camera' | 'microphone' | 'storage' | 'doNotDisturb' | 'batteryExemption' | 'notifications';

/** `blocked`: Android no longer shows its prompt, so a request opens the app's settings page. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface PermissionsController {
  /** Refreshed after each request and whenever the app comes to the foreground. */
  store: StoreApi<PermissionStatuses>;
  refreshStatuses(): Promise<void>;
  requestPermission(name: PermissionName): Promise<void>;
}
