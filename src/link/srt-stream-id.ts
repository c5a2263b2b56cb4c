import { fillLoginPlaceholders, type Login } from './login';
import type { SrtAddress } from './server-url';

/** The limit of `SRTO_STREAMID`. */
export const MAX_STREAM_ID_BYTES = 512;

/** A key in SRT's access control syntax, or in MediaMTX's, is a complete stream id. */
const COMPLETE_STREAM_ID_PATTERN = /^(#!::|publish:)/;

export function buildSrtStreamId(
  address: SrtAddress,
  streamKey: string,
  login: Login | null,
): string {
  if (address.streamId !== null) return fillLoginPlaceholders(address.streamId, login);
  if (COMPLETE_STREAM_ID_PATTERN.test(streamKey)) return fillLoginPlaceholders(streamKey, login);

  const resourceTemplate = joinResource(address.path, streamKey);
  const resource = fillLoginPlaceholders(resourceTemplate, login);
  if (login === null || resource !== resourceTemplate) return `#!::r=${resource},m=publish`;

  const { username, password } = login;
  // The access control syntax has no escape for a comma. MediaMTX's syntax can carry one.
  if (`${username}${password}`.includes(',')) return `publish:${resource}:${username}:${password}`;
  return `#!::r=${resource},m=publish,u=${username},s=${password}`;
}

function joinResource(path: string, streamKey: string): string {
  if (path === '') return streamKey;
  return `/${path}`.endsWith(`/${streamKey}`) ? path : `${path}/${streamKey}`;
}
