/** The names that the app writes and that `npm run verify` looks for. */
export const MANIFEST_FILE_NAME = 'SHA256SUMS';
export const JOURNAL_FILE_NAME = 'journal.csv';
export const REPORT_FILE_NAME = 'report.html';
export const DIRECTORY_NAME_PREFIX = 'Hand-over_';

export interface DirectoryName {
  /** The prefix, the booth and the day's start, as in `Hand-over_AC45_PS112_20260423-053000`. */
  stem: string;
  version: number;
  /** A hand-over has one part for each `Recordings` directory that holds footage of the day. */
  partNumber: number;
}

export function formatDirectoryName({ stem, version, partNumber }: DirectoryName): string {
  return stem + (version > 1 ? `_v${version}` : '') + (partNumber > 1 ? `_part${partNumber}` : '');
}

export function isHandOverDirectoryName(name: string): boolean {
  return name.startsWith(DIRECTORY_NAME_PREFIX) && /_\d{8}-\d{6}/.test(name);
}

/** A name without the suffixes, such as that of a renamed directory, is part 1 of version 1. */
export function parseDirectoryName(name: string): DirectoryName {
  const [, stem = name, version = 1, partNumber = 1] =
    /^(.*?)(?:_v(\d+))?(?:_part(\d+))?$/.exec(name) ?? [];
  return { stem, version: Number(version), partNumber: Number(partNumber) };
}

/** Part 1 lists a copy of each other part's manifest, so that one fingerprint covers all parts. */
export function formatPartManifestName(partNumber: number): string {
  return `part${partNumber}.sha256`;
}

export function isPartManifestName(name: string): boolean {
  return /^part\d+\.sha256$/.test(name);
}
