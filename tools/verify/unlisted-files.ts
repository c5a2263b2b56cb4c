import { dirname, join } from 'node:path';

import {
  JOURNAL_FILE_NAME,
  MANIFEST_FILE_NAME,
  REPORT_FILE_NAME,
} from '../../src/hand-over/files/file-names';
import type { Finding } from './finding';
import { readJournalFiles } from './journal';
import type { DirectoryListing } from './list-files';
import type { Manifest } from './manifest';

/**
 * An unlisted file in a date directory of a checked hand-over is extra, unless a journal declares
 * it. Files elsewhere, such as a trial day's footage, are counted in a note for each directory.
 */
export function checkUnlistedFiles(
  listing: DirectoryListing,
  manifests: { all: Manifest[]; checked: Manifest[] },
): Finding[] {
  const listedPaths = new Set([
    ...manifests.all.flatMap(listDocumentPaths),
    ...manifests.checked.flatMap(({ entries }) => entries.map((entry) => entry.path)),
  ]);
  const dateDirectories = new Set(manifests.checked.flatMap(listDateDirectories));
  const declaredNames = new Set(
    manifests.checked
      .flatMap((manifest) => readJournalFiles(listing, manifest))
      .filter(({ status }) => status === 'unrelated' || status === 'unreadable')
      .map(({ file }) => getHourAndName(file)),
  );

  const findings: Finding[] = [];
  const uncoveredCounts = new Map<string, number>();
  for (const path of [...listing.fileSizes.keys()].sort()) {
    if (listedPaths.has(path)) continue;
    if (hasAncestorIn(dateDirectories, path) && !declaredNames.has(getHourAndName(path))) {
      findings.push({ kind: 'EXTRA', path });
    } else {
      uncoveredCounts.set(dirname(path), (uncoveredCounts.get(dirname(path)) ?? 0) + 1);
    }
  }
  for (const [path, fileCount] of uncoveredCounts) {
    const detail = `${fileCount} file(s) here belong to no hand-over and were not checked`;
    findings.push({ kind: 'NOTE', path, detail });
  }
  return findings;
}

function listDocumentPaths(manifest: Manifest): string[] {
  const names =
    manifest.partNumber === 1
      ? [MANIFEST_FILE_NAME, JOURNAL_FILE_NAME, REPORT_FILE_NAME]
      : [MANIFEST_FILE_NAME];
  return [
    ...names.map((name) => join(manifest.directory, name)),
    ...manifest.partEntries.map((entry) => entry.path),
  ];
}

/** Footage and documents are both two levels below their date directory. */
function listDateDirectories({ directory, entries }: Manifest): string[] {
  return [dirname(directory), ...entries.map(({ path }) => dirname(dirname(path)))];
}

function hasAncestorIn(directories: Set<string>, path: string): boolean {
  const parent = dirname(path);
  return parent !== path && (directories.has(parent) || hasAncestorIn(directories, parent));
}

function getHourAndName(path: string): string {
  return path.split(/[/\\]/).slice(-2).join('/');
}
