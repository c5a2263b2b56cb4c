import type { CameraSettings, CaptureConfig, CaptureStatus } from '../../../modules/webcast';
import type { HostClient } from '../../host/host-client';
import type { VideoEncoderName } from '../../host/host-protocol';
import { useSwitches } from '../switches';
import { AudioTrack } from './audio-track';
import { VideoTrack } from './video-track';

/** Half of a phone's frame rate, because both encoders run in software. */
export const FRAME_RATE = 15;

/** The stand-in for the Android shell's capture pipeline. The session clock drives it. */
export class Capture {
  private tracks: { video: VideoTrack; audio: AudioTrack } | null = null;
  private settings: CameraSettings = { camera: 'rear', torchOn: false, antiFlicker: 'auto' };
  private encoderNames: VideoEncoderName[] = [];

  constructor(private readonly host: HostClient) {}

  startCapture(config: CaptureConfig): void {
    if (this.tracks !== null) return;
    this.settings = config.cameraSettings;
    this.encoderNames = selectEncoders(config);
    this.tracks = {
      video: new VideoTrack(this.host, { ...config, frameRate: FRAME_RATE }, this.encoderNames),
      audio: new AudioTrack(this.host, config.audioBitrateKbps),
    };
  }

  updateCamera(settings: CameraSettings): void {
    this.settings = settings;
  }

  getStatus(): CaptureStatus {
    return {
      encoderShared: this.encoderNames.includes('shared'),
      torchAvailable: this.settings.camera === 'rear',
      microphoneSilenced: false,
    };
  }

  /** Captures one picture, and all sound since the last one. */
  captureFrame(): void {
    this.tracks?.video.capturePicture(this.settings);
    this.tracks?.audio.captureSamples();
  }

  /** Captures one frame on each track. Resolves when both were sent to the engine. */
  async captureSparseFrame(): Promise<void> {
    this.tracks?.video.capturePicture(this.settings);
    this.tracks?.audio.skipToPresent();
    await this.tracks?.video.flushFrames();
  }

  async stopCapture(): Promise<void> {
    const { tracks } = this;
    this.tracks = null;
    await Promise.all([tracks?.video.close(), tracks?.audio.close()]);
  }
}

function selectEncoders(config: CaptureConfig): VideoEncoderName[] {
  if (!config.streamingEnabled) return ['recording'];
  return useSwitches.getState().encoderShared ? ['shared'] : ['recording', 'stream'];
}
