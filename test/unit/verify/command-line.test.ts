import { spawnSync } from 'node:child_process';

import { formatFingerprint } from '../../../src/hand-over/files/fingerprint';
import { parseFingerprint } from '../../../tools/verify/fingerprint-argument';
import { PROJECT_DIRECTORY } from '../../../dev/project-directory';
import { recordDay } from '../hand-over/day-fixtures';
import { copyHandOver } from './verify-fixtures';

const DIGITS = '0123456789abcdef0123456789abcdef';

function runCommand(workingDirectory: string, args: string[]) {
  const npmArgs = ['--prefix', PROJECT_DIRECTORY, 'run', '--silent', 'verify', '--'];
  return spawnSync('npm', [...npmArgs, ...args], { cwd: workingDirectory, encoding: 'utf8' });
}

test('a relative directory with the printed fingerprint shows progress and exits 0', async () => {
  const { root, fingerprint } = await copyHandOver(await recordDay());
  expect(
    runCommand(root, ['internal', '--fingerprint', formatFingerprint(fingerprint)]),
  ).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('matches the receipt'),
    stderr: expect.stringContaining('100%'),
  });
});

test('a problem exits 1', async () => {
  const { root } = await copyHandOver(await recordDay());
  expect(runCommand(root, ['.', '--fingerprint', DIGITS])).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('FINGERPRINT'),
  });
});

test.each([
  '0123 4567 89AB CDEF\n0123 4567 89AB CDEF ',
  '0123-4567-89ab-cdef–0123.4567:89ab/cdef',
  'Ol23 4567 89AB CDEF oI23 4567 89AB CDEF',
  '०१२३ ४५६७ ८९AB CDEF 0123 4567 89AB CDEF',
])('the fingerprint %j is read as it was printed', (text) => {
  expect(parseFingerprint(text)).toBe(DIGITS);
});

test.each([
  ['', 'not 0'],
  [DIGITS.slice(1), 'not 31'],
  [`S${DIGITS.slice(1)}`, 'not "s"'],
])('the fingerprint "%s" is refused with its cause', (text, cause) => {
  expect(() => parseFingerprint(text)).toThrow(cause);
});
