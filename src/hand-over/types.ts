import type { StorageTarget } from '../../modules/webcast';
import type { ElectionInfo } from '../setup/types';
import type { BoothDay } from './timeline/types';

/** A link to the route `/day/[sessionId]`. */
export interface DayLink {
  /** The day's first session. */
  sessionId: string;
  election: ElectionInfo;
  startedAt: string;
}

/** The date directories, in one `Recordings` directory, that hold files of the hand-over. */
export interface CopySource {
  storageTarget: StorageTarget;
  rootDirectory: string;
  dates: string[];
}

export interface HandOver {
  dayId: string;
  /** From 1. Each version has its own directory and fingerprint. */
  version: number;
  preparedAt: string;
  /** The SHA-256 of `SHA256SUMS`, as 64 hexadecimal digits. */
  fingerprint: string;
  /** Holds the journal, `SHA256SUMS` and the report. */
  directory: string;
  copySources: CopySource[];
  /** The number of the day's fragments that are not handed over intact. */
  faultyFileCount: number;
  /** If the day has more entries than this, something happened after `preparedAt`. */
  journalEntryCount: number;
  journalCsv: string;
}

/** A `sessionId` parameter is the id of any session of the booth day. */
export interface HandOverController {
  /** The booth days that start, or have footage, on `date` (`YYYY-MM-DD`), oldest first. */
  listDays(date: string): DayLink[];
  getDay(sessionId: string): BoothDay | null;
  /** The versions prepared so far, oldest first. */
  listHandOvers(dayId: string): HandOver[];
  /**
   * Writes the journal, `SHA256SUMS` and the report. An unchanged day gets the same files again; a
   * changed day gets a new version. Rejects while a session of the day runs.
   */
  prepareHandOver(sessionId: string): Promise<HandOver>;
  shareReport(handOver: HandOver): Promise<void>;
}
