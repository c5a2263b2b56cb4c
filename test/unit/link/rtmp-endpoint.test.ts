import * as fc from 'fast-check';

import type { RtmpEndpoint } from '../../../modules/webcast';
import { buildTypedEndpoint, LOGIN } from './link-fixtures';

test.each([
  ['rtmp://ingest.example/live', { host: 'ingest.example', port: 1935, app: 'live' }],
  ['rtmps://ingest.example/live', { protocol: 'rtmps', port: 443 }],
  ['rtmp://192.0.2.7:1936/live', { host: '192.0.2.7', port: 1936 }],
  ['rtmp://[2001:db8::7]/live', { host: '2001:db8::7', tcUrl: 'rtmp://[2001:db8::7]/live' }],
  ['rtmp://[::1]:1936/live', { host: '::1', port: 1936 }],
  ['rtmp://ingest.example', { app: '' }],
  ['rtmp://ingest.example/Live/_definst_', { app: 'Live/_definst_' }],
  ['rtmp://ingest.example/a%20b#c?x=1&y=/', { app: 'a%20b#c?x=1&y=/' }],
  ['rtmp://ingest.example/live@2', { host: 'ingest.example', app: 'live@2' }],
])('%s gives %j', (serverUrl, expected) => {
  expect(buildTypedEndpoint({ serverUrl })).toMatchObject(expected);
});

test.each([
  ['rtmp://ingest.example/live/abc', 'abc', 'live', 'abc'],
  ['rtmp://ingest.example/live/abc/', 'abc', 'live', 'abc'],
  ['rtmp://ingest.example/live/abc?sign=1', 'abc', 'live', 'abc?sign=1'],
  ['rtmp://ingest.example/live/abc?sign=1', 'abc?sign=1', 'live', 'abc?sign=1'],
  ['rtmp://ingest.example/live/abc', 'abc?sign=1', 'live', 'abc?sign=1'],
  ['rtmp://ingest.example/live2?backup=1', 'abc', 'live2?backup=1', 'abc'],
  ['rtmp://ingest.example/live2?backup=1/abc', 'abc', 'live2?backup=1', 'abc'],
  ['rtmp://ingest.example/live/xabc', 'abc', 'live/xabc', 'abc'],
  ['rtmp://ingest.example/live', 'live', 'live', 'live'],
])('%s with the key %s publishes to %s as %s', (serverUrl, streamKey, app, streamName) => {
  expect(buildTypedEndpoint({ serverUrl, streamKey })).toMatchObject({ app, streamName });
});

test('a whole URL pasted as the key is refused', () => {
  expect(() => buildTypedEndpoint({ streamKey: 'RTMP://ingest.example/live/abc' })).toThrow(
    'keyIsUrl',
  );
});

test('a login inside the URL is decoded and kept out of tcUrl', () => {
  expect(
    buildTypedEndpoint({ serverUrl: 'rtmp://Booth:p%2Fa@s:s#@ingest.example/live' }),
  ).toMatchObject({
    username: 'Booth',
    password: 'p/a@s:s#',
    tcUrl: 'rtmp://ingest.example/live',
  });
});

test('the login fields take precedence over a login inside the URL', () => {
  const serverUrl = 'rtmp://old:stale@ingest.example/live';
  expect(buildTypedEndpoint({ serverUrl, ...LOGIN })).toMatchObject(LOGIN);
});

test('the first attempt has no login on the key', () => {
  expect(buildTypedEndpoint(LOGIN)).toMatchObject({ app: 'live', streamName: 'booth-key' });
});

test('the query form extends a query that the key already has', () => {
  expect(buildTypedEndpoint({ streamKey: 'abc?sign=1', ...LOGIN }, 'query')).toMatchObject({
    streamName: 'abc?sign=1&user=booth&pass=s3cret',
  });
});

test('placeholders take the login, and nothing else is added', () => {
  const serverUrl = 'rtmp://ingest.example/live?rtmpauth={user}:{pass}';
  expect(buildTypedEndpoint({ serverUrl, ...LOGIN }, 'query')).toMatchObject({
    app: 'live?rtmpauth=booth:s3cret',
    streamName: 'booth-key',
  });
});

test('secrets include the parts of the key and the encoded password', () => {
  const { secrets } = buildTypedEndpoint({ streamKey: 'abc?sign=1700-cafe', password: 'p&ss' });
  expect(secrets).toEqual(expect.arrayContaining(['abc', '1700-cafe', 'p&ss', 'p%26ss']));
});

const innerText = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })).map((text) => `a${text}z`);

test('any key reaches the endpoint byte for byte', () => {
  const property = fc.property(innerText, (streamKey) => {
    expect(buildTypedEndpoint({ streamKey })).toMatchObject({ streamName: streamKey });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a standard query parser reads any login back from the query form', () => {
  const property = fc.property(innerText, innerText, (username, password) => {
    const { streamName } = buildTypedEndpoint({ username, password }, 'query') as RtmpEndpoint;
    const query = new URL(streamName, 'http://ingest.example').searchParams;
    expect(Object.fromEntries(query)).toEqual({ user: username, pass: password });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
