/** A fragment's path is `{root}/YYYY-MM-DD/HH/{prefix}_{YYYYMMDD-HHMMSS}[_n].mp4`. */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { Volume } from '../../modules/webcast';

const HOUR_FOLDER_PATTERN = /\/(\d{4}-\d{2}-\d{2}\/(?:[01]\d|2[0-3]))\/[^/]+$/;
const FILE_NAME_PATTERN = /^(.+)_(\d{8})-(\d{6})(?:_\d+)?\.mp4$/;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function isInDirectory(path: string, directory: string): boolean {
  return path.startsWith(`${directory}/`);
}

export function listRootDirectories(volume: Volume): string[] {
  return [volume.publicDirectory, volume.appDirectory];
}

/** Undefined if `path` is on none of `volumes`. */
export function findRootDirectory(volumes: Volume[], path: string): string | undefined {
  return volumes.flatMap(listRootDirectories).find((directory) => isInDirectory(path, directory));
}

export function parseHourFolder(path: string): string | null {
  return HOUR_FOLDER_PATTERN.exec(path)?.[1] ?? null;
}

/** Null unless the recorder could have produced this file name. */
export function parseFileName(path: string): { prefix: string; startTime: Date } | null {
  const [, prefix, date, time] = FILE_NAME_PATTERN.exec(getFileName(path)) ?? [];
  const startTime = parseISO(`${date}T${time}`);
  return prefix && isValid(startTime) ? { prefix, startTime } : null;
}

/** The local time in the file name or, for a renamed file, the start of its hour directory. */
export function parseStartTime(path: string): Date | null {
  const hourStart = parseISO(parseHourFolder(path)?.replace('/', 'T') ?? '');
  return parseFileName(path)?.startTime ?? (isValid(hourStart) ? hourStart : null);
}
