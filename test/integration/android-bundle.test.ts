import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../support/expo-cli';
import { withTemporaryDirectory } from '../support/temporary-directory';

const EXPORT_TIMEOUT_MS = 600_000;

let sourcePaths: string[];

beforeAll(async () => {
  sourcePaths = await withTemporaryDirectory(async (directory) => {
    await runExpo([
      'export',
      '--platform=android',
      '--source-maps',
      '--no-bytecode',
      '--no-minify',
      `--output-dir=${directory}`,
    ]);
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
    const mapName = fileNames.find((name) => name.endsWith('.map'))!;
    return JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')).sources;
  });
}, EXPORT_TIMEOUT_MS);

test.each(['/index.tsx', '/src/phone/phone-services.ts', '/src/app/broadcast.tsx'])(
  'the Android bundle holds %s',
  (sourcePath) => {
    expect(sourcePaths).toContain(sourcePath);
  },
);

test('the Android bundle holds nothing from dev, test, bench or tools', () => {
  expect(sourcePaths.filter((name) => /^\/(dev|test|bench|tools)\//.test(name))).toEqual([]);
});

test('the Android bundle holds none of the libraries of the desktop stand-ins', () => {
  const pattern = /node_modules\/(sql\.js|react-native-web|mediabunny|mpegts\.js|ws)\//;
  expect(sourcePaths.filter((name) => pattern.test(name))).toEqual([]);
});
