import type { StreamProfile } from '../setup/types';
import type { ServerAddress } from './server-url';

export type Credentials = Pick<StreamProfile, 'serverUrl' | 'streamKey' | 'username' | 'password'>;

export interface Login {
  username: string;
  password: string;
}

const PLACEHOLDER_PATTERN = /\{user\}|\{pass\}/g;

/** The username and password fields take precedence over a login inside the URL. */
export function getLogin(credentials: Credentials, address: ServerAddress): Login | null {
  const username = credentials.username || address.username || '';
  const password = credentials.password || address.password || '';
  return username || password ? { username, password } : null;
}

/** `{user}` and `{pass}` let an administrator state a login form that the app cannot discover. */
export function hasLoginPlaceholder({ serverUrl, streamKey }: Credentials): boolean {
  return [serverUrl, streamKey].some((text) => text.search(PLACEHOLDER_PATTERN) >= 0);
}

export function fillLoginPlaceholders(text: string, login: Login | null): string {
  if (login === null) return text;
  return text.replace(PLACEHOLDER_PATTERN, (placeholder) =>
    placeholder === '{user}' ? login.username : login.password,
  );
}
