export const JOURNAL_KINDS = [
  'sessionStarted',
  'sessionEnded',
  'sessionCrashed',
  'streamStarted',
  'streamInterrupted',
  'recordingStarted',
  'recordingInterrupted',
  'videoLost',
  'videoRestored',
  'audioLost',
  'audioRestored',
  'clockChanged',
  'cameraSwitched',
  'storageSwitched',
  'fragmentRecovered',
  'fragmentDeleted',
  'fragmentShared',
] as const;

export type JournalKind = (typeof JOURNAL_KINDS)[number];

/** The `cause` of `recordingInterrupted`. That of `streamInterrupted` is a `LinkFailureCause`. */
export type RecordingInterruptionCause =
  'storageCritical' | 'writeFailed' | 'overflow' | 'sdCardRemoved' | 'captureLost';

/** The `cause` of `storageSwitched`, whose `detail` is the new storage target. */
export type StorageSwitchCause = 'sdCardRemoved' | 'sdCardFull' | 'sdCardFailed';

/**
 * One thing that happened to a session or its footage. Entries are only ever appended. A session
 * starts with neither stream nor recording, and both end with it.
 */
export interface JournalEntry {
  id: number;
  sessionId: string;
  kind: JournalKind;
  /** When it happened by the device clock, which may precede the moment it was detected. */
  occurredAt: string;
  /** The same moment in monotonic time since the session's start. Null after the session's end. */
  elapsedMs: number | null;
  /** For an interruption, an end or a switch: a code such as `timeout` or `storageCritical`. */
  cause: string | null;
  /** A file name, a camera, a storage target, or a clock jump in milliseconds. Never a secret. */
  detail: string | null;
}

export type NewJournalEntry = Omit<JournalEntry, 'id'>;
