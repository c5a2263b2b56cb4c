import { type } from 'arktype';

import type { SecretStore } from '../services';
import type { StreamProfile } from './types';

/** The URL is among them because it may hold a login, a passphrase or the key. */
type ProfileSecrets = Pick<StreamProfile, 'serverUrl' | 'streamKey' | 'password'>;

const SECRET_KEY = 'stream-profiles';

const secretsByProfileIdSchema = type('string.json.parse').to({
  '[string]': { serverUrl: 'string', streamKey: 'string', password: 'string | null' },
});

/** Replaces the stored secrets with those of `profiles`, in one write. */
export function writeProfileSecrets(store: SecretStore, profiles: StreamProfile[]): Promise<void> {
  const secretsByProfileId: Record<string, ProfileSecrets> = {};
  for (const { id, serverUrl, streamKey, password } of profiles) {
    secretsByProfileId[id] = { serverUrl, streamKey, password };
  }
  return store.setSecret(SECRET_KEY, JSON.stringify(secretsByProfileId));
}

/** Resolves to null if the secrets are missing or unreadable, as after a Keystore reset. */
export async function readProfileSecrets(
  store: SecretStore,
  profileId: string,
): Promise<ProfileSecrets | null> {
  try {
    const json = (await store.getSecret(SECRET_KEY)) ?? '{}';
    return secretsByProfileIdSchema.assert(json)[profileId] ?? null;
  } catch {
    // The error is not logged, because a validation error quotes the value.
    console.warn(`Reading the secrets of profile ${profileId} from secure storage failed`);
    return null;
  }
}
