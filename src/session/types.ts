import type { StoreApi } from 'zustand/vanilla';

import type { LinkFailure, NetworkType, Subscription } from '../../modules/webcast';
import type { ElectionInfo } from '../setup/types';

export type SessionState =
  | 'idle'
  | 'starting'
  | 'live'
  | 'reconnecting'
  | 'recordingOnly'
  | 'stopping'
  | 'ended'
  | 'crashed';

export type EndReason = 'operator' | 'permissionRevoked' | 'startFailed';

export interface Session {
  id: string;
  startedAt: string;
  endedAt: string | null;
  state: SessionState;
  reconnectCount: number;
  liveSeconds: number;
  electionSnapshot: ElectionInfo;
  streamingEnabled: boolean;
  /** The last time at which the session is known to have run, by the device clock. */
  heartbeatAt: string;
  /** Monotonic time from the start to `heartbeatAt`. For an ended session, its duration. */
  elapsedMs: number;
}

export interface SessionSummary extends Session {
  /** In recording order. */
  fragmentIds: string[];
  totalSizeBytes: number;
}

export type UploadQuality = 'good' | 'fair' | 'poor' | 'none';

export interface Metrics {
  uploadKbps: number;
  quality: UploadQuality;
  networkType: NetworkType;
  signalBars: number;
  cpuPct: number;
  memMb: number;
  freeDiskBytes: number;
  batteryPct: number;
  charging: boolean;
}

/** A condition that the Broadcast screen shows for as long as it holds. */
export type Alert =
  | 'nothingCaptured'
  | 'credentialsRejected'
  | 'serverRefusing'
  | 'storageCritical'
  | 'recordingFailed'
  | 'videoLost'
  | 'notLive'
  | 'audioLost'
  | 'batteryLow'
  | 'chargerUnplugged'
  | 'deviceHot'
  | 'encoderShared'
  | 'appDirectoryUsed'
  | 'doNotDisturbMissing';

/** An occurrence that is shown once, as a toast. */
export type Notice =
  | { kind: 'storageLow'; freeBytes: number }
  | { kind: 'sdCardRemoved' | 'sdCardFull' | 'sdCardFailed' | 'recordingResumed' | 'clockChanged' };

export interface Outage {
  startedAtMonotonicMs: number;
  /** The number of the pending or running attempt of this outage, from 1. */
  attemptCount: number;
  /** Null while an attempt runs, and after an explicit refusal. */
  nextRetryAtMonotonicMs: number | null;
  lastFailure: LinkFailure;
}

/** What screens read of the session. A field keeps its identity until its value changes. */
export interface SessionStatus {
  state: SessionState;
  /** The running session, or the one that this process last ended. */
  sessionId: string | null;
  /** Why the session ended. Null until it has. */
  endReason: EndReason | null;
  startedAtMonotonicMs: number | null;
  /** True only while bytes reach the disk. */
  recording: boolean;
  /** Set while streaming is on and the stream is down, after the first failure. */
  outage: Outage | null;
  torchAvailable: boolean;
  /** Most severe first. */
  alerts: Alert[];
  metrics: Metrics | null;
  /** Set if the latest session crashed, until the next one starts. Counts the files that play. */
  recovery: { fragmentCount: number } | null;
}

export interface SessionController {
  store: StoreApi<SessionStatus>;
  /**
   * Starts a session from the saved setup, unless one is running, and resolves once the phone has
   * answered the request for capture. Camera settings saved later apply at once.
   */
  startSession(): Promise<void>;
  /** Resolves when the state is `ended`. */
  stopSession(): Promise<void>;
  /** Connects now with the saved credentials. Recording is not affected. */
  retryConnection(): void;
  addNoticeListener(listener: (notice: Notice) => void): Subscription;
  getSummary(sessionId: string): SessionSummary | null;
  getLatestSummary(): SessionSummary | null;
}
