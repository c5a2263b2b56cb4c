import type { Engine } from '../../../modules/webcast';
import type { BoothDay } from '../timeline/types';
import {
  formatPartManifestName,
  JOURNAL_FILE_NAME,
  MANIFEST_FILE_NAME,
  REPORT_FILE_NAME,
} from './file-names';
import { getManifestPath, getPartDirectory, type Part } from './parts';
import { formatChecksumLine } from './report-checksum';

/** Without it, Excel reads UTF-8 as the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

interface PartsContent {
  day: BoothDay;
  version: number;
  parts: [Part, ...Part[]];
  journalCsv: string;
}

/** Writes the journal and each part's manifest. Resolves to part 1's directory and fingerprint. */
export async function writeParts(
  engine: Engine,
  { day, version, parts: [firstPart, ...otherParts], journalCsv }: PartsContent,
): Promise<{ directory: string; fingerprint: string }> {
  const directory = getPartDirectory(day, firstPart, { version, partNumber: 1 });
  const journalSha256 = await writeFile(
    engine,
    `${directory}/${JOURNAL_FILE_NAME}`,
    BYTE_ORDER_MARK + journalCsv,
  );
  let manifest = formatFootageLines(firstPart) + formatLine(journalSha256, JOURNAL_FILE_NAME);

  for (const [index, part] of otherParts.entries()) {
    const partNumber = index + 2;
    const partDirectory = getPartDirectory(day, part, { version, partNumber });
    const partManifest = formatFootageLines(part);
    const copyName = formatPartManifestName(partNumber);
    if (part.writable) {
      await writeFile(engine, `${partDirectory}/${MANIFEST_FILE_NAME}`, partManifest);
    }
    const copySha256 = await writeFile(engine, `${directory}/${copyName}`, partManifest);
    manifest += formatLine(copySha256, copyName);
  }

  const fingerprint = await writeFile(engine, `${directory}/${MANIFEST_FILE_NAME}`, manifest);
  return { directory, fingerprint };
}

/** Writes twice, because the engine hashes text only as it writes it. */
export async function writeReport(
  engine: Engine,
  directory: string,
  report: string,
): Promise<void> {
  const path = `${directory}/${REPORT_FILE_NAME}`;
  const sha256 = await writeFile(engine, path, report);
  await writeFile(engine, path, report + formatChecksumLine(sha256));
}

/** Resolves to the SHA-256 of the written file. */
async function writeFile(engine: Engine, path: string, text: string): Promise<string> {
  const { sha256 } = await engine.executeCommand('writeTextFile', { path, text });
  return sha256;
}

function formatFootageLines(part: Part): string {
  return part.files.map((file) => formatLine(file.sha256, getManifestPath(part, file))).join('');
}

/** The format of `sha256sum`. */
function formatLine(sha256: string | null, path: string): string {
  return `${sha256}  ${path}\n`;
}
