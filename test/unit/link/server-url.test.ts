import { type } from 'arktype';
import * as fc from 'fast-check';

import { describeServer, parseServerUrl } from '../../../src/link/server-url';
import { normalizeServerUrl } from '../../../src/setup/normalization';
import { credentialsSchema } from '../../../src/setup/setup-schema';
import { buildTypedEndpoint, CREDENTIALS, LOGIN } from './link-fixtures';

test.each([
  ['http://x', 'urlScheme'],
  ['ingest.example/live', 'urlScheme'],
  ['rtmp:/ingest.example', 'urlScheme'],
  ['rtmp://', 'urlHost'],
  ['rtmp://ingest..example/live', 'urlHost'],
  ['rtmp://2001:db8::7/live', 'urlHost'],
  ['rtmp://ingest.example/live key', 'urlWhitespace'],
  ['rtmp://ingest.example:0/live', 'urlPort'],
  ['rtmp://ingest.example:65536/live', 'urlPort'],
  ['rtmp://ingest.example:live', 'urlPort'],
  ['srt://ingest.example', 'srtPortMissing'],
  ['srt://ingest.example:1?mode=listener', 'srtMode'],
  ['srt://ingest.example:1?streamid=read:booth', 'srtPlayback'],
  ['srt://ingest.example:1?streamid=#!::r=live/booth,m=request', 'srtPlayback'],
  ['srt://ingest.example:1?streamid=#!::m=request,r=live/booth', 'srtPlayback'],
  ['srt://ingest.example:1?passphrase=too-short', 'srtPassphrase'],
  ['srt://ingest.example:1?latency=2s', 'srtLatency'],
  ['srt://ingest.example:1?latency=60000000', 'srtLatency'],
])('%s is refused with %s', (serverUrl, error) => {
  expect(parseServerUrl(serverUrl)).toEqual({ error });
});

test.each([
  ['rtmps://booth:s3cret@ingest.example/live/key?token=1', 'rtmps://ingest.example'],
  ['srt://[::1]:8890?streamid=publish:a:u:p@ss&passphrase=0123456789', 'srt://[::1]:8890'],
  ['', ''],
])('the description of "%s" is "%s"', (serverUrl, expected) => {
  expect(describeServer(serverUrl)).toBe(expected);
});

const URL_TOKENS = [
  ...'/?&#@:=%[],. \n\u200B\u200D\uD800४',
  ...['ingest.example', '[::1]', ':1935', 'live', '%41', '{user}', '{pass}'],
  ...['streamid=', 'passphrase=', 'latency=', '#!::', '0123456789'],
];

const fuzzedUrl = fc
  .tuple(
    fc.constantFrom('rtmp://', 'RTMPS://a', 'srt://', 'srt://a:1?', 'rtmp://a/'),
    fc.array(fc.constantFrom(...URL_TOKENS)),
  )
  .map(([start, tokens]) => start + tokens.join(''));

const acceptedUrl = fuzzedUrl.filter(
  (serverUrl) => !(credentialsSchema({ ...CREDENTIALS, serverUrl }) instanceof type.errors),
);

test('every fuzzed URL that validation accepts gives a usable host and port', () => {
  const property = fc.property(acceptedUrl, (serverUrl) => {
    const { host, port } = buildTypedEndpoint({ serverUrl, ...LOGIN }, 'query');
    return /^[\w.:-]+$/.test(host) && Number.isInteger(port) && port >= 1 && port <= 65_535;
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('normalizing an accepted URL a second time changes nothing', () => {
  const property = fc.property(acceptedUrl, (text) => {
    const serverUrl = normalizeServerUrl(text);
    return normalizeServerUrl(serverUrl) === serverUrl;
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
