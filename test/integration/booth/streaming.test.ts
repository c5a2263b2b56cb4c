import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

import { type Ingest, startIngest } from '../../../dev/ingest/ingest';
import { type BoothFlags, listFragmentPaths } from '../../support/booth';
import { createClip, getDecodeErrors } from '../../support/media';
import { FRAME_RATE, readVideoHashes, setUpBoothFixture } from './fixture';

const fixture = setUpBoothFixture();

describe('with the stand-in ingest', () => {
  let ingest: Ingest;

  beforeEach(async () => {
    ingest = await startIngest({ outputDirectory: fixture.directory });
  });
  afterEach(() => ingest.close());

  function startStreaming(flags: BoothFlags = {}) {
    return fixture.startBooth({
      url: ingest.details.rtmpUrl,
      key: ingest.details.streamKey,
      ...flags,
    });
  }

  test('a 12 s outage is detected in about 5 s, ends automatically and loses no recorded frame', async () => {
    const booth = startStreaming({ seconds: 42 });
    await booth.waitForEvent({ state: 'live' });
    await ingest.setConditions({ paused: true });
    const outageStartMs = performance.now();
    await sleep(12_000);
    await ingest.setConditions({ paused: false });
    const { events } = await booth.exit;

    const states = booth.findEvents({ event: 'stateChanged' });
    expect(states.map(({ state }) => state).join()).toBe(
      'starting,live,reconnecting,live,stopping,ended',
    );
    expect(states[2]!.receivedAtMs - outageStartMs).toBeLessThan(6000);
    expect(events.at(-1)).toMatchObject({ event: 'summary', reconnectCount: 1 });
    expect(await readVideoHashes(listFragmentPaths(fixture.dataDirectory))).toEqual(
      await fixture.getExpectedHashes(42 * FRAME_RATE),
    );
  });

  test('a wrong key gives one auth error and no retry', async () => {
    const booth = startStreaming({ key: 'wrong-key', seconds: 5 });
    await booth.exit;

    expect(booth.findEvents({ event: 'error' })).toMatchObject([{ code: 'auth' }]);
    expect(ingest.getConnectionCount()).toBe(1);
  });

  test('a weak link moves the stream, but not the recording, to a lower-rate input', async () => {
    const lowRatePath = await createClip({ bFrameCount: 2, bitrateKbps: 500 });
    await ingest.setConditions({ uploadKbps: 700 });
    await startStreaming({ input: [lowRatePath, fixture.clipPath], seconds: 12 }).exit;

    const streamedHashes = await readVideoHashes(await ingest.waitForSavedStreams());
    expect(await readVideoHashes([lowRatePath])).toContain(streamedHashes.at(-FRAME_RATE));
    expect(await readVideoHashes(listFragmentPaths(fixture.dataDirectory))).toEqual(
      await fixture.getExpectedHashes(12 * FRAME_RATE),
    );
  });
});

test('FFmpeg as the server gets a stream that decodes', async () => {
  const url = `rtmp://127.0.0.1:${await getPort()}/live`;
  const outputPath = path.join(fixture.directory, 'received.flv');
  const listen = ['-v', 'fatal', '-listen', '1', '-i', `${url}/key`, '-c', 'copy', outputPath];
  const server = spawn('ffmpeg', listen, {
    stdio: 'ignore',
    timeout: 60_000,
    killSignal: 'SIGKILL',
  });
  const booth = fixture.startBooth({ url, key: 'key', seconds: 6 });
  await Promise.all([booth.exit, once(server, 'exit')]);

  expect(booth.findEvents({ state: 'live' })).toHaveLength(1);
  expect(await getDecodeErrors(outputPath)).toBe('');
  expect((await readVideoHashes([outputPath])).length).toBeGreaterThan(5 * FRAME_RATE);
});

test('an unreachable server is named, and the session still records', async () => {
  const url = `rtmp://127.0.0.1:${await getPort()}/live`;
  const booth = fixture.startBooth({ url, key: 'key', seconds: 2 });
  await booth.exit;

  expect(booth.findEvents({ event: 'error' })[0]).toMatchObject({
    code: 'network',
    cause: 'unreachable',
  });
  expect(await readVideoHashes(listFragmentPaths(fixture.dataDirectory))).toHaveLength(
    2 * FRAME_RATE,
  );
});

test('a web server in place of an RTMP server is named as the wrong protocol', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `rtmp://127.0.0.1:${(server.address() as AddressInfo).port}/live`;
  const booth = fixture.startBooth({ url, key: 'key', seconds: 2 });
  await booth.exit;
  server.close();

  expect(booth.findEvents({ event: 'error' })[0]).toMatchObject({
    code: 'network',
    cause: 'protocol',
  });
});
