import type { HostClient } from '../../host/host-client';
import { useSwitches } from '../switches';
import {
  AacEncoder,
  AUDIO_SPECIFIC_CONFIG,
  SAMPLE_RATE,
  SAMPLES_PER_FRAME,
  SILENT_FRAME,
} from './aac-encoder';
import { Microphone } from './microphone';

const FRAME_DURATION_MS = (SAMPLES_PER_FRAME * 1000) / SAMPLE_RATE;

/** Microphone → AAC → engine, with timestamps on the session clock. */
export class AudioTrack {
  private readonly microphone = new Microphone();
  private readonly encoder: AacEncoder;
  private nextFrameAtMs = 0;

  constructor(
    private readonly host: HostClient,
    bitrateKbps: number,
  ) {
    this.encoder = new AacEncoder(bitrateKbps, (frame, timestampUs) => {
      host.writeAudio(frame, timestampUs);
    });
    host.writeAudioConfig(AUDIO_SPECIFIC_CONFIG);
    // The track starts at once, as on a phone, although the WebAssembly encoder takes time to load.
    this.skipToPresent();
  }

  /** Encodes the sound since the last call. */
  captureSamples(): void {
    if (useSwitches.getState().microphoneLost) return this.skipToPresent();

    while (this.nextFrameAtMs + FRAME_DURATION_MS <= this.host.readClock().monotonicMs) {
      const samples = this.microphone.readSamples(this.nextFrameAtMs);
      this.encoder.encodeFrame(samples, this.nextFrameAtMs * 1000);
      this.nextFrameAtMs += FRAME_DURATION_MS;
    }
  }

  /** Omits the sound since the last call. One silent frame keeps a working track active. */
  skipToPresent(): void {
    const { monotonicMs } = this.host.readClock();
    this.encoder.discardPendingFrames();
    this.nextFrameAtMs = monotonicMs + FRAME_DURATION_MS;
    if (!useSwitches.getState().microphoneLost)
      this.host.writeAudio(SILENT_FRAME, monotonicMs * 1000);
  }

  close(): Promise<void> {
    this.microphone.close();
    return this.encoder.close();
  }
}
