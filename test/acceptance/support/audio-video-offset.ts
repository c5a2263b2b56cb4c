import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { LAMP } from '../../../dev/phone/scene/ballot-signal';

const LIT_LUMA = 150;
const BEEP_LEVEL_DB = -30;

/** The signal turned on after the frame at `afterSec` and no later than the one at `bySec`. */
interface Onset {
  afterSec: number;
  bySec: number;
}

/**
 * For each time the test scene's lamp lights, how far the nearest beep starts from the interval
 * between the last dark picture and the first lit one. Infinity if there is no beep.
 */
export async function measureAudioVideoOffsetsMs(mediaPath: string) {
  const [flashes, beeps] = await Promise.all([findFlashes(mediaPath), findBeeps(mediaPath)]);
  const getDistanceSec = (flash: Onset, beep: Onset) =>
    Math.max(0, flash.afterSec - beep.bySec, beep.bySec - flash.bySec);
  return flashes.map(
    (flash) => 1000 * Math.min(...beeps.map((beep) => getDistanceSec(flash, beep))),
  );
}

function findFlashes(mediaPath: string) {
  const crop = `crop=8:8:${LAMP.x - 4}:${LAMP.y - 4}`;
  const filter = `${crop},signalstats,metadata=print:key=lavfi.signalstats.YAVG:file=-`;
  return findOnsets(mediaPath, ['-an', '-vf', filter], LIT_LUMA);
}

function findBeeps(mediaPath: string) {
  const filter = 'astats=metadata=1:reset=1,ametadata=print:key=lavfi.astats.1.RMS_level:file=-';
  return findOnsets(mediaPath, ['-vn', '-af', filter], BEEP_LEVEL_DB);
}

/** Finds where the per-frame value that `filterArgs` prints rises above `threshold`. */
async function findOnsets(
  mediaPath: string,
  filterArgs: string[],
  threshold: number,
): Promise<Onset[]> {
  const args = ['-v', 'error', '-copyts', '-i', mediaPath, ...filterArgs, '-f', 'null', '-'];
  const { stdout } = await promisify(execFile)('ffmpeg', args);
  const frames = [...stdout.matchAll(/pts_time:(\S+)\s+\S+=(\S+)/g)].map(([, timeSec, value]) => ({
    timeSec: Number(timeSec),
    isOn: Number(value) > threshold,
  }));
  return frames.flatMap((frame, index) => {
    const previous = frames[index - 1];
    return previous && !previous.isOn && frame.isOn
      ? [{ afterSec: previous.timeSec, bySec: frame.timeSec }]
      : [];
  });
}
