import type { LinkFailureCause } from '../../../modules/webcast';
import type { JournalEntry, RecordingInterruptionCause } from '../../journal/types';
import type { Fragment } from '../../recordings/types';
import type { Session } from '../../session/types';
import type { ElectionInfo } from '../../setup/types';

export interface Moment {
  /** Monotonic time since the start of the day. Durations and order come from it. */
  offsetMs: number;
  /** What the device clock, and so the overlay, showed. */
  wallTimeMs: number;
}

/** Includes `start` and excludes `end`. */
export interface Interval {
  start: Moment;
  end: Moment;
}

export type SessionEndCause = 'operator' | 'permissionRevoked' | 'startFailed' | 'crashed';

/** A session at its position in the day. */
export interface DaySession extends Interval {
  session: Session;
  entries: JournalEntry[];
  fragments: Fragment[];
  /** Null while the session runs. */
  endCause: SessionEndCause | null;
  /** True if the clock was set back since the previous session, so the pause counts as zero. */
  pauseUnknown: boolean;
}

export type Track = 'stream' | 'recording' | 'video' | 'audio';

export type BreakCause =
  | LinkFailureCause
  | RecordingInterruptionCause
  | SessionEndCause
  | 'videoLost'
  | 'audioLost'
  | 'streamingOff'
  | 'slowStart'
  | 'clockSetBack';

/** An interval in which one track was down. Only the start-up at the day's start has no cause. */
export interface Gap extends Interval {
  causes: BreakCause[];
}

export interface Break extends Gap {
  scope: Track | 'streamAndRecording';
}

export type CaptureState = 'live' | 'liveOnly' | 'recordingOnly' | 'nothingCaptured';

export interface Segment extends Interval {
  state: CaptureState;
}

export interface BoothDay extends Interval {
  /** The id of the first session. */
  id: string;
  election: ElectionInfo;
  sessions: DaySession[];
  /** Contiguous from `start` to `end`. */
  segments: Segment[];
  /** In order of their start. */
  breaks: Break[];
  /** Both are rounded down to a tenth. `uptimePct` is null if streaming was off all day. */
  uptimePct: number | null;
  recordedPct: number;
}
