import { splitUrl } from '../link/server-url';
import type { CredentialsInput, SetupInput } from './types';

/** Format characters that messengers and PDFs add to copied text. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const INVISIBLE_CHARACTERS_EXCEPT_JOINERS = /(?![\u200C\u200D])\p{Cf}/gu;
const VISIBLE_SPAN = /[^\s\p{Cf}\p{Cc}](?:.*[^\s\p{Cf}\p{Cc}])?/su;

/** The code point of each script's zero. The digits 1 to 9 follow it. */
const ZERO_CODE_POINTS = Object.values({
  arabic: 0x0660,
  urdu: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  tibetan: 0x0f20,
  olChiki: 0x1c50,
  meeteiMayek: 0xabf0,
  fullWidth: 0xff10,
});

export function normalizeCredentials(input: CredentialsInput): CredentialsInput {
  return {
    serverUrl: normalizeServerUrl(input.serverUrl),
    streamKey: trimPastedText(input.streamKey),
    username: trimPastedText(input.username),
    password: trimPastedText(input.password),
  };
}

export function normalizeSetup(input: SetupInput): SetupInput {
  return {
    ...input,
    ...normalizeCredentials(input),
    state: normalizeName(input.state),
    district: normalizeName(input.district),
    acNumber: normalizeNumber(input.acNumber),
    psNumber: normalizeNumber(input.psNumber),
    psSuffix: trimPastedText(input.psSuffix).toUpperCase(),
  };
}

/** Keeps the case of the login, the path and the query, which servers compare byte for byte. */
export function normalizeServerUrl(text: string): string {
  const url = trimPastedText(text).replace(INVISIBLE_CHARACTERS, '');
  const parts = splitUrl(url);
  if (!parts) return url;
  return [
    parts.scheme.toLowerCase(),
    parts.userInfo,
    convertDigitsToAscii(parts.hostAndPort).toLowerCase(),
    removeTrailingSlashes(parts.path),
    parts.query,
  ].join('');
}

/** Keeps a joiner after a letter, even at the end, where it selects a Malayalam letter's shape. */
export function normalizeName(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS_EXCEPT_JOINERS, '')
    .replace(/(?:^|[\s\p{Cc}])[\s\p{Cc}\u200C\u200D]*/gu, ' ')
    .trim();
}

function normalizeNumber(text: string): string {
  const visibleText = trimPastedText(text).replace(INVISIBLE_CHARACTERS, '');
  return convertDigitsToAscii(visibleText).replace(/^0+(?=\d)/, '');
}

function trimPastedText(text: string): string {
  return VISIBLE_SPAN.exec(text)?.[0] ?? '';
}

function removeTrailingSlashes(path: string): string {
  return /^.*[^/]/s.exec(path)?.[0] ?? '';
}

export function convertDigitsToAscii(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? digit : String(codePoint - zero);
  });
}
