import { createHash } from 'node:crypto';
import {
  appendFileSync,
  cpSync,
  readFileSync,
  mkdirSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { formatChecksumLine } from '../../../src/hand-over/files/report-checksum';
import { recordDay } from '../hand-over/day-fixtures';
import { copyHandOver, createFailure, PASSED, runVerify } from './verify-fixtures';

const hashFile = (filePath: string) =>
  createHash('sha256').update(readFileSync(filePath)).digest('hex');

function replaceInFile(filePath: string, oldText: string, newText: string) {
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(oldText, newText));
}

let copy: Awaited<ReturnType<typeof copyHandOver>>;

beforeEach(async () => {
  copy = await copyHandOver(await recordDay());
});

test('an unchanged copy passes with its fingerprint', async () => {
  expect(await runVerify(copy.root, [copy.fingerprint])).toMatchObject(PASSED);
});

test('one changed byte is named', async () => {
  replaceInFile(copy.fragmentPaths[1], 'F', 'G');
  expect(await runVerify(copy.root)).toMatchObject(
    createFailure(['CHANGED', copy.fragmentPaths[1]]),
  );
});

test.each(['journal.csv', 'report.html'])('an edited %s is named', async (name) => {
  const filePath = path.join(copy.directory, name);
  replaceInFile(filePath, '07:20', '07:21');
  expect(await runVerify(copy.root)).toMatchObject(createFailure(['CHANGED', filePath]));
});

test.each(['../07/AC45_PS112_20260423-070000.mp4', 'journal.csv', 'report.html', 'SHA256SUMS'])(
  'a missing %s is named',
  async (name) => {
    const filePath = path.join(copy.directory, name);
    rmSync(filePath);
    expect(await runVerify(copy.root)).toMatchObject(createFailure(['MISSING', filePath]));
  },
);

test.each(['../07/AC1_PS1_20260423-070500.mp4', '../notes.txt', '.hidden'])(
  'an added %s is named',
  async (name) => {
    const filePath = path.join(copy.directory, name);
    writeFileSync(filePath, '');
    expect(await runVerify(copy.root)).toMatchObject(createFailure(['EXTRA', filePath]));
  },
);

test('a manifest and report rewritten to match changed footage fail only by the fingerprint', async () => {
  const [fragmentPath] = copy.fragmentPaths;
  const originalHash = hashFile(fragmentPath);
  writeFileSync(fragmentPath, 'Other footage');
  replaceInFile(copy.manifestPath, originalHash, hashFile(fragmentPath));
  const reportPath = path.join(copy.directory, 'report.html');
  writeFileSync(reportPath, hashFile(copy.manifestPath));
  appendFileSync(reportPath, formatChecksumLine(hashFile(reportPath)));

  expect(await runVerify(copy.root)).toMatchObject(PASSED);
  expect(await runVerify(copy.root, [copy.fingerprint])).toMatchObject(
    createFailure(['FINGERPRINT', copy.root]),
  );
});

test('a manifest that differs from the one in the report is named without a fingerprint', async () => {
  appendFileSync(copy.manifestPath, '\n');
  expect(await runVerify(copy.root)).toMatchObject(createFailure(['CHANGED', copy.manifestPath]));
});

test('a manifest path outside the given directory is not read', async () => {
  const problems = copy.fragmentPaths.map((fragmentPath) => ['MISSING', fragmentPath]);
  expect(await runVerify(copy.directory)).toMatchObject(createFailure(...problems));
});

test('a symbolic link is not followed', async () => {
  const [fragmentPath] = copy.fragmentPaths;
  const outsidePath = path.join(copy.root, 'outside.mp4');
  renameSync(fragmentPath, outsidePath);
  symlinkSync(outsidePath, fragmentPath);
  expect(await runVerify(copy.dateDirectory)).toMatchObject(
    createFailure(['UNREADABLE', fragmentPath]),
  );
});

test('a complete copy does not hide a file missing from a second copy', async () => {
  cpSync(copy.dateDirectory, path.join(copy.root, 'Backup'), { recursive: true });
  rmSync(copy.fragmentPaths[0]);
  expect(await runVerify(copy.root)).toMatchObject(
    createFailure(['MISSING', copy.fragmentPaths[0]]),
  );
});

test('a renamed copy with the files that Windows and macOS add still passes', async () => {
  const renamedDirectory = path.join(copy.root, 'बूथ 112 (copy)');
  renameSync(copy.dateDirectory, renamedDirectory);
  for (const name of ['Thumbs.db', 'desktop.ini', '.DS_Store', '._clip.mp4', '.nomedia']) {
    writeFileSync(path.join(renamedDirectory, '07', name), '');
  }
  expect(await runVerify(copy.root, [copy.fingerprint])).toMatchObject(PASSED);
});

test('a file added beside the date directories of a copied Recordings directory is extra', async () => {
  const recordingsDirectory = path.join(copy.root, 'copy', 'Recordings');
  mkdirSync(recordingsDirectory, { recursive: true });
  renameSync(copy.dateDirectory, path.join(recordingsDirectory, path.basename(copy.dateDirectory)));
  writeFileSync(path.join(recordingsDirectory, 'added.mp4'), 'added');

  expect(await runVerify(copy.root)).toMatchObject({
    verified: false,
    output: expect.stringMatching(/EXTRA +copy\/Recordings\/added\.mp4/),
  });
});

test('a directory without a hand-over fails', async () => {
  expect(await runVerify(path.dirname(copy.fragmentPaths[0]))).toMatchObject({
    verified: false,
    output: expect.stringContaining('no hand-over'),
  });
});
