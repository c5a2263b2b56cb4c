import type { Credentials } from './login';
import { decodePercentEncoding } from './percent-encoding';
import type { ServerAddress } from './server-url';

/** Redacting a shorter part of a key, such as the `1` of `?v=1`, would corrupt a server's message. */
const MIN_SECRET_PART_LENGTH = 6;

/** Lists each form in which a server may echo a secret, longest first. */
export function listSecrets(credentials: Credentials, address: ServerAddress): string[] {
  const compoundSecrets = [
    credentials.streamKey,
    address.protocol === 'srt' ? (address.streamId ?? '') : address.query.slice(1),
  ];
  const secretParts = compoundSecrets
    .flatMap((secret) => secret.split(/[?&,:]/))
    .flatMap((field) => [field, field.slice(field.indexOf('=') + 1)])
    .filter((part) => part.length >= MIN_SECRET_PART_LENGTH && part !== 'publish');

  const secrets = [
    ...compoundSecrets,
    ...secretParts,
    credentials.streamKey.split('?')[0],
    credentials.password,
    address.username,
    address.password,
    address.protocol === 'srt' ? address.passphrase : null,
  ].flatMap((secret) =>
    secret ? [secret, encodeURIComponent(secret), decodePercentEncoding(secret)] : [],
  );
  return [...new Set(secrets)].sort((first, second) => second.length - first.length);
}
