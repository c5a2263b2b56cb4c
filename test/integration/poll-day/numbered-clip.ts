import type { Clip, ClipFrame, ClipVideoFrame } from '../../../dev/booth/clip';

export const TRACKS = ['video', 'audio'] as const;
export type Track = (typeof TRACKS)[number];

export interface FrameNumber {
  sessionIndex: number;
  frameIndex: number;
}

/** Low rates, so that a day has a million frames and runs in minutes. */
export const VIDEO_FRAME_RATE = 5;
export const FRAME_DURATIONS_MS = { video: 1000 / VIDEO_FRAME_RATE, audio: 128 };

/** AAC-LC, 8 kHz, mono. */
const AUDIO_SPECIFIC_CONFIG = Uint8Array.of(0x15, 0x88);
const SILENT_AAC_FRAME = Uint8Array.of(0x01, 0x40, 0x00, 0x07);
const MAX_VIDEO_JITTER_MS = 40;

/** The true capture time of a frame, from the start of its session's capture. Video is uneven. */
export function getCaptureTimeMs(track: Track, frameIndex: number): number {
  const jitterMs = track === 'video' ? (frameIndex * 17) % (MAX_VIDEO_JITTER_MS + 1) : 0;
  return frameIndex * FRAME_DURATIONS_MS[track] + jitterMs;
}

/** Returns null for a frame without a number, such as silence that the recorder inserted. */
export function parseFrameNumber(frameData: Buffer): FrameNumber | null {
  const match = /frame (\d+)\/(\d+);/.exec(frameData.toString('latin1'));
  return match && { sessionIndex: Number(match[1]), frameIndex: Number(match[2]) };
}

/** The pictures of `source` with silent audio. Every frame carries its number. */
export class NumberedClip implements Clip {
  readonly videoBitrateKbps: number;
  readonly parameterSets: Uint8Array;
  readonly audioSpecificConfig = AUDIO_SPECIFIC_CONFIG;
  /** The frames given to the engine so far. */
  readonly frameCounts = { video: 0, audio: 0 };
  lastCaptureTimeMs = 0;

  constructor(
    private readonly source: Clip,
    private readonly sessionIndex: number,
  ) {
    this.videoBitrateKbps = source.videoBitrateKbps;
    this.parameterSets = source.parameterSets;
  }

  getVideoFrame(frameIndex: number): ClipVideoFrame {
    const frame = this.source.getVideoFrame(frameIndex);
    return {
      ...frame,
      timestampUs: getCaptureTimeMs('video', frameIndex) * 1000,
      readData: () =>
        Buffer.concat([encodeSeiUnit(this.issueNumber('video', frameIndex)), frame.readData()]),
    };
  }

  getAudioFrame(frameIndex: number): ClipFrame {
    return {
      timestampUs: getCaptureTimeMs('audio', frameIndex) * 1000,
      readData: () =>
        Buffer.concat([encodeDataElement(this.issueNumber('audio', frameIndex)), SILENT_AAC_FRAME]),
    };
  }

  private issueNumber(track: Track, frameIndex: number): Buffer {
    this.frameCounts[track] = frameIndex + 1;
    this.lastCaptureTimeMs = getCaptureTimeMs(track, frameIndex);
    return Buffer.from(`frame ${this.sessionIndex}/${frameIndex};`);
  }
}

/** An SEI NAL unit with `user_data_unregistered` (ITU-T H.264, D.1), after a start code. */
function encodeSeiUnit(text: Buffer): Buffer {
  const uuid = Buffer.alloc(16, 0xaa);
  const header = Uint8Array.of(0, 0, 0, 1, 6, 5, uuid.length + text.length);
  return Buffer.concat([header, uuid, text, Uint8Array.of(0x80)]);
}

/** A byte-aligned `data_stream_element` (ISO/IEC 14496-3, 4.4.2), which decoders skip. */
function encodeDataElement(text: Buffer): Buffer {
  return Buffer.concat([Uint8Array.of(0x81, text.length), text]);
}
