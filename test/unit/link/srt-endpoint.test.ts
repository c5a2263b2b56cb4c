import { buildTypedEndpoint, LOGIN } from './link-fixtures';

const SRT_URL = 'srt://ingest.example:8890';

test.each([
  ['', '#!::r=booth-key,m=publish'],
  ['/live', '#!::r=live/booth-key,m=publish'],
  ['/live/booth-key', '#!::r=live/booth-key,m=publish'],
  ['?streamid=#!::r=a/b,m=publish', '#!::r=a/b,m=publish'],
  ['/?streamid=%23%21%3A%3Ar%3Da%2Fb%2Cm%3Dpublish', '#!::r=a/b,m=publish'],
  ['?streamid=#!::r=a?x=%41&y=b+c@d,m=publish&latency=500', '#!::r=a?x=%41&y=b+c@d,m=publish'],
  ['?mode=caller&streamid=publish:a:u:p&pkt_size=1316', 'publish:a:u:p'],
  ['?unknown=1&streamId=LiveApp/abc&', 'LiveApp/abc'],
])('the URL suffix "%s" gives the stream id %s', (suffix, streamId) => {
  expect(buildTypedEndpoint({ serverUrl: SRT_URL + suffix })).toMatchObject({ streamId });
});

test.each(['#!::r=a,m=publish', 'publish:a'])(
  'the key %s is sent as the stream id',
  (streamKey) => {
    expect(buildTypedEndpoint({ serverUrl: SRT_URL, streamKey })).toMatchObject({
      streamId: streamKey,
    });
  },
);

test('the login goes into the stream id', () => {
  expect(buildTypedEndpoint({ serverUrl: SRT_URL, ...LOGIN })).toMatchObject({
    streamId: '#!::r=booth-key,m=publish,u=booth,s=s3cret',
  });
});

test.each([
  ['publish:a', 'publish:a:booth:s3cret'],
  ['#!::r=a,m=publish', '#!::r=a,m=publish,u=booth,s=s3cret'],
  ['publish:a:u:p', 'publish:a:u:p'],
  ['#!::u=admin,r=a,m=publish', '#!::u=admin,r=a,m=publish'],
  ['LiveApp/abc', 'LiveApp/abc'],
])('with a login, streamid=%s is sent as %s', (typedStreamId, streamId) => {
  const serverUrl = `${SRT_URL}?streamid=${typedStreamId}&pkt_size=1316`;
  expect(buildTypedEndpoint({ serverUrl, ...LOGIN })).toMatchObject({ streamId });
});

test('a playback stream id is refused as the key too', () => {
  const input = { serverUrl: SRT_URL, streamKey: '#!::r=live/booth,m=request' };
  expect(() => buildTypedEndpoint(input)).toThrow('srtPlayback');
});

test('a password with a comma selects the colon-separated syntax', () => {
  expect(buildTypedEndpoint({ serverUrl: SRT_URL, ...LOGIN, password: 'a,b' })).toMatchObject({
    streamId: 'publish:booth-key:booth:a,b',
  });
});

test('placeholders in a stream id take the login unencoded', () => {
  const serverUrl = `${SRT_URL}?streamid=publish:a:{user}:{pass}`;
  expect(buildTypedEndpoint({ serverUrl, ...LOGIN, password: '$&@' })).toMatchObject({
    streamId: 'publish:a:booth:$&@',
  });
});

test.each([
  ['', 1500],
  ['?latency=120', 120],
  ['?latency=8000', 8000],
  ['?latency=120000', 120],
  ['?latency=2000000', 2000],
  ['?mode=caller&poll-timeout=100&latency=300&localport=7001', 300],
  ['?latency=120&peerlatency=900', 900],
])('the query "%s" gives a latency of %d ms', (query, latencyMs) => {
  expect(buildTypedEndpoint({ serverUrl: SRT_URL + query })).toMatchObject({ latencyMs });
});

test('`&amp;` from an HTML page does not put the passphrase into the clear-text stream id', () => {
  const serverUrl = `${SRT_URL}?streamid=publish:a&amp;passphrase=correct-horse`;
  expect(buildTypedEndpoint({ serverUrl })).toMatchObject({
    streamId: 'publish:a',
    passphrase: 'correct-horse',
  });
});

test.each([
  ['correct+horse&battery', 'correct+horse&battery'],
  ['correct%20horse', 'correct horse'],
  ['100%-correct', '100%-correct'],
])('passphrase=%s gives the secret "%s"', (text, passphrase) => {
  const endpoint = buildTypedEndpoint({ serverUrl: `${SRT_URL}?passphrase=${text}&pbkeylen=16` });
  expect(endpoint).toMatchObject({ passphrase, secrets: expect.arrayContaining([passphrase]) });
});
