import type {
  CameraSettings,
  CaptureStatus,
  ClockReading,
  DeviceReadings,
  StorageTarget,
  Volume,
} from '../../modules/webcast';
import type { RecordingInterruptionCause } from '../journal/types';
import type { LinkPlan } from '../link/link-plan';
import type { ElectionInfo, Resolution, Settings, TargetBitrateKbps } from '../setup/types';
import type { EndReason, Outage, SessionState } from './types';

/** The saved setup at Start. Like the whole model, it holds no secret. */
export interface SessionConfig {
  sessionId: string;
  election: ElectionInfo;
  settings: Settings;
  targetBitrateKbps: TargetBitrateKbps;
  resolution: Resolution;
}

interface LinkModel {
  plan: LinkPlan;
  attemptId: number;
  /** True until the engine has answered the latest `connect`; its status is stale until then. */
  connectPending: boolean;
  /** The exponent of the next retry delay. */
  backoffCount: number;
  /** Consecutive ambiguous refusals. */
  refusalCount: number;
  outage: Outage | null;
  reconnectCount: number;
  /** The start of the current live interval. Null unless live. */
  liveSinceMonotonicMs: number | null;
  /** The total of the completed live intervals. */
  completedLiveMs: number;
  uploadKbps: number;
  congested: boolean;
}

export interface RecordingDirectories {
  directory: string;
  fallbackDirectory: string | null;
}

interface StorageModel {
  target: StorageTarget;
  volumes: Volume[];
  /** Each volume's writable directory: null if it has none, undefined before its first probe. */
  writableDirectories: Partial<Record<StorageTarget, string | null>>;
  probePending: Partial<Record<StorageTarget, boolean>>;
  sdCardFailed: boolean;
  critical: boolean;
  nextLowNoticeAtMonotonicMs: number;
}

interface RecorderModel {
  /** What the engine was last asked for, and when. Null while it is expected not to record. */
  request: (RecordingDirectories & { monotonicMs: number }) | null;
  active: boolean;
  /** True if the recorder is inactive, and not merely starting. */
  failed: boolean;
  /** The latest storage fault since the recorder was last active at a tick. */
  fault: RecordingInterruptionCause | null;
  /** The latest fragment. `endMonotonicMs` is null while it is open. */
  fragment: { path: string; startMonotonicMs: number; endMonotonicMs: number | null } | null;
  /** The journal's latest entry about the recording. */
  journaled: { recording: boolean; monotonicMs: number } | null;
}

interface TrackModel {
  state: 'pending' | 'active' | 'lost';
  sinceMonotonicMs: number;
}

interface CaptureModel {
  phase: 'idle' | 'starting' | 'started' | 'failed';
  cameraSettings: CameraSettings;
  status: CaptureStatus;
  video: TrackModel;
  audio: TrackModel;
}

interface DeviceModel {
  readings: DeviceReadings | null;
  wasPluggedIn: boolean;
  doNotDisturb: 'noAccess' | 'enabled' | 'failed';
}

/** The whole state of one session. Only `reduceSession` produces a changed copy. */
export interface SessionModel {
  config: SessionConfig;
  state: SessionState;
  endReason: EndReason | null;
  startTime: ClockReading;
  /** The time of the event being reduced. */
  eventTime: ClockReading;
  /** The time of the latest tick, or the start before the first. */
  tickTime: ClockReading;
  /** The latest time at which the session was running. It stops advancing at Stop. */
  heartbeatTime: ClockReading;
  link: LinkModel;
  storage: StorageModel;
  recorder: RecorderModel;
  capture: CaptureModel;
  device: DeviceModel;
}
