import { existsSync } from 'node:fs';
import path from 'node:path';

import { spawnBooth } from '../../support/booth';
import { setUpBoothFixture } from './fixture';

const fixture = setUpBoothFixture();

test.each([
  [{ url: 'http://127.0.0.1', key: 'key' }, '--url: The server URL must start with rtmp://'],
  [{ url: 'rtmp://127.0.0.1/live' }, '--key: '],
  [{ ac: '12345' }, '--ac: Use 1 to 4 digits.'],
  [{ bitrate: 3000 }, 'Allowed choices are 1000, 2000, 4000'],
  [{ seconds: 'ten' }, 'Expected a number'],
  [{ clock: '19/04/2027' }, 'Expected a time like'],
  [{ ca: 'package.json' }, 'Expected a PEM certificate'],
  [{ input: 'missing.mp4' }, 'missing.mp4'],
  [{ input: 'package.json' }, 'package.json is not an MP4 with H.264 video and AAC audio.'],
])('%j is refused with its cause before anything is written', async (flags, expectedMessage) => {
  const result = await fixture.startBooth({ seconds: 0, ...flags }).exit;

  expect(result).toEqual({
    exitCode: 1,
    events: [],
    stderr: expect.stringContaining(expectedMessage),
  });
  expect(existsSync(fixture.dataDirectory)).toBe(false);
});

test('a data directory that cannot be created is named', async () => {
  const data = path.join(fixture.clipPath, 'data');
  const result = await fixture.startBooth({ data }).exit;

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`Cannot write to ${data}`),
  });
});

test('a missing JDK is named in one line', async () => {
  const flags = { input: fixture.clipPath, data: fixture.dataDirectory };
  const result = await spawnBooth(flags, ['env', `PATH=${fixture.directory}`]).exit;

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: 'error: Install JDK 17: "java" was not found on PATH.\n',
  });
});

test('a second booth in the same directory is refused', async () => {
  await fixture.startBooth({}).waitForEvent({ state: 'recordingOnly' });
  const result = await fixture.startBooth({ seconds: 0 }).exit;

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('is in use by another copy'),
  });
});
