import { basename, dirname, join, resolve } from 'node:path';

import {
  type DirectoryName,
  isHandOverDirectoryName,
  isPartManifestName,
  MANIFEST_FILE_NAME,
  parseDirectoryName,
} from '../../src/hand-over/files/file-names';
import type { DirectoryListing } from './list-files';
import { hashBytes, readDocument } from './read-file';

export interface ManifestEntry {
  sha256: string;
  /** Absolute. */
  path: string;
}

export interface Manifest extends DirectoryName {
  directory: string;
  fingerprint: string;
  entries: ManifestEntry[];
  /** The entries whose hash is the fingerprint of another part. */
  partEntries: ManifestEntry[];
  invalidLineNumbers: number[];
}

/** `*` marks binary mode, which `sha256sum` writes on Windows. */
const LINE_PATTERN = /^([\da-f]{64}) [ *](.+)$/i;

/** Includes a directory that has a hand-over's name but has lost its manifest. */
export function findHandOverDirectories({ fileSizes }: DirectoryListing): string[] {
  const directories = [...fileSizes.keys()]
    .filter(
      (path) =>
        basename(path) === MANIFEST_FILE_NAME || isHandOverDirectoryName(basename(dirname(path))),
    )
    .map((path) => dirname(path));
  return [...new Set(directories)].sort();
}

export function readManifest(listing: DirectoryListing, directory: string): Manifest | null {
  const bytes = readDocument(listing, join(directory, MANIFEST_FILE_NAME));
  if (!bytes) return null;

  const manifest: Manifest = {
    ...parseDirectoryName(basename(directory)),
    directory,
    fingerprint: hashBytes(bytes),
    entries: [],
    partEntries: [],
    invalidLineNumbers: [],
  };
  const lines = new TextDecoder().decode(bytes).split(/\r?\n/);
  for (const [index, line] of lines.entries()) {
    const [, sha256, path] = LINE_PATTERN.exec(line.trim()) ?? [];
    if (sha256 && path) {
      const entry = { sha256: sha256.toLowerCase(), path: resolve(directory, path) };
      manifest.entries.push(entry);
      if (isPartManifestName(path)) manifest.partEntries.push(entry);
    } else if (line.trim() !== '') {
      manifest.invalidLineNumbers.push(index + 1);
    }
  }
  return manifest;
}
