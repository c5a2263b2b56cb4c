import { join } from 'node:path';

import Papa from 'papaparse';

import { JOURNAL_FILE_NAME } from '../../src/hand-over/files/file-names';
import type { JournalFileStatus } from '../../src/hand-over/files/file-status';
import type { DirectoryListing } from './list-files';
import type { Manifest } from './manifest';
import { readDocument } from './read-file';

interface JournalFile {
  /** `YYYY-MM-DD/HH/name.mp4`, or only the name of a deleted file. */
  file: string;
  status: JournalFileStatus;
}

/** Empty if the journal cannot be read, which the check of its manifest entry reports. */
export function readJournalFiles(listing: DirectoryListing, manifest: Manifest): JournalFile[] {
  const text = readDocument(listing, join(manifest.directory, JOURNAL_FILE_NAME))?.toString() ?? '';
  const { data } = Papa.parse<Partial<JournalFile>>(text, { header: true, delimiter: ',' });
  return data.flatMap(({ file, status }) => (file && status ? [{ file, status }] : []));
}
