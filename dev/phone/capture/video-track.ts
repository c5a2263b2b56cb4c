import type { CameraSettings, CaptureConfig, Subscription } from '../../../modules/webcast';
import type { HostClient } from '../../host/host-client';
import type { VideoEncoderName } from '../../host/host-protocol';
import { useSwitches } from '../switches';
import { Camera } from './camera';
import { H264Encoder } from './h264-encoder';
import { drawOverlay } from './overlay';

/** The picture that is encoded. The Broadcast screen's preview displays this same element. */
export const captureCanvas = document.createElement('canvas');

/** Camera → overlay → H.264 → engine, with timestamps on the session clock. */
export class VideoTrack {
  private readonly camera = new Camera();
  private readonly context = captureCanvas.getContext('2d', { alpha: false })!;
  private readonly encoders = new Map<VideoEncoderName, H264Encoder>();
  private readonly subscriptions: Subscription[];

  constructor(
    private readonly host: HostClient,
    private readonly config: CaptureConfig,
    encoderNames: VideoEncoderName[],
  ) {
    captureCanvas.width = config.width;
    captureCanvas.height = config.height;
    for (const name of encoderNames) {
      const encoder = new H264Encoder(config, (annexB, timestampUs) => {
        host.writeVideo(name, annexB, timestampUs);
      });
      this.encoders.set(name, encoder);
    }
    this.subscriptions = [
      host.encoderRequests.addListener('keyFrameRequested', ({ output }) => {
        this.getEncoder(output)?.requestKeyFrame();
      }),
      host.encoderRequests.addListener('bitrateRequested', ({ bitrateKbps }) => {
        this.getEncoder('stream')?.setBitrate(bitrateKbps);
      }),
    ];
  }

  capturePicture(settings: CameraSettings): void {
    const { monotonicMs, wallTimeMs } = this.host.readClock();
    this.camera.drawPicture(this.context, settings, monotonicMs);
    if (useSwitches.getState().cameraLost) return;

    drawOverlay(this.context, this.config.overlay, wallTimeMs);
    const frame = new VideoFrame(captureCanvas, { timestamp: monotonicMs * 1000 });
    this.encoders.forEach((encoder) => encoder.encodeFrame(frame));
    frame.close();
  }

  async flushFrames(): Promise<void> {
    await Promise.all([...this.encoders.values()].map((encoder) => encoder.flushFrames()));
  }

  async close(): Promise<void> {
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.camera.close();
    await Promise.all([...this.encoders.values()].map((encoder) => encoder.close()));
  }

  private getEncoder(output: 'recording' | 'stream'): H264Encoder | undefined {
    return this.encoders.get('shared') ?? this.encoders.get(output);
  }
}
