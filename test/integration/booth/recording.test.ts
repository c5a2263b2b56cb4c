import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { listFragmentPaths } from '../../support/booth';
import { createClip, getDecodeErrors, readDurationSec } from '../../support/media';
import { FRAME_RATE, readVideoHashes, setUpBoothFixture } from './fixture';

const fixture = setUpBoothFixture();

/** Kills a recording booth, and returns the seconds of video that it had been given. */
async function recordAndKill() {
  const booth = fixture.startBooth({});
  const secondTick = await booth.waitForEvent({ event: 'metrics' }, { occurrence: 2 });
  await sleep(1300);
  const capturedSec = 4 + (performance.now() - secondTick.receivedAtMs) / 1000;
  await booth.stop('SIGKILL');
  return capturedSec;
}

test('25 minutes give three fragments in their hour directories, with every frame once', async () => {
  const input = await createClip({ size: '160x90', bitrateKbps: 50, frameRate: 5, bFrameCount: 2 });
  await fixture.startBooth({ input, seconds: 1500, speed: 500, clock: '2027-04-19T09:55:00' }).exit;

  const fragmentPaths = listFragmentPaths(fixture.dataDirectory);
  expect(fragmentPaths.map((file) => path.relative(fixture.dataDirectory, file))).toEqual([
    expect.stringMatching(/^Recordings\/2027-04-19\/09\/AC45_PS112_20270419-09550\d\.mp4$/),
    expect.stringMatching(/^Recordings\/2027-04-19\/10\/AC45_PS112_20270419-10050\d\.mp4$/),
    expect.stringMatching(/^Recordings\/2027-04-19\/10\/AC45_PS112_20270419-10150\d\.mp4$/),
  ]);
  const durationsSec = await Promise.all(fragmentPaths.map(readDurationSec));
  expect(durationsSec.map(Math.round)).toEqual([600, 600, 300]);
  expect(await readVideoHashes(fragmentPaths)).toEqual(
    await fixture.getExpectedHashes(7500, input),
  );
});

test('after SIGKILL the open file plays as it lies and lacks at most 0.25 s', async () => {
  const capturedSec = await recordAndKill();

  const fragmentPaths = listFragmentPaths(fixture.dataDirectory);
  const recordedSec = (await readVideoHashes(fragmentPaths)).length / FRAME_RATE;
  expect(await getDecodeErrors(fragmentPaths[0]!)).toBe('');
  expect(capturedSec - recordedSec).toBeLessThanOrEqual(0.25);
});

test('only the first start after SIGKILL has a fragment to recover', async () => {
  await recordAndKill();

  const first = await fixture.startBooth({ seconds: 0 }).exit;
  const second = await fixture.startBooth({ seconds: 0 }).exit;
  expect(first).toMatchObject({ exitCode: 0, events: [{ event: 'recovered', count: 1 }] });
  expect(second).toMatchObject({ exitCode: 0, events: [{ event: 'recovered', count: 0 }] });
});

test('a fragment is recovered although the database is corrupt', async () => {
  await recordAndKill();
  writeFileSync(path.join(fixture.dataDirectory, 'database.sqlite'), 'not a database');

  const result = await fixture.startBooth({ seconds: 0 }).exit;
  expect(result).toMatchObject({ exitCode: 0, events: [{ event: 'recovered', count: 1 }] });
});

test('Ctrl-C closes the fragment and prints the summary', async () => {
  const booth = fixture.startBooth({});
  await booth.waitForEvent({ event: 'metrics' });

  const { exitCode, events } = await booth.stop('SIGINT');
  expect(exitCode).toBe(0);
  expect(events.slice(-3)).toMatchObject([
    { event: 'fragmentClosed', path: listFragmentPaths(fixture.dataDirectory)[0] },
    { event: 'stateChanged', state: 'ended' },
    { event: 'summary', reconnectCount: 0, liveSeconds: 0 },
  ]);
});

test('a directory with spaces and Devanagari takes an auxiliary booth typed in Devanagari digits', async () => {
  const data = path.join(fixture.directory, 'मतदान केंद्र');
  await fixture.startBooth({ data, ac: ' ०१६', ps: '१०७a', seconds: 1 }).exit;

  expect(listFragmentPaths(data)).toEqual([expect.stringContaining('/AC16_PS107A_')]);
});

test('--hand-over writes a hand-over that verify accepts with its fingerprint', async () => {
  const booth = fixture.startBooth({ seconds: 1, 'hand-over': true });
  const { fingerprint } = await booth.waitForEvent({ event: 'handOver' });

  const args = ['run', '-s', 'verify', '--', fixture.dataDirectory, `--fingerprint=${fingerprint}`];
  expect(() => execFileSync('npm', args, { stdio: 'pipe' })).not.toThrow();
});
