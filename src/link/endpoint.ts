import type { Endpoint, LinkTimeouts } from '../../modules/webcast';
import type { LinkPlan } from './link-plan';
import { type Credentials, fillLoginPlaceholders, getLogin, type Login } from './login';
import { listSecrets } from './secrets';
import { getServerAddress, type RtmpAddress } from './server-url';
import { buildSrtStreamId } from './srt-stream-id';

export const LINK_TIMEOUTS: LinkTimeouts = {
  // An SRT server checks the login during the handshake, and can take 5 s to refuse it.
  connectTimeoutMs: 8000,
  // An RTMP server's authentication hook can take 10 s.
  acceptTimeoutMs: 15_000,
  stallTimeoutMs: 5000,
};

interface RtmpNames {
  app: string;
  streamName: string;
}

export function buildEndpoint(credentials: Credentials, plan: LinkPlan): Endpoint {
  const address = getServerAddress(credentials.serverUrl);
  const login = getLogin(credentials, address);
  const secrets = listSecrets(credentials, address);
  const { host, port } = address;

  if (address.protocol === 'srt') {
    const { protocol, passphrase, latencyMs } = address;
    const streamId = buildSrtStreamId(address, credentials.streamKey, login);
    return { protocol, host, port, streamId, passphrase, latencyMs, secrets };
  }

  const names = getRtmpNames(address, credentials.streamKey);
  const { app, streamName } = login ? addLogin(names, login, plan) : names;
  return {
    protocol: address.protocol,
    host,
    port,
    app,
    tcUrl: `${address.origin}/${app}`,
    streamName,
    username: login?.username ?? null,
    password: login?.password ?? null,
    pipelined: plan.pipelined,
    secrets,
  };
}

/** Authorities often issue the whole publish URL as well as the key, which then occurs in both. */
function getRtmpNames({ path, query }: RtmpAddress, streamKey: string): RtmpNames {
  const pathAndQuery = path + query;
  const candidates = [
    { suffix: `/${streamKey}`, streamName: streamKey },
    // A query, such as a signature, may be in only one of the two.
    { suffix: `/${streamKey}${query}`, streamName: streamKey + query },
    { suffix: `/${streamKey.split('?')[0]}`, streamName: streamKey },
  ];
  for (const { suffix, streamName } of candidates) {
    if (pathAndQuery.endsWith(suffix)) {
      return { app: pathAndQuery.slice(0, -suffix.length), streamName };
    }
  }
  return { app: pathAndQuery, streamName: streamKey };
}

function addLogin({ app, streamName }: RtmpNames, login: Login, plan: LinkPlan): RtmpNames {
  const username = encodeURIComponent(login.username);
  const password = encodeURIComponent(login.password);
  if (plan.loginForm === 'query') {
    const separator = streamName.includes('?') ? '&' : '?';
    return { app, streamName: `${streamName}${separator}user=${username}&pass=${password}` };
  }
  return {
    app: fillLoginPlaceholders(app, { username, password }),
    streamName: fillLoginPlaceholders(streamName, { username, password }),
  };
}
