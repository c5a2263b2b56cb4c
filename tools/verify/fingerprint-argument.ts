import { InvalidArgumentError } from 'commander';

import { PRINTED_DIGIT_COUNT } from '../../src/hand-over/files/fingerprint';
import { convertDigitsToAscii } from '../../src/setup/normalization';

const SHA256_DIGIT_COUNT = 64;

/** Returns lowercase hexadecimal digits. O, I and L are not among those, so they can only be 0 and 1. */
export function parseFingerprint(text: string): string {
  const digits = convertDigitsToAscii(text)
    .toLowerCase()
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .replaceAll('o', '0')
    .replace(/[il]/g, '1');

  const invalidCharacter = /[^\da-f]/u.exec(digits)?.[0];
  if (invalidCharacter) {
    throw new InvalidArgumentError(
      `A fingerprint has only 0-9 and A-F, not "${invalidCharacter}".`,
    );
  }
  if (digits.length !== PRINTED_DIGIT_COUNT && digits.length !== SHA256_DIGIT_COUNT) {
    throw new InvalidArgumentError(
      `A fingerprint has ${PRINTED_DIGIT_COUNT} characters, not ${digits.length}. ` +
        'If it has spaces, put it in quotation marks.',
    );
  }
  return digits;
}
