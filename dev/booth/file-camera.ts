import type { CaptureConfig } from '../../modules/webcast';
import type { HostClient } from '../host/host-client';
import type { VideoEncoderName } from '../host/host-protocol';
import type { Clip } from './clip';

/** A position in one track of one clip. */
interface Cursor {
  clip: Clip;
  track: 'video' | 'audio';
  frameIndex: number;
}

/** Encoders miss their target slightly, so a clip may exceed the requested rate by this factor. */
const BITRATE_TOLERANCE = 1.05;

/**
 * Stands in for the camera and its encoders with versions of one video at different bit rates. The
 * highest is recorded. The stream moves among all of them, at key frames, as the engine asks.
 */
export class FileCamera {
  /** Highest bit rate first. */
  private readonly clips: Clip[];
  private readonly recordingClip: Clip;
  private requestedClip: Clip;
  private streamClip: Clip | null = null;
  private config: CaptureConfig | null = null;
  private cursors: Cursor[] = [];

  /** The monotonic time of the latest capture's first frame. */
  startMs = 0;

  constructor(
    private readonly host: HostClient,
    clips: Clip[],
  ) {
    this.clips = clips.toSorted((a, b) => b.videoBitrateKbps - a.videoBitrateKbps);
    this.recordingClip = this.clips[0]!;
    this.requestedClip = this.recordingClip;
    host.encoderRequests.addListener('bitrateRequested', ({ bitrateKbps }) => {
      if (this.config) this.requestClip(bitrateKbps / this.config.videoBitrateKbps);
    });
  }

  get isCapturing(): boolean {
    return this.config !== null;
  }

  startCapture(config: CaptureConfig): void {
    this.config = config;
    this.startMs = this.host.readClock().monotonicMs;
    this.requestedClip = this.recordingClip;
    this.streamClip = null;
    this.cursors = [
      ...this.clips.map((clip): Cursor => ({ clip, track: 'video', frameIndex: 0 })),
      { clip: this.recordingClip, track: 'audio', frameIndex: 0 },
    ];
    this.writeParameterSets(this.recordingClip);
    this.host.writeAudioConfig(this.recordingClip.audioSpecificConfig);
  }

  stopCapture(): void {
    this.config = null;
    this.cursors = [];
  }

  /** The monotonic time of the next picture, or infinity while capture is stopped. */
  getNextPictureMs(): number {
    return this.getNextFrameMs(this.cursors.filter((cursor) => cursor.track === 'video'));
  }

  /** Writes, in time order, every frame that is due before `monotonicMs`. */
  writeFramesBefore(monotonicMs: number): void {
    let dueMs = this.getNextFrameMs(this.cursors);
    while (dueMs < monotonicMs) {
      this.host.advanceClock(dueMs);
      for (const cursor of this.cursors) {
        if (this.getTimestampUs(cursor) / 1000 === dueMs) this.writeFrame(cursor);
      }
      dueMs = this.getNextFrameMs(this.cursors);
    }
  }

  private getNextFrameMs(cursors: Cursor[]): number {
    return Math.min(...cursors.map((cursor) => this.getTimestampUs(cursor))) / 1000;
  }

  private requestClip(shareOfTarget: number): void {
    const limitKbps = this.recordingClip.videoBitrateKbps * shareOfTarget * BITRATE_TOLERANCE;
    this.requestedClip =
      this.clips.find((clip) => clip.videoBitrateKbps <= limitKbps) ?? this.clips.at(-1)!;
    // Of two frames with one timestamp the requested clip's goes first, so a switch sends only it.
    this.cursors.sort(
      (a, b) => Number(b.clip === this.requestedClip) - Number(a.clip === this.requestedClip),
    );
  }

  private getTimestampUs({ clip, track, frameIndex }: Cursor): number {
    const frame =
      track === 'video' ? clip.getVideoFrame(frameIndex) : clip.getAudioFrame(frameIndex);
    return Math.round(this.startMs * 1000 + frame.timestampUs);
  }

  private writeFrame(cursor: Cursor): void {
    const { clip, track, frameIndex } = cursor;
    const timestampUs = this.getTimestampUs(cursor);
    cursor.frameIndex++;
    if (track === 'audio') {
      this.host.writeAudio(clip.getAudioFrame(frameIndex).readData(), timestampUs);
      return;
    }
    const frame = clip.getVideoFrame(frameIndex);
    if (frame.isKeyFrame && clip === this.requestedClip) this.switchStreamClip(clip);
    for (const encoder of this.getEncoders(clip)) {
      this.host.writeVideo(encoder, frame.readData(), timestampUs, frame.compositionOffsetUs);
    }
  }

  private switchStreamClip(clip: Clip): void {
    if (clip === this.streamClip || !this.config?.streamingEnabled) return;
    this.streamClip = clip;
    this.writeParameterSets(clip);
  }

  private writeParameterSets(clip: Clip): void {
    for (const encoder of this.getEncoders(clip))
      this.host.writeVideo(encoder, clip.parameterSets, 0);
  }

  private getEncoders(clip: Clip): VideoEncoderName[] {
    if (this.clips.length === 1) return ['shared'];
    const encoders: VideoEncoderName[] = [];
    if (clip === this.recordingClip) encoders.push('recording');
    if (clip === this.streamClip) encoders.push('stream');
    return encoders;
  }
}
