import { requireNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Device, Engine } from '../../modules/webcast';
import type { PhonePermissions } from '../../modules/webcast/contract/permissions';
import type { Services } from '../services';
import { openDatabase } from './open-database';
import { createPermissionService } from './permission-service';
import { shareFile } from './share-file';

export async function createPhoneServices(): Promise<Services> {
  const nativeModule = requireNativeModule<Engine & Device & PhonePermissions>('Webcast');
  return {
    engine: nativeModule,
    device: nativeModule,
    database: await openDatabase(),
    secrets: { getSecret: getItemAsync, setSecret: setItemAsync },
    permissions: createPermissionService(nativeModule),
    shareFile,
    getLanguageTags,
    getRandom: Math.random,
  };
}

export function getLanguageTags(): string[] {
  return getLocales().map((locale) => locale.languageTag);
}
