import type { LinkFailureCause } from '../../../modules/webcast';
import type { CredentialsInput } from '../../../src/setup/types';
import { PASSPHRASE } from './server-program';
import { LIBSRT, MEDIAMTX_SRT, RTMP_TARGETS, type Target } from './targets';

type Secret = 'key' | 'password' | 'passphrase';

const WRONG_SECRET = 'wr0ngSecretValue';

/** Each secret that each server checks. Only libsrt says why it refuses. */
export const REFUSAL_CASES: (Target & { secret: Secret; cause: LinkFailureCause })[] = [
  ...[...RTMP_TARGETS, MEDIAMTX_SRT].flatMap((target) => [
    { ...target, secret: 'key', cause: 'refused' } as const,
    { ...target, secret: 'password', cause: 'refused' } as const,
  ]),
  { ...MEDIAMTX_SRT, secret: 'passphrase', cause: 'refused' },
  { ...LIBSRT, secret: 'passphrase', cause: 'credentialsRejected' },
];

export function replaceSecret(credentials: CredentialsInput, secret: Secret): CredentialsInput {
  const changesBySecret = {
    key: { streamKey: WRONG_SECRET },
    password: { password: WRONG_SECRET },
    passphrase: { serverUrl: credentials.serverUrl.replace(PASSPHRASE, WRONG_SECRET) },
  };
  return { ...credentials, ...changesBySecret[secret] };
}
