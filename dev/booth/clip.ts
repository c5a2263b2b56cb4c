import { openSync } from 'node:fs';

import { readMp4Index, readRange } from './mp4-index';

export interface ClipFrame {
  /** Decode time, from the first video frame's. */
  timestampUs: number;
  readData(): Buffer;
}

export interface ClipVideoFrame extends ClipFrame {
  compositionOffsetUs: number;
  isKeyFrame: boolean;
}

/** A video file in an endless loop, in the form that Android's encoders give: Annex B and raw AAC. */
export interface Clip {
  videoBitrateKbps: number;
  parameterSets: Uint8Array;
  audioSpecificConfig: Uint8Array;
  getVideoFrame(index: number): ClipVideoFrame;
  getAudioFrame(index: number): ClipFrame;
}

const START_CODE = Uint8Array.of(0, 0, 0, 1);
const AAC_FRAME_SAMPLES = 1024;

/** Reads the file's index. Frames are read on demand, so the file stays open for the process's life. */
export function openClip(clipPath: string): Clip {
  const descriptor = openSync(clipPath, 'r');
  const index = readMp4Index(descriptor);
  if (index === null) throw new Error(`${clipPath} is not an MP4 with H.264 video and AAC audio.`);
  const { video, audio } = index;

  return {
    videoBitrateKbps: video.bitrateKbps,
    parameterSets: joinNalUnits(index.parameterSets),
    audioSpecificConfig: index.audioSpecificConfig,

    getVideoFrame(frameIndex) {
      const sample = video.samples[frameIndex % video.samples.length]!;
      const loopStartUs = Math.floor(frameIndex / video.samples.length) * video.durationUs;
      return {
        timestampUs: loopStartUs + sample.dts * video.tickUs,
        compositionOffsetUs: (sample.cts - sample.dts) * video.tickUs,
        isKeyFrame: sample.is_sync,
        readData: () =>
          joinNalUnits(splitNalUnits(readRange(descriptor, sample), index.nalLengthSize)),
      };
    },

    // A loop is rarely a whole number of AAC frames long. Timestamps run on without a gap, and each
    // takes the sample nearest to its position in the loop, which keeps the tracks in step.
    getAudioFrame(frameIndex) {
      const frameUs = AAC_FRAME_SAMPLES * (1e6 / index.sampleRate);
      const positionUs = (frameIndex * frameUs + frameUs / 2) % video.durationUs;
      const sampleIndex = Math.floor((positionUs + audio.mediaStartUs) / frameUs);
      return {
        timestampUs: video.mediaStartUs + frameIndex * frameUs,
        readData: () => readRange(descriptor, audio.samples[sampleIndex % audio.samples.length]!),
      };
    },
  };
}

function joinNalUnits(nalUnits: Uint8Array[]): Buffer {
  return Buffer.concat(nalUnits.flatMap((nalUnit) => [START_CODE, nalUnit]));
}

function splitNalUnits(sample: Buffer, lengthSize: number): Buffer[] {
  const nalUnits: Buffer[] = [];
  for (let offset = 0; offset < sample.length;) {
    const start = offset + lengthSize;
    offset = start + sample.readUIntBE(offset, lengthSize);
    nalUnits.push(sample.subarray(start, offset));
  }
  return nalUnits;
}
