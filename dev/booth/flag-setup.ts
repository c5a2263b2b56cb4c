import { createI18n } from '../../src/i18n/create-i18n';
import { normalizeSetup } from '../../src/setup/normalization';
import type { SetupInput } from '../../src/setup/types';
import { findSetupErrors } from '../../src/setup/validation';
import { DEFAULT_SETUP } from './booth';
import type { Flags } from './flags';

const FLAG_NAMES_BY_FIELD: Record<string, string> = {
  serverUrl: '--url',
  streamKey: '--key',
  username: '--user',
  password: '--password',
  acNumber: '--ac',
  psNumber: '--ps',
  psSuffix: '--ps',
};

const PS_SUFFIX_PATTERN = /[a-z]+\s*$/i;

/** Fills in Setup from the flags. Throws Setup's own message, naming the flag, for an invalid one. */
export function createSetupInput(flags: Flags): SetupInput {
  const input = normalizeSetup({
    ...DEFAULT_SETUP,
    serverUrl: flags.url ?? '',
    streamKey: flags.key ?? '',
    username: flags.user ?? '',
    password: flags.password ?? '',
    streamingEnabled: flags.url !== undefined,
    targetBitrateKbps: Number(flags.bitrate) as SetupInput['targetBitrateKbps'],
    acNumber: flags.ac,
    psNumber: flags.ps.replace(PS_SUFFIX_PATTERN, ''),
    psSuffix: flags.ps.match(PS_SUFFIX_PATTERN)?.[0] ?? '',
  });
  for (const [field, code] of Object.entries(findSetupErrors(input))) {
    if (!code) continue;
    throw new Error(
      `${FLAG_NAMES_BY_FIELD[field]}: ${createI18n(['en']).t(`setup.errors.${code}`)}`,
    );
  }
  return input;
}
