import { basename, dirname, join } from 'node:path';

import {
  JOURNAL_FILE_NAME,
  MANIFEST_FILE_NAME,
  REPORT_FILE_NAME,
} from '../../src/hand-over/files/file-names';
import type { Finding } from './finding';
import { readJournalFiles } from './journal';
import type { DirectoryListing } from './list-files';
import type { Manifest } from './manifest';

/** The app's root directory, which holds date directories and no files. */
const RECORDINGS_DIRECTORY_NAME = 'Recordings';

/**
 * An unlisted file is extra if it is directly in the app's root, or in a date directory of a checked
 * hand-over whose journal does not declare it. Files elsewhere, such as a trial day's footage, are
 * named in a note for each directory.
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
  const uncheckedNames = new Map<string, string[]>();
  for (const path of [...listing.fileSizes.keys()].sort()) {
    if (listedPaths.has(path)) continue;
    const directory = dirname(path);
    const isExtra = hasAncestorIn(dateDirectories, path)
      ? !declaredNames.has(getHourAndName(path))
      : basename(directory) === RECORDINGS_DIRECTORY_NAME;
    if (isExtra) {
      findings.push({ kind: 'EXTRA', path });
    } else {
      if (!uncheckedNames.has(directory)) uncheckedNames.set(directory, []);
      uncheckedNames.get(directory)?.push(basename(path));
    }
  }
  for (const [path, names] of uncheckedNames) {
    const detail = `${names.length} file(s) here belong to no hand-over and were not checked: ${names.join(', ')}`;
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
