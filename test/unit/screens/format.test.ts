import { createI18n } from '../../../src/i18n/create-i18n';
import {
  formatByteSize,
  formatDate,
  formatDuration,
  formatElapsedTime,
  formatGigabytes,
} from '../../../src/i18n/format';

const { t } = createI18n(['en']);

test.each([
  [0, '0 s'],
  [59, '59 s'],
  [600, '10 min'],
  [601, '10 min 1 s'],
  [3600, '1 h'],
  [75_959, '21 h 5 min'],
])('a duration of %d s reads %s', (durationSec, expectedText) => {
  expect(formatDuration(t, durationSec)).toBe(expectedText);
});

test('elapsed time does not wrap at 24 hours', () => {
  expect(formatElapsedTime(25 * 3600 + 61)).toBe('25:01:01');
});

test.each([
  [250_000, '0.3 MB'],
  [150e6, '150 MB'],
  [12.7e9, '12.7 GB'],
])('a size of %d bytes reads %s', (sizeBytes, expectedText) => {
  expect(formatByteSize(t, sizeBytes)).toBe(expectedText);
});

test('free space just below a threshold does not read as the threshold', () => {
  expect(formatGigabytes(t, 499e6)).toBe('0.4 GB');
});

test('a Hindi date keeps ASCII digits', () => {
  expect(formatDate(createI18n(['hi']).t, new Date(2026, 3, 23))).toBe('23 अप्रैल 2026');
});
