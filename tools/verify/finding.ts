/** Every kind but `NOTE` fails the verification. */
export interface Finding {
  kind: 'CHANGED' | 'MISSING' | 'EXTRA' | 'UNREADABLE' | 'FINGERPRINT' | 'NOTE';
  /** Absolute. */
  path: string;
  detail?: string;
}

export function countProblems(findings: Finding[]): number {
  return findings.filter((finding) => finding.kind !== 'NOTE').length;
}
