import { buildEndpoint } from '../../../src/link/endpoint';
import { createLinkPlan } from '../../../src/link/link-plan';
import { credentialsSchema } from '../../../src/setup/setup-schema';
import type { CredentialsInput, LoginForm } from '../../../src/setup/types';

export const CREDENTIALS: CredentialsInput = {
  serverUrl: 'rtmp://ingest.example/live',
  streamKey: 'booth-key',
  username: '',
  password: '',
};

export const LOGIN = { username: 'booth', password: 's3cret' };

/** The endpoint of the first attempt with credentials as they were typed. */
export function buildTypedEndpoint(
  input: Partial<CredentialsInput>,
  loginForm: LoginForm | null = null,
) {
  const credentials = credentialsSchema.assert({ ...CREDENTIALS, ...input });
  return buildEndpoint(credentials, createLinkPlan({ ...credentials, loginForm }));
}
