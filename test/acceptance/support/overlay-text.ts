import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import english from '@tesseract.js-data/eng';
import { createWorker, OEM, PSM } from 'tesseract.js';

/** Keeps only the white text of the picture's bottom strip, as black on white. */
const TEXT_FILTER = "crop=iw:ih/9:0:ih*8/9,scale=iw*2:-1,format=gray,lut='if(gt(val,200),0,255)'";

/** Reads the overlay by OCR from the picture at each of `positionsSec`. */
export async function readOverlayTexts(mediaPath: string, positionsSec: number[]) {
  const worker = await createWorker(english.code, OEM.LSTM_ONLY, {
    langPath: english.langPath,
    cacheMethod: 'none',
  });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE });
    const texts = [];
    for (const positionSec of positionsSec) {
      const { data } = await worker.recognize(await extractTextImage(mediaPath, positionSec));
      texts.push(data.text.trim());
    }
    return texts;
  } finally {
    await worker.terminate();
  }
}

async function extractTextImage(mediaPath: string, positionSec: number) {
  const input = ['-v', 'error', '-i', mediaPath, '-ss', `${positionSec}`];
  const output = ['-frames:v', '1', '-vf', TEXT_FILTER, '-c:v', 'png', '-f', 'image2pipe', '-'];
  const { stdout } = await promisify(execFile)('ffmpeg', [...input, ...output], {
    encoding: 'buffer',
  });
  return stdout;
}
