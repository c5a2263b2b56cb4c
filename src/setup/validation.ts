import { countGraphemes } from 'unicode-segmenter/grapheme';

import { getLogin } from '../link/login';
import { parseServerUrl, type ServerUrlError } from '../link/server-url';
import { countUtf8Bytes, isPlaybackStreamId } from '../link/srt-options';
import { buildSrtStreamId, MAX_STREAM_ID_BYTES } from '../link/srt-stream-id';
import { normalizeName } from './normalization';
import type { CredentialsInput, SetupInput } from './types';

export type SetupErrorCode =
  | ServerUrlError
  | 'required'
  | 'tooLong'
  | 'invalidCharacter'
  | 'keyIsUrl'
  | 'srtStreamIdTooLong'
  | 'nameTooLong'
  | 'numberFormat'
  | 'psNumberHasSuffix'
  | 'suffixFormat';

export type FieldErrors = Partial<Record<keyof SetupInput, SetupErrorCode | null>>;

/** In grapheme clusters. */
export const MAX_NAME_CHARACTERS = 40;
/** In UTF-16 code units. Leaves room for a signed token in a URL or key. */
const MAX_FIELD_LENGTH = 2000;

/** Counts what a reader sees as one character, such as a consonant with its vowel sign, once. */
export function countNameCharacters(text: string): number {
  return countGraphemes(normalizeName(text));
}

/** `input` must be normalized. */
export function findSetupErrors(input: SetupInput): FieldErrors {
  return {
    ...findCredentialsErrors(input, { required: input.streamingEnabled }),
    state: findNameError(input.state),
    district: findNameError(input.district),
    acNumber: findNumberError(input.acNumber),
    psNumber: findPsNumberError(input.psNumber),
    psSuffix: /^[A-Z]{0,2}$/.test(input.psSuffix) ? null : 'suffixFormat',
  };
}

/** `input` must be normalized. Unless `required`, the URL and the key may be empty. */
export function findCredentialsErrors(
  input: CredentialsInput,
  { required }: { required: boolean },
): FieldErrors {
  const { serverUrl, streamKey } = input;
  const emptyError = required ? 'required' : null;
  return {
    serverUrl: serverUrl ? (findTextError(serverUrl) ?? findUrlError(serverUrl)) : emptyError,
    streamKey: streamKey ? (findTextError(streamKey) ?? findKeyError(input)) : emptyError,
    username: findTextError(input.username),
    password: findTextError(input.password),
  };
}

function findTextError(text: string): SetupErrorCode | null {
  if (text.length > MAX_FIELD_LENGTH) return 'tooLong';
  // A control character, a line separator or half of a surrogate pair shows a faulty paste.
  return /[\p{Cc}\p{Zl}\p{Zp}\p{Cs}]/u.test(text) ? 'invalidCharacter' : null;
}

function findUrlError(serverUrl: string): SetupErrorCode | null {
  const address = parseServerUrl(serverUrl);
  return 'error' in address ? address.error : null;
}

function findKeyError(input: CredentialsInput): SetupErrorCode | null {
  // A server without key checks would accept it as a stream name that has no viewer.
  if (/^(rtmps?|srt):\/\//i.test(input.streamKey)) return 'keyIsUrl';
  const address = parseServerUrl(input.serverUrl);
  if ('error' in address || address.protocol !== 'srt') return null;
  const streamId = buildSrtStreamId(address, input.streamKey, getLogin(input, address));
  if (isPlaybackStreamId(streamId)) return 'srtPlayback';
  return countUtf8Bytes(streamId) > MAX_STREAM_ID_BYTES ? 'srtStreamIdTooLong' : null;
}

function findNameError(name: string): SetupErrorCode | null {
  if (name === '') return 'required';
  return findTextError(name) ?? (countGraphemes(name) > MAX_NAME_CHARACTERS ? 'nameTooLong' : null);
}

function findNumberError(text: string): SetupErrorCode | null {
  if (text === '') return 'required';
  return /^\d{1,4}$/.test(text) ? null : 'numberFormat';
}

function findPsNumberError(text: string): SetupErrorCode | null {
  return /^\d{1,4}[ /-]?[a-z]{1,2}$/i.test(text) ? 'psNumberHasSuffix' : findNumberError(text);
}
