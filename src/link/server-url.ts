import { decodePercentEncoding } from './percent-encoding';
import { parseSrtOptions, type SrtOptionError, type SrtOptions } from './srt-options';

/** The parts of a URL, each byte for byte. Concatenated in this order they give the URL. */
interface UrlParts {
  /** With its `://`. */
  scheme: string;
  /** With its `@`, or empty. */
  userInfo: string;
  hostAndPort: string;
  /** With its leading `/`, or empty. */
  path: string;
  /** With its `?`, or empty. */
  query: string;
}

interface BaseAddress {
  /** Scheme, host and any explicit port. The only part of a URL that never holds a secret. */
  origin: string;
  /** Without the brackets of an IPv6 address. */
  host: string;
  port: number;
  /** Without its leading `/`. */
  path: string;
  username: string | null;
  password: string | null;
}

export interface RtmpAddress extends BaseAddress {
  protocol: 'rtmp' | 'rtmps';
  /** With its `?`, or empty. */
  query: string;
}

export interface SrtAddress extends BaseAddress, SrtOptions {
  protocol: 'srt';
}

export type ServerAddress = RtmpAddress | SrtAddress;

export type ServerUrlError =
  'urlScheme' | 'urlWhitespace' | 'urlHost' | 'urlPort' | 'srtPortMissing' | SrtOptionError;

const DEFAULT_PORTS = { rtmp: 1935, rtmps: 443, srt: null };
const MAX_PORT = 65_535;

// A WHATWG parser would cut at `#` and re-encode the path, and servers compare both byte for byte.
const URL_PATTERN = /^([a-z]+:\/\/)([^/?]*@)?([^/?]*)([^?]*)(.*)$/is;
const HOST_AND_PORT_PATTERN =
  /^(?:\[([\da-f]*:[\da-f:.]+)\]|((?:[\w-]+\.)*[\w-]+\.?))(?::([^:]*))?$/;

export function splitUrl(url: string): UrlParts | null {
  const match = URL_PATTERN.exec(url);
  if (!match) return null;
  const [, scheme = '', userInfo = '', hostAndPort = '', path = '', query = ''] = match;
  return { scheme, userInfo, hostAndPort, path, query };
}

/** `serverUrl` must be the result of `normalizeServerUrl`. */
export function parseServerUrl(serverUrl: string): ServerAddress | { error: ServerUrlError } {
  const parts = splitUrl(serverUrl);
  const protocol = parts?.scheme.replace('://', '');
  if (!parts || (protocol !== 'rtmp' && protocol !== 'rtmps' && protocol !== 'srt')) {
    return { error: 'urlScheme' };
  }
  if (/\s/.test(parts.hostAndPort + parts.path)) return { error: 'urlWhitespace' };

  const [, ipv6Host, namedHost, portText] = HOST_AND_PORT_PATTERN.exec(parts.hostAndPort) ?? [];
  const host = ipv6Host ?? namedHost;
  if (host === undefined) return { error: 'urlHost' };

  if (portText !== undefined && !isValidPort(portText)) return { error: 'urlPort' };
  const port = portText === undefined ? DEFAULT_PORTS[protocol] : Number(portText);
  if (port === null) return { error: 'srtPortMissing' };

  const address: BaseAddress = {
    origin: parts.scheme + parts.hostAndPort,
    host,
    port,
    path: parts.path.slice(1),
    ...parseUserInfo(parts.userInfo),
  };
  if (protocol !== 'srt') return { ...address, protocol, query: parts.query };

  const options = parseSrtOptions(parts.query.slice(1));
  return 'error' in options ? options : { ...address, protocol, ...options };
}

/** Parses the URL of a saved profile, which Setup has validated. */
export function getServerAddress(serverUrl: string): ServerAddress {
  const address = parseServerUrl(serverUrl);
  if ('error' in address) throw new Error(`serverUrl is invalid: ${address.error}`);
  return address;
}

/** Omits the path, which may end in the stream key. Empty for an empty or invalid `serverUrl`. */
export function describeServer(serverUrl: string): string {
  const address = parseServerUrl(serverUrl);
  return 'error' in address ? '' : address.origin;
}

function isValidPort(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT;
}

function parseUserInfo(userInfo: string): Pick<BaseAddress, 'username' | 'password'> {
  const [, username, password] = /^([^:]*):?(.*)@$/s.exec(userInfo) ?? [];
  return {
    username: username ? decodePercentEncoding(username) : null,
    password: password ? decodePercentEncoding(password) : null,
  };
}
