import { join, relative } from 'node:path';

import { MANIFEST_FILE_NAME } from '../../src/hand-over/files/file-names';
import { formatFingerprint } from '../../src/hand-over/files/fingerprint';
import { checkHandOver } from './check-hand-over';
import { countProblems, type Finding } from './finding';
import { listFiles } from './list-files';
import { findHandOverDirectories, type Manifest, readManifest } from './manifest';
import { Progress } from './progress';
import { hasFingerprint, selectManifests } from './select-manifests';
import { checkUnlistedFiles } from './unlisted-files';

/** Prints each hand-over's result as it is ready. Resolves to true if there is no problem. */
export async function verifyDirectory(root: string, fingerprints: string[]): Promise<boolean> {
  const listing = listFiles(root);
  const directories = findHandOverDirectories(listing);
  const allManifests = directories.flatMap((directory) => readManifest(listing, directory) ?? []);
  const manifests = selectManifests(allManifests, fingerprints);

  const entries = manifests.flatMap((manifest) => manifest.entries);
  const totalBytes = entries.reduce((sum, { path }) => sum + (listing.fileSizes.get(path) ?? 0), 0);
  const progress = new Progress(totalBytes);
  const onRead = (byteCount: number): void => progress.addBytes(byteCount);

  let problemCount = 0;
  for (const manifest of manifests) {
    const findings = await checkHandOver({ root, listing, manifests, onRead }, manifest);
    problemCount += countProblems(findings);
    progress.clearLine();
    const result = countProblems(findings) === 0 ? 'INTACT' : 'FAILED';
    printLine(root, result, manifest.directory, describeManifest(manifest, fingerprints));
    printFindings(root, findings);
  }

  const findings: Finding[] = [
    ...listing.unreadableDirectories.map((path): Finding => ({ kind: 'UNREADABLE', path })),
    ...findMissingManifests(directories, allManifests),
    ...allManifests.filter((manifest) => !manifests.includes(manifest)).map(describeSkippedVersion),
    ...checkUnlistedFiles(listing, { all: allManifests, checked: manifests }),
    ...findUnmatchedFingerprints(root, manifests, fingerprints),
  ];
  problemCount += countProblems(findings);
  printFindings(root, findings);

  if (directories.length === 0) {
    console.log(`FAILED: no hand-over (no ${MANIFEST_FILE_NAME} file) was found in ${root}`);
    return false;
  }
  const handOverCount = manifests.filter((manifest) => manifest.partNumber === 1).length;
  const totals = `${handOverCount} hand-over(s), ${entries.length} file(s), ${problemCount} problem(s)`;
  console.log(`\n${problemCount === 0 ? 'OK' : 'FAILED'}: ${totals}`);
  return problemCount === 0;
}

function describeManifest(manifest: Manifest, fingerprints: string[]): string {
  if (manifest.partNumber > 1) return 'covered by the fingerprint of part 1';
  const receipt = hasFingerprint(manifest, fingerprints) ? 'matches' : 'compare it with';
  return `fingerprint ${formatFingerprint(manifest.fingerprint)}, ${receipt} the receipt`;
}

function describeSkippedVersion({ directory }: Manifest): Finding {
  return {
    kind: 'NOTE',
    path: directory,
    detail: 'another version; give its fingerprint to check it',
  };
}

function findMissingManifests(directories: string[], manifests: Manifest[]): Finding[] {
  const readDirectories = new Set(manifests.map((manifest) => manifest.directory));
  return directories
    .filter((directory) => !readDirectories.has(directory))
    .map((directory) => ({
      kind: 'MISSING',
      path: join(directory, MANIFEST_FILE_NAME),
      detail: 'absent, unreadable or too large',
    }));
}

function findUnmatchedFingerprints(
  root: string,
  manifests: Manifest[],
  fingerprints: string[],
): Finding[] {
  return fingerprints
    .filter((digits) => !manifests.some((manifest) => hasFingerprint(manifest, [digits])))
    .map((digits) => ({
      kind: 'FINGERPRINT',
      path: root,
      detail: `no ${MANIFEST_FILE_NAME} has ${formatFingerprint(digits)}: it was rewritten or not copied, or this is mistyped`,
    }));
}

function printFindings(root: string, findings: Finding[]): void {
  for (const { kind, path, detail } of findings) printLine(root, kind, path, detail);
}

function printLine(root: string, label: string, path: string, detail?: string): void {
  const line = `${label.padEnd(12)}${relative(root, path) || root}${detail ? ` (${detail})` : ''}`;
  // A control character in a file name could forge or erase a line of this output.
  console.log(line.replace(/\p{Cc}/gu, '?'));
}
