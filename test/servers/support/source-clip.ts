import { createClip, hashPictures } from '../../support/media';

export const FRAME_RATE = 30;

interface SourceClip {
  clipPath: string;
  pictureHashes: string[];
}

let sourceClip: Promise<SourceClip> | undefined;

/** The 2 Mbps clip that every booth of the suite loops. */
export function getSourceClip(): Promise<SourceClip> {
  sourceClip ??= createClip({ bitrateKbps: 2000, frameRate: FRAME_RATE, size: '320x180' }).then(
    async (clipPath) => ({ clipPath, pictureHashes: await hashPictures(clipPath) }),
  );
  return sourceClip;
}

/**
 * Decodes `mediaPath` and returns the length of each run of consecutive source pictures: one run if
 * no frame is lost or repeated. Throws if a picture is not one of the source's.
 */
export async function measurePictureRuns(mediaPath: string): Promise<number[]> {
  const { pictureHashes } = await getSourceClip();
  const runLengths: number[] = [];
  let expectedIndex: number | null = null;
  for (const [position, hash] of (await hashPictures(mediaPath)).entries()) {
    const index = pictureHashes.indexOf(hash);
    if (index < 0) throw new Error(`Picture ${position} of ${mediaPath} is corrupt`);
    runLengths.push(index === expectedIndex ? runLengths.pop()! + 1 : 1);
    expectedIndex = (index + 1) % pictureHashes.length;
  }
  return runLengths;
}
