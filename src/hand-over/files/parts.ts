import { lightFormat } from 'date-fns/lightFormat';

import type { Engine } from '../../../modules/webcast';
import { tryPrepareDirectory } from '../../recordings/writable-directory';
import { formatFileNamePrefix } from '../../setup/overlay';
import type { BoothDay } from '../timeline/types';
import type { CopySource } from '../types';
import { DIRECTORY_NAME_PREFIX, formatDirectoryName } from './file-names';
import { isInManifest } from './file-status';
import type { InventoryFile } from './inventory';

/** The day's footage under one `Recordings` directory. A manifest cannot span two volumes. */
export interface Part extends Pick<InventoryFile, 'storageTarget' | 'rootDirectory' | 'date'> {
  files: InventoryFile[];
  /** False on a card that has become read-only. Its manifest then exists only in part 1. */
  writable: boolean;
}

/** Each part's `date` is that of its first file. */
export async function splitIntoParts(engine: Engine, files: InventoryFile[]): Promise<Part[]> {
  const partsByRoot = new Map<string, Part>();
  for (const file of files.filter(({ status }) => isInManifest(status))) {
    const { storageTarget, rootDirectory, date } = file;
    const part = partsByRoot.get(rootDirectory) ?? {
      storageTarget,
      rootDirectory,
      date,
      files: [],
      writable: await tryPrepareDirectory(engine, rootDirectory),
    };
    part.files.push(file);
    partsByRoot.set(rootDirectory, part);
  }
  return [...partsByRoot.values()];
}

export function getPartDirectory(
  day: BoothDay,
  part: Part,
  numbers: { version: number; partNumber: number },
): string {
  const startTime = lightFormat(day.start.wallTimeMs, 'yyyyMMdd-HHmmss');
  const stem = `${DIRECTORY_NAME_PREFIX}${formatFileNamePrefix(day.election)}_${startTime}`;
  return `${part.rootDirectory}/${part.date}/${formatDirectoryName({ stem, ...numbers })}`;
}

/** Relative to the part's directory. It omits the part's own date, which a copy may rename. */
export function getManifestPath(part: Part, file: InventoryFile): string {
  return file.date === part.date
    ? `..${file.relativePath.slice(file.date.length)}`
    : `../../${file.relativePath}`;
}

export function getCopySource({ storageTarget, rootDirectory, date, files }: Part): CopySource {
  const dates = new Set([date, ...files.map((file) => file.date)]);
  return { storageTarget, rootDirectory, dates: [...dates] };
}
