import { type Traversal, type } from 'arktype';

import { normalizeCredentials, normalizeSetup } from './normalization';
import { type FieldErrors, findCredentialsErrors, findSetupErrors } from './validation';

export type { SetupErrorCode } from './validation';

const credentialsFields = type({
  serverUrl: 'string',
  streamKey: 'string',
  username: 'string',
  password: 'string',
});

/** Also validates the snapshot in each stored session, so a new field needs a default value. */
export const electionInfoSchema = type({
  state: 'string',
  district: 'string',
  acNumber: 'string',
  psNumber: 'string',
  psSuffix: 'string',
  overlayEnabled: 'boolean',
});

const setupFields = credentialsFields.and(electionInfoSchema).and({
  targetBitrateKbps: '1000 | 2000 | 4000',
  storageTarget: "'internal' | 'sd'",
  streamingEnabled: 'boolean',
});

/** Both schemas output normalized values. Each error's message is a `SetupErrorCode`. */
export const credentialsSchema = credentialsFields
  .pipe(normalizeCredentials)
  .narrow((input, context) =>
    rejectInvalidFields(findCredentialsErrors(input, { required: true }), context),
  );

export const setupSchema = setupFields
  .pipe(normalizeSetup)
  .narrow((input, context) => rejectInvalidFields(findSetupErrors(input), context));

function rejectInvalidFields(errors: FieldErrors, context: Traversal): boolean {
  for (const [field, code] of Object.entries(errors)) {
    if (code) context.reject({ path: [field], message: code });
  }
  return Object.values(errors).every((code) => code === null);
}
