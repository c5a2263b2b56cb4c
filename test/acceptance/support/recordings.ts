import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import type { DevServer } from '../../../dev/server/dev-server';
import { listFragmentPaths } from '../../support/booth';

/** The paths of a volume's fragments, oldest first. */
export function listVolumeFragmentPaths(
  devServer: DevServer,
  volume: 'internal' | 'sd' = 'internal',
) {
  const directory = path.join(devServer.storageDirectory, volume);
  return existsSync(directory) ? listFragmentPaths(directory) : [];
}

/** The file to which the `ingest` fixture saves the first stream, while it receives it. */
export function getFirstStreamPath(dataDirectory: string) {
  return path.join(dataDirectory, 'received', 'stream-1.flv');
}

export async function expectFileToGrow(filePath: string) {
  const initialSizeBytes = statSync(filePath).size;
  await expect.poll(() => statSync(filePath).size).toBeGreaterThan(initialSizeBytes);
}
