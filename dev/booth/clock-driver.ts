import type { HostClient } from '../host/host-client';
import type { FileCamera } from './file-camera';

/** The longest real time between two steps of the clock. */
const MAX_INTERVAL_MS = 50;
/** A fast clock slows to real time when it leads the engine's last `metrics` by this much, */
const MAX_LEAD_MS = 6000;
/** or when this much waits for the disk. */
const MAX_RECORDER_BACKLOG_BYTES = 4 * 1024 * 1024;

interface Alarm {
  dueMs: number;
  resolve(): void;
}

/**
 * Runs the session clock at `speed` times real time during capture. It steps once per picture, and
 * each step delivers the audio up to that picture too.
 */
export class ClockDriver {
  private alarms: Alarm[] = [];
  private monotonicMs = 0;
  private lastStepRealMs = performance.now();
  /** Past this time the clock runs no faster than real time. */
  private fastLimitMs = 0;
  private timer = setTimeout(() => this.stepClock());

  constructor(
    private readonly host: HostClient,
    private readonly camera: FileCamera,
    public speed: number,
  ) {
    // Opening the first file takes real time, which a fast clock would report as a failure.
    host.addListener('stateChanged', ({ monotonicMs, recording }) => {
      if (recording) this.fastLimitMs = monotonicMs + MAX_LEAD_MS;
    });
    host.addListener('metrics', ({ monotonicMs, recorderBacklogBytes }) => {
      if (recorderBacklogBytes < MAX_RECORDER_BACKLOG_BYTES) {
        this.fastLimitMs = monotonicMs + MAX_LEAD_MS;
      }
    });
  }

  /** Resolves when the clock reads exactly `monotonicMs`, before the frame due then is written. */
  waitUntil(monotonicMs: number): Promise<void> {
    return new Promise((resolve) => this.alarms.push({ dueMs: monotonicMs, resolve }));
  }

  stopClock(): void {
    clearTimeout(this.timer);
  }

  private stepClock(): void {
    const elapsedMs = performance.now() - this.lastStepRealMs;
    this.lastStepRealMs += elapsedMs;

    const speed = this.camera.isCapturing ? this.speed : 1;
    const fastMs = Math.min(this.monotonicMs + elapsedMs * speed, this.fastLimitMs);
    const nextAlarmMs = Math.min(...this.alarms.map((alarm) => alarm.dueMs));
    const targetMs = Math.min(Math.max(fastMs, this.monotonicMs + elapsedMs), nextAlarmMs);
    this.monotonicMs = Math.max(this.monotonicMs, targetMs);
    this.camera.writeFramesBefore(this.monotonicMs);
    this.host.advanceClock(this.monotonicMs);
    this.resolveDueAlarms();

    const nextPictureDelayMs = (this.camera.getNextPictureMs() - this.monotonicMs) / speed;
    const delayMs = Math.ceil(Math.min(nextPictureDelayMs, MAX_INTERVAL_MS));
    this.timer = setTimeout(() => this.stepClock(), delayMs);
  }

  private resolveDueAlarms(): void {
    for (const alarm of this.alarms) if (alarm.dueMs <= this.monotonicMs) alarm.resolve();
    this.alarms = this.alarms.filter((alarm) => alarm.dueMs > this.monotonicMs);
  }
}
