import { basename, dirname } from 'node:path';

import { isPartManifestName } from '../../src/hand-over/files/file-names';
import type { Manifest, ManifestEntry } from './manifest';

export function hasFingerprint(manifest: Manifest, fingerprints: string[]): boolean {
  return fingerprints.some((digits) => manifest.fingerprint.startsWith(digits));
}

/** The hash of each returned entry is the fingerprint of another part. */
export function listPartEntries(manifest: Manifest): ManifestEntry[] {
  return manifest.entries.filter((entry) => isPartManifestName(basename(entry.path)));
}

/** Selects each hand-over's version on the receipt, or else its latest, with that version's parts. */
export function selectManifests(manifests: Manifest[], fingerprints: string[]): Manifest[] {
  const firstParts = manifests.filter((manifest) => manifest.partNumber === 1);
  const selectedFirstParts = firstParts.filter((manifest) => {
    const versions = firstParts.filter((other) => isSameHandOver(manifest, other));
    return versions.some((version) => hasFingerprint(version, fingerprints))
      ? hasFingerprint(manifest, fingerprints)
      : versions.every(({ version }) => version <= manifest.version);
  });

  const knownParts = collectPartFingerprints(firstParts);
  const selectedParts = collectPartFingerprints(selectedFirstParts);
  return manifests.filter((manifest) =>
    manifest.partNumber === 1
      ? selectedFirstParts.includes(manifest)
      : selectedParts.has(manifest.fingerprint) || !knownParts.has(manifest.fingerprint),
  );
}

export function collectPartFingerprints(manifests: Manifest[]): Set<string> {
  return new Set(manifests.flatMap(listPartEntries).map((entry) => entry.sha256));
}

function isSameHandOver(first: Manifest, second: Manifest): boolean {
  return first.stem === second.stem && dirname(first.directory) === dirname(second.directory);
}
