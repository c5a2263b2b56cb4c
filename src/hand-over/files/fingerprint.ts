/** 128 bits: short enough to copy by hand, and too many to forge a matching `SHA256SUMS`. */
export const PRINTED_DIGIT_COUNT = 32;

/** The form for paper: the first digits of the SHA-256, in groups of four. */
export function formatFingerprint(sha256: string): string {
  return sha256
    .slice(0, PRINTED_DIGIT_COUNT)
    .toUpperCase()
    .replace(/.{4}(?=.)/g, '$& ');
}
