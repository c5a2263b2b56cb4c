import type { Engine, Volume } from '../../modules/webcast';
import { listRootDirectories } from './paths';

/** Prepares the first root directory of `volume` that is writable. Null if neither is. */
export async function findWritableDirectory(
  engine: Engine,
  volume: Volume,
): Promise<string | null> {
  for (const directory of listRootDirectories(volume)) {
    try {
      await engine.executeCommand('prepareDirectory', { directory });
      return directory;
    } catch (error) {
      console.warn(`Directory ${directory} is not writable: ${String(error)}`);
    }
  }
  return null;
}

export async function prepareInternalDirectory(engine: Engine, volumes: Volume[]): Promise<string> {
  const volume = volumes.find(({ target }) => target === 'internal');
  const directory = volume && (await findWritableDirectory(engine, volume));
  if (!directory) throw new Error('volumes has no internal volume with a writable root directory');
  return directory;
}
