/** Brings one file and its row up to date. Each function is repeatable after a kill. */
import type { EngineResult, FileEntry, StorageTarget } from '../../modules/webcast';
import { appendFragmentEntry } from '../journal/fragment-entries';
import type { Services } from '../services';
import { attributeFile } from './attribution';
import { createFragment, getFileFields } from './create-fragment';
import { getFragmentById, getFragmentByPath, saveFragment } from './fragment-repository';
import { getParentDirectory, parseStartTime } from './paths';
import type { Fragment } from './types';

export async function repairFragment(services: Services, fragment: Fragment): Promise<void> {
  const { engine, database } = services;
  const { id, path, continuedAtMs } = fragment;
  const result = (await isFilePresent(services, path))
    ? await engine.executeCommand('repairFragment', { path, continuedAtMs })
    : { playable: false, modified: false, durationMs: 0, sizeBytes: 0 };
  // The operator may have deleted the fragment in the meantime.
  if (getFragmentById(database, id)) saveRepairResult(services, fragment, result);
}

/** Repairs the fragment if it was not closed cleanly, then hashes it. */
export async function completeFragment(services: Services, fragmentId: string): Promise<void> {
  const { engine, database } = services;
  const fragment = getFragmentById(database, fragmentId);
  if (!fragment) return;
  // `damaged` with no hash can mean that the file was missing, as just after a card is pulled.
  if (fragment.status === 'writing' || fragment.status === 'damaged') {
    await repairFragment(services, fragment);
  }

  const { sha256 } = await engine.executeCommand('hashFile', { path: fragment.path });
  const currentFragment = getFragmentById(database, fragmentId);
  if (currentFragment) saveFragment(database, { ...currentFragment, sha256 });
}

/** Adds a row for a file that has none. If its repair rejects, `completeFragment` retries it. */
export async function importFile(
  services: Services,
  { path, sizeBytes }: FileEntry,
  storageTarget: StorageTarget,
): Promise<void> {
  const { engine, database, device } = services;
  if (getFragmentByPath(database, path)) return;
  const result = await engine
    .executeCommand('repairFragment', { path, continuedAtMs: null })
    .catch(() => null);

  const startTime = parseStartTime(path) ?? new Date(device.readClock().wallTimeMs);
  const fragment = createFragment({
    ...attributeFile(database, path),
    path,
    startedAt: startTime.toISOString(),
    storageTarget,
  });
  if (!result) {
    saveFragment(database, { ...fragment, sizeBytes });
  } else if (result.playable && !result.modified) {
    saveFragment(database, { ...fragment, ...getFileFields(result), status: 'closed' });
  } else {
    saveRepairResult(services, fragment, result);
  }
}

function saveRepairResult(
  { database, device }: Services,
  fragment: Fragment,
  result: EngineResult<'repairFragment'>,
): void {
  const status = result.playable ? 'recovered' : 'damaged';
  database.transaction((transaction) => {
    saveFragment(transaction, { ...fragment, ...getFileFields(result), status });
    if (result.playable) {
      appendFragmentEntry({ database: transaction, device }, 'fragmentRecovered', fragment);
    }
  });
}

async function isFilePresent({ engine }: Services, path: string): Promise<boolean> {
  const directory = getParentDirectory(path);
  const { files } = await engine.executeCommand('listRecordings', { directory });
  return files.some((file) => file.path === path);
}
