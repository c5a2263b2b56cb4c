import { LAMP } from '../../../dev/phone/scene/ballot-signal';
import { runProgram } from '../../support/media';

const LIT_LUMA = 150;
const BEEP_LEVEL_DB = -30;

/** The signal turned on after the frame at `afterSec` and no later than the one at `bySec`. */
interface Onset {
  afterSec: number;
  bySec: number;
}

/**
 * The smallest distance from the start of one of the test scene's beeps to the interval in which its
 * lamp lit. Infinity if the footage lacks either. A signal at an end of the footage can be on one
 * track only, so it is the closest pair that counts.
 */
export async function measureAudioVideoOffsetMs(mediaPath: string) {
  const [flashes, beeps] = await Promise.all([findFlashes(mediaPath), findBeeps(mediaPath)]);
  const distancesSec = flashes.flatMap((flash) =>
    beeps.map((beep) => Math.max(0, flash.afterSec - beep.bySec, beep.bySec - flash.bySec)),
  );
  return 1000 * Math.min(...distancesSec);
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
  const args = ['-copyts', '-i', mediaPath, ...filterArgs, '-f', 'null', '-'];
  const { stdout } = await runProgram('ffmpeg', args);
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
