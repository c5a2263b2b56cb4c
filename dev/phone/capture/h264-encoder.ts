import type { CaptureConfig } from '../../../modules/webcast';
import { BitratePadder } from './bitrate-padder';

/** Constrained Baseline at level 4.0, which covers 1080p. */
const CODEC = 'avc1.42e028';

/** A WebCodecs encoder that gives Annex B access units, as Android's MediaCodec does. */
export class H264Encoder {
  private readonly encoder: VideoEncoder;
  private readonly padder = new BitratePadder();
  private bitrateKbps = 0;
  private nextKeyFrameAtUs = 0;

  constructor(
    private readonly config: CaptureConfig,
    onAccessUnit: (annexB: Uint8Array, timestampUs: number) => void,
  ) {
    this.encoder = new VideoEncoder({
      output: (chunk) => {
        const annexB = new Uint8Array(chunk.byteLength);
        chunk.copyTo(annexB);
        const padded = this.padder.padAccessUnit(annexB, chunk.timestamp / 1000, this.bitrateKbps);
        onAccessUnit(padded, chunk.timestamp);
      },
      error: (error) => reportError(error),
    });
    this.setBitrate(config.videoBitrateKbps);
  }

  setBitrate(bitrateKbps: number): void {
    this.bitrateKbps = bitrateKbps;
    this.encoder.configure({
      codec: CODEC,
      avc: { format: 'annexb' },
      width: this.config.width,
      height: this.config.height,
      framerate: this.config.frameRate,
      bitrate: bitrateKbps * 1000,
      latencyMode: 'realtime',
    });
  }

  requestKeyFrame(): void {
    this.nextKeyFrameAtUs = 0;
  }

  /** Drops `frame` if the encoder is behind. */
  encodeFrame(frame: VideoFrame): void {
    if (this.encoder.encodeQueueSize > 1) return;
    const keyFrame = frame.timestamp >= this.nextKeyFrameAtUs;
    if (keyFrame) this.nextKeyFrameAtUs = frame.timestamp + this.config.keyFrameIntervalSec * 1e6;
    this.encoder.encode(frame, { keyFrame });
  }

  flushFrames(): Promise<void> {
    return this.encoder.flush();
  }

  async close(): Promise<void> {
    await this.flushFrames();
    this.encoder.close();
  }
}
