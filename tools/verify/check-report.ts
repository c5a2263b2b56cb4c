import { join } from 'node:path';

import { MANIFEST_FILE_NAME, REPORT_FILE_NAME } from '../../src/hand-over/files/file-names';
import { formatChecksumLine } from '../../src/hand-over/files/report-checksum';
import type { Finding } from './finding';
import type { DirectoryListing } from './list-files';
import type { Manifest } from './manifest';
import { hashBytes, readDocument } from './read-file';

export function checkReport(
  listing: DirectoryListing,
  { directory, fingerprint }: Manifest,
): Finding[] {
  const reportPath = join(directory, REPORT_FILE_NAME);
  const report = readDocument(listing, reportPath);
  if (!report) return [{ kind: 'MISSING', path: reportPath }];
  if (!hasValidChecksum(report)) return [{ kind: 'CHANGED', path: reportPath }];
  if (report.includes(fingerprint)) return [];
  const detail = `its fingerprint is not the one in ${REPORT_FILE_NAME}`;
  return [{ kind: 'CHANGED', path: join(directory, MANIFEST_FILE_NAME), detail }];
}

function hasValidChecksum(report: Buffer): boolean {
  const lastLineIndex = report.lastIndexOf('\n', -2);
  const expectedLine = formatChecksumLine(hashBytes(report.subarray(0, lastLineIndex)));
  return report.subarray(lastLineIndex).toString() === expectedLine;
}
