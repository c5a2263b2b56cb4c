import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AdtsOutputFormat,
  AudioSample,
  AudioSampleSource,
  NullTarget,
  Output,
  Quality,
} from 'mediabunny';

export const SAMPLE_RATE = 48_000;
export const SAMPLES_PER_FRAME = 1024;

/** AAC-LC, 48 kHz, mono. */
export const AUDIO_SPECIFIC_CONFIG = Uint8Array.of(0x11, 0x88);
/** A single channel element with no scale factor bands, then the end element. */
export const SILENT_FRAME = Uint8Array.of(0x01, 0x18, 0x20, 0x07);

/** Encodes mono AAC with FFmpeg's encoder in WebAssembly, because Chromium on Linux has none. */
export class AacEncoder {
  private readonly output = new Output({
    format: new AdtsOutputFormat(),
    target: new NullTarget(),
  });
  private readonly source: AudioSampleSource;
  /** The encoder's first packet is priming, which belongs to no input frame. */
  private readonly pendingTimestampsUs: (number | undefined)[] = [undefined];
  private lastOperation: Promise<void>;
  private frameCount = 0;

  constructor(bitrateKbps: number, onFrame: (frame: Uint8Array, timestampUs: number) => void) {
    registerAacEncoder();
    this.source = new AudioSampleSource({
      codec: 'aac',
      quality: new Quality({ bitrate: bitrateKbps * 1000 }),
      onEncodedPacket: (packet) => {
        const timestampUs = this.pendingTimestampsUs.shift();
        if (timestampUs !== undefined) onFrame(packet.data, timestampUs);
      },
    });
    this.output.addAudioTrack(this.source);
    this.lastOperation = this.output.start();
  }

  encodeFrame(samples: Float32Array, timestampUs: number): void {
    this.pendingTimestampsUs.push(timestampUs);
    const sample = new AudioSample({
      data: samples,
      format: 'f32',
      numberOfChannels: 1,
      sampleRate: SAMPLE_RATE,
      // Mediabunny would fill a gap in the capture timestamps with silence.
      timestamp: (this.frameCount++ * SAMPLES_PER_FRAME) / SAMPLE_RATE,
    });
    this.lastOperation = this.lastOperation
      .then(() => this.source.add(sample))
      .finally(() => sample.close());
  }

  /** Drops the frames that are still inside the encoder. */
  discardPendingFrames(): void {
    this.pendingTimestampsUs.fill(undefined);
  }

  async close(): Promise<void> {
    await this.lastOperation;
    await (this.frameCount > 0 ? this.output.finalize() : this.output.cancel());
  }
}
