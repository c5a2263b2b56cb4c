import { fillLoginPlaceholders, type Login } from './login';
import type { SrtAddress } from './server-url';

/** The limit of `SRTO_STREAMID`. */
export const MAX_STREAM_ID_BYTES = 512;

/** A key in SRT's access control syntax, or in MediaMTX's, is a complete stream id. */
const COMPLETE_STREAM_ID = /^(#!::|publish:|read:)/;
const ACCESS_CONTROL_ID_WITHOUT_LOGIN = /^#!::(?!(.*,)?[us]=)/;
const MEDIAMTX_ID_WITHOUT_LOGIN = /^publish:[^:]+$/;

export function buildSrtStreamId(
  address: SrtAddress,
  streamKey: string,
  login: Login | null,
): string {
  const template = address.streamId ?? formatStreamId(address.path, streamKey, login);
  const streamId = fillLoginPlaceholders(template, login);
  return login && streamId === template ? addLogin(streamId, login) : streamId;
}

function formatStreamId(path: string, streamKey: string, login: Login | null): string {
  if (COMPLETE_STREAM_ID.test(streamKey)) return streamKey;
  const resource = joinResource(path, streamKey);
  // The access control syntax has no escape for a comma. MediaMTX's syntax can carry one.
  const loginHasComma = login !== null && `${login.username}${login.password}`.includes(',');
  return loginHasComma ? `publish:${resource}` : `#!::r=${resource},m=publish`;
}

/** Leaves unchanged a `streamId` that has a login, or whose syntax is unknown. */
function addLogin(streamId: string, { username, password }: Login): string {
  if (ACCESS_CONTROL_ID_WITHOUT_LOGIN.test(streamId))
    return `${streamId},u=${username},s=${password}`;
  if (MEDIAMTX_ID_WITHOUT_LOGIN.test(streamId)) return `${streamId}:${username}:${password}`;
  return streamId;
}

function joinResource(path: string, streamKey: string): string {
  if (path === '') return streamKey;
  return `/${path}`.endsWith(`/${streamKey}`) ? path : `${path}/${streamKey}`;
}
