import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { Device, Engine } from '../modules/webcast';
import type { PermissionName, PermissionStatus } from './permissions/types';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
}

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system's prompt or settings page. Read the status again on `foregrounded`. */
  requestPermission(name: PermissionName): Promise<void>;
}

/** The app's external dependencies. Each entry point injects its own implementations. */
export interface Services {
  engine: Engine;
  device: Device;
  /** An open database. The app migrates it. */
  database: Database;
  secrets: SecretStore;
  permissions: PermissionService;
  shareFile(path: string, mimeType: string): Promise<void>;
  /** The phone's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Uniform in [0, 1). */
  getRandom(): number;
}
