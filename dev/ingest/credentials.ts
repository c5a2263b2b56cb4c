export interface Credentials {
  streamKey: string;
  username: string;
  password: string;
}

export interface AccessPolicy {
  /** True refuses the valid stream key too. */
  keyRejected: boolean;
  loginRequired: boolean;
}

export const INGEST_APP = 'live';

export const INGEST_CREDENTIALS: Credentials = {
  streamKey: 'booth-key-7f3a',
  username: 'operator',
  password: 'poll-day-2f9c',
};

export function isAuthorized(offered: Partial<Credentials>, policy: AccessPolicy): boolean {
  const { streamKey, username, password } = INGEST_CREDENTIALS;
  if (policy.keyRejected || offered.streamKey !== streamKey) return false;
  return !policy.loginRequired || (offered.username === username && offered.password === password);
}
