import type { Engine, Volume } from '../../modules/webcast';
import { listRootDirectories } from './paths';

/** Resolves to false if `directory` is not writable. */
export async function tryPrepareDirectory(engine: Engine, directory: string): Promise<boolean> {
  try {
    await engine.executeCommand('prepareDirectory', { directory });
    return true;
  } catch (error) {
    console.warn(`Directory ${directory} is not writable: ${String(error)}`);
    return false;
  }
}

/** Prepares the first root directory of `volume` that is writable. Null if neither is. */
export async function findWritableDirectory(
  engine: Engine,
  volume: Volume,
): Promise<string | null> {
  for (const directory of listRootDirectories(volume)) {
    if (await tryPrepareDirectory(engine, directory)) return directory;
  }
  return null;
}

export async function prepareInternalDirectory(engine: Engine, volumes: Volume[]): Promise<string> {
  const volume = volumes.find(({ target }) => target === 'internal');
  const directory = volume && (await findWritableDirectory(engine, volume));
  if (!directory) throw new Error('volumes has no internal volume with a writable root directory');
  return directory;
}
