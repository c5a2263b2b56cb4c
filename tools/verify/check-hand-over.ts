import { isAbsolute, join, relative, sep } from 'node:path';

import { JOURNAL_FILE_NAME, MANIFEST_FILE_NAME } from '../../src/hand-over/files/file-names';
import { isIntact } from '../../src/hand-over/files/file-status';
import { checkReport } from './check-report';
import type { Finding } from './finding';
import { readJournalFiles } from './journal';
import type { DirectoryListing } from './list-files';
import type { Manifest, ManifestEntry } from './manifest';
import { hashFile } from './read-file';
import { hasPart } from './select-manifests';

interface CheckContext {
  root: string;
  listing: DirectoryListing;
  /** All manifests that this run checks. */
  manifests: Manifest[];
  onRead(byteCount: number): void;
}

/** Reads one file at a time, because parallel reads slow down hard disks and memory cards. */
export async function checkHandOver(context: CheckContext, manifest: Manifest): Promise<Finding[]> {
  const findings = checkManifestLines(manifest);
  for (const entry of manifest.entries) findings.push(...(await checkEntry(context, entry)));
  if (manifest.partNumber > 1) return [...findings, ...checkFirstPartPresent(context, manifest)];
  return [
    ...findings,
    ...checkOtherPartsPresent(context, manifest),
    ...checkReport(context.listing, manifest),
    ...listDeclaredFaults(context, manifest),
  ];
}

function checkManifestLines({ directory, entries, invalidLineNumbers }: Manifest): Finding[] {
  const path = join(directory, MANIFEST_FILE_NAME);
  const [lineNumber] = invalidLineNumbers;
  if (lineNumber !== undefined) {
    return [{ kind: 'CHANGED', path, detail: `line ${lineNumber} is not a hash and a file name` }];
  }
  return entries.length === 0 ? [{ kind: 'CHANGED', path, detail: 'it lists no file' }] : [];
}

async function checkEntry(
  context: CheckContext,
  { path, sha256 }: ManifestEntry,
): Promise<Finding[]> {
  const sizeBytes = context.listing.fileSizes.get(path);
  if (!isInside(context.root, path)) {
    const detail =
      'outside the given folder, so not read; give a folder that holds the footage too';
    return [{ kind: 'MISSING', path, detail }];
  }
  if (sizeBytes === undefined) return [{ kind: 'MISSING', path }];
  if (sizeBytes === null) return [{ kind: 'UNREADABLE', path, detail: 'a link or a special file' }];
  try {
    return (await hashFile(path, context.onRead)) === sha256 ? [] : [{ kind: 'CHANGED', path }];
  } catch (error) {
    return [{ kind: 'UNREADABLE', path, detail: (error as NodeJS.ErrnoException).code }];
  }
}

function checkFirstPartPresent({ manifests }: CheckContext, manifest: Manifest): Finding[] {
  if (manifests.some((firstPart) => hasPart(firstPart, manifest))) return [];
  const detail = 'no part 1 lists this part; copy the footage from the phone’s other storage too';
  return [{ kind: 'MISSING', path: manifest.directory, detail }];
}

function checkOtherPartsPresent({ manifests }: CheckContext, manifest: Manifest): Finding[] {
  const detail = 'the footage that this file lists; copy it from the phone’s other storage';
  return manifest.partEntries
    .filter(({ sha256 }) => !manifests.some((other) => other.fingerprint === sha256))
    .map(({ path }) => ({ kind: 'MISSING', path, detail }));
}

function listDeclaredFaults({ listing }: CheckContext, manifest: Manifest): Finding[] {
  const path = join(manifest.directory, JOURNAL_FILE_NAME);
  return readJournalFiles(listing, manifest)
    .filter(({ status }) => status !== 'unrelated' && !isIntact(status))
    .map(({ file, status }) => ({
      kind: 'NOTE',
      path,
      detail: `${file} was already ${status} when the hand-over was prepared`,
    }));
}

function isInside(directory: string, path: string): boolean {
  const relativePath = relative(directory, path);
  return relativePath.split(sep)[0] !== '..' && !isAbsolute(relativePath);
}
