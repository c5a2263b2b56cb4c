import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { type Booth, DEFAULT_SETUP, startBooth } from '../../../dev/booth/booth';
import type { Clip } from '../../../dev/booth/clip';
import type { Ingest } from '../../../dev/ingest/ingest';
import type { SessionState } from '../../../src/session/types';
import { waitUntil } from '../../support/wait-until';
import { NumberedClip } from './numbered-clip';

export const DEFAULT_FREE_BYTES = 64e9;
const AUDIO_CLOCK_ERROR = 100e-6;

export interface Interval {
  startMs: number;
  endMs: number;
}

/** What the simulation did to one session. Times count from the start of its capture. */
export interface SessionLog {
  sessionId: string;
  clip: NumberedClip;
  /** The only intervals in which frames may be missing. */
  allowedGaps: Interval[];
  outageCount: number;
  clockChangeCount: number;
}

/** The booth and its simulated environment, which the faults act on. */
export class Simulation {
  readonly cardDirectory: string;
  readonly sessionLogs: SessionLog[] = [];
  /** What the device reports for each volume. */
  freeBytes = DEFAULT_FREE_BYTES;
  private currentBooth: Booth | null = null;

  constructor(
    readonly directory: string,
    private readonly sourceClip: Clip,
    public ingest: Ingest,
  ) {
    this.cardDirectory = path.join(directory, 'card');
    mkdirSync(this.cardDirectory);
  }

  get booth(): Booth {
    if (!this.currentBooth) throw new Error('launchBooth has not been called');
    return this.currentBooth;
  }

  get sessionLog(): SessionLog {
    return this.sessionLogs.at(-1)!;
  }

  /** Launches the app and a new engine process, and starts a session on the SD card. */
  async launchBooth(wallTimeMs: number): Promise<void> {
    const clip = new NumberedClip(this.sourceClip, this.sessionLogs.length);
    const dataDirectory = path.join(this.directory, 'internal');
    this.currentBooth = await startBooth({ clips: [clip], dataDirectory, wallTimeMs });
    this.overrideFreeSpace();
    this.skewAudioClock();
    await this.booth.device.setSdCard(this.cardDirectory);

    const { setup, session } = this.booth.application;
    await setup.saveSetup({
      ...DEFAULT_SETUP,
      serverUrl: this.ingest.details.rtmpUrl,
      streamKey: this.ingest.details.streamKey,
      streamingEnabled: true,
      storageTarget: 'sd',
    });
    await session.startSession();
    const sessionId = session.store.getState().sessionId!;
    this.sessionLogs.push({
      sessionId,
      clip,
      allowedGaps: [],
      outageCount: 0,
      clockChangeCount: 0,
    });
  }

  /** Runs at `speed` until the sessions have captured `dayTimeMs` in total, then in real time. */
  async runUntil(dayTimeMs: number, speed: number): Promise<void> {
    const earlierLogs = this.sessionLogs.slice(0, -1);
    const earlierMs = earlierLogs.reduce((total, log) => total + log.clip.lastCaptureTimeMs, 0);
    this.booth.clock.speed = speed;
    await Promise.race([
      this.booth.waitForCapture((dayTimeMs - earlierMs) / 1000),
      this.booth.engineExit.then(() => Promise.reject(new Error('The engine process ended'))),
    ]);
    this.booth.clock.speed = 1;
  }

  async waitForState(state: SessionState): Promise<void> {
    const { store } = this.booth.application.session;
    await waitUntil(`the session is ${state}`, () => store.getState().state === state);
  }

  async close(): Promise<void> {
    await this.currentBooth?.kill();
    await this.ingest.close();
  }

  private overrideFreeSpace(): void {
    const { device } = this.booth;
    const getReadings = device.getReadings.bind(device);
    device.getReadings = async () => {
      const readings = await getReadings();
      const volumes = readings.volumes.map((volume) => ({ ...volume, freeBytes: this.freeBytes }));
      return { ...readings, volumes };
    };
  }

  /** A microphone's timestamps count samples, on a clock that is not exactly the system's. */
  private skewAudioClock(): void {
    const { host } = this.booth;
    const writeAudio = host.writeAudio.bind(host);
    host.writeAudio = (frame, timestampUs) =>
      writeAudio(frame, timestampUs * (1 + AUDIO_CLOCK_ERROR));
  }
}
