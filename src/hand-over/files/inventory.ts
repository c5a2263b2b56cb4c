import type { Engine, StorageTarget } from '../../../modules/webcast';
import { parseHourFolder } from '../../recordings/paths';
import type { ListedFragment, RecordingsController } from '../../recordings/types';
import { listDayEntries } from '../timeline/booth-day';
import type { BoothDay } from '../timeline/types';
import type { FileStatus } from './file-status';

interface FootagePath {
  /** The `Recordings` directory. */
  rootDirectory: string;
  /** `YYYY-MM-DD`. */
  date: string;
  /** `YYYY-MM-DD/HH/name.mp4`. */
  relativePath: string;
}

export interface InventoryFile extends FootagePath {
  status: FileStatus;
  storageTarget: StorageTarget;
  startedAt: string;
  durationSec: number;
  sizeBytes: number;
  sha256: string | null;
}

export interface Inventory {
  /** In recording order. */
  files: InventoryFile[];
  deletedFiles: { name: string; deletedAt: string }[];
  /** The relative paths of other footage in the day's date directories. */
  unrelatedPaths: string[];
}

/** Compares the database with directory listings. Reads no footage. */
export async function buildInventory(
  engine: Engine,
  recordings: RecordingsController,
  day: BoothDay,
): Promise<Inventory> {
  const fragments = day.sessions
    .flatMap((session) => session.fragments)
    // A file outside an hour directory is a moved copy, whose original has its own row.
    .filter((fragment) => parseHourFolder(fragment.path) !== null)
    .flatMap((fragment) => recordings.getFragment(fragment.id) ?? []);
  const sizesByPath = await readFileSizes(engine, fragments);
  const fragmentPaths = new Set(fragments.map((fragment) => fragment.path));

  return {
    files: fragments.map((fragment) => ({
      ...fragment,
      ...splitFootagePath(fragment.path),
      status: getFileStatus(fragment, sizesByPath.get(fragment.path)),
    })),
    deletedFiles: listDayEntries(day)
      .filter((entry) => entry.kind === 'fragmentDeleted')
      .map((entry) => ({ name: entry.detail ?? '', deletedAt: entry.occurredAt })),
    unrelatedPaths: [...sizesByPath.keys()]
      .filter((path) => !fragmentPaths.has(path))
      .map((path) => splitFootagePath(path).relativePath)
      .sort(),
  };
}

/** Lists every recording in the date directories of `fragments`. */
async function readFileSizes(
  engine: Engine,
  fragments: ListedFragment[],
): Promise<Map<string, number>> {
  const dateDirectories = fragments
    .filter((fragment) => !fragment.absent)
    .map((fragment) => splitFootagePath(fragment.path))
    .map(({ rootDirectory, date }) => `${rootDirectory}/${date}`);
  const sizesByPath = new Map<string, number>();
  for (const directory of new Set(dateDirectories)) {
    const { files } = await engine.executeCommand('listRecordings', { directory });
    for (const { path, sizeBytes } of files) sizesByPath.set(path, sizeBytes);
  }
  return sizesByPath;
}

function getFileStatus(fragment: ListedFragment, sizeOnDisk: number | undefined): FileStatus {
  if (fragment.absent) return 'absent';
  if (sizeOnDisk === undefined) return 'missing';
  if (fragment.sha256 === null || fragment.status === 'writing') return 'unreadable';
  return sizeOnDisk === fragment.sizeBytes ? fragment.status : 'altered';
}

function splitFootagePath(path: string): FootagePath {
  const segments = path.split('/');
  return {
    rootDirectory: segments.slice(0, -3).join('/'),
    date: segments.at(-3) ?? '',
    relativePath: segments.slice(-3).join('/'),
  };
}
