import path from 'node:path';

import { type BoothFlags, type BoothProcess, spawnBooth } from '../../support/booth';
import { createClip, readPackets } from '../../support/media';
import { createTemporaryDirectory, removeDirectory } from '../../support/temporary-directory';

export const FRAME_RATE = 30;

/** Gives each test of the file a new directory, and ends the booths that the test started. */
export function setUpBoothFixture() {
  const booths: BoothProcess[] = [];
  const fixture = {
    clipPath: '',
    directory: '',
    dataDirectory: '',

    startBooth(flags: BoothFlags) {
      const defaults = { input: fixture.clipPath, data: fixture.dataDirectory, bitrate: 1000 };
      booths.push(spawnBooth({ ...defaults, ...flags }));
      return booths.at(-1)!;
    },

    /** The hashes of the first `frameCount` video packets of the looped clip. */
    async getExpectedHashes(frameCount: number, clipPath = fixture.clipPath): Promise<string[]> {
      const hashes = await readVideoHashes([clipPath]);
      return Array.from({ length: frameCount }, (_, index) => hashes[index % hashes.length]!);
    },
  };

  beforeEach(async () => {
    fixture.clipPath = await createClip({ bFrameCount: 2 });
    fixture.directory = createTemporaryDirectory();
    fixture.dataDirectory = path.join(fixture.directory, 'data');
  });

  afterEach(async () => {
    await Promise.all(booths.splice(0).map((booth) => booth.stop('SIGKILL')));
    removeDirectory(fixture.directory);
  });

  return fixture;
}

export async function readVideoHashes(mediaPaths: string[]) {
  const packets = await Promise.all(mediaPaths.map((mediaPath) => readPackets(mediaPath, 'video')));
  return packets.flat().map((packet) => packet.hash);
}
