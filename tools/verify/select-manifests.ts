import { dirname } from 'node:path';

import type { Manifest } from './manifest';

export function hasFingerprint(manifest: Manifest, fingerprints: string[]): boolean {
  return fingerprints.some((digits) => manifest.fingerprint.startsWith(digits));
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

  return manifests.filter((manifest) => {
    if (manifest.partNumber === 1) return selectedFirstParts.includes(manifest);
    const owners = firstParts.filter(
      (firstPart) => firstPart.version === manifest.version && hasPart(firstPart, manifest),
    );
    return owners.length === 0 || owners.some((owner) => selectedFirstParts.includes(owner));
  });
}

export function hasPart(firstPart: Manifest, part: Manifest): boolean {
  return firstPart.partEntries.some((entry) => entry.sha256 === part.fingerprint);
}

function isSameHandOver(first: Manifest, second: Manifest): boolean {
  return first.stem === second.stem && dirname(first.directory) === dirname(second.directory);
}
