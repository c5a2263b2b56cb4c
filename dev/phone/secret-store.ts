import type { SecretStore } from '../../src/services';
import type { RemoteFile } from './server-client';

/** Keeps the secrets as unencrypted JSON in `file`. */
export function createSecretStore(file: RemoteFile): SecretStore {
  const secrets: Record<string, string> = file.savedBytes
    ? JSON.parse(new TextDecoder().decode(file.savedBytes))
    : {};

  return {
    getSecret: async (key) => secrets[key] ?? null,
    async setSecret(key, value) {
      secrets[key] = value;
      file.saveBytes(new TextEncoder().encode(JSON.stringify(secrets)));
    },
  };
}
