import { createHash } from 'node:crypto';
import { createReadStream, readFileSync } from 'node:fs';

import type { DirectoryListing } from './list-files';

/** A manifest, journal or report of a 21-hour day with 10,000 breaks is under a third of this. */
const MAX_DOCUMENT_BYTES = 16_000_000;
const READ_BLOCK_BYTES = 1024 * 1024;

/** Null if `path` is not a readable regular file within the size limit. */
export function readDocument(listing: DirectoryListing, path: string): Buffer | null {
  const sizeBytes = listing.fileSizes.get(path) ?? Infinity;
  try {
    return sizeBytes <= MAX_DOCUMENT_BYTES ? readFileSync(path) : null;
  } catch {
    return null;
  }
}

export function hashBytes(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The stream reads the next block on another thread while this one is hashed. */
export async function hashFile(path: string, onRead: (byteCount: number) => void): Promise<string> {
  const hash = createHash('sha256');
  for await (const block of createReadStream(path, { highWaterMark: READ_BLOCK_BYTES })) {
    hash.update(block);
    onRead(block.length);
  }
  return hash.digest('hex');
}
