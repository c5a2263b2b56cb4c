/** Each check returns a description of every violation that it finds. */
import type { JournalKind } from '../../../src/journal/types';
import { METRICS_INTERVAL_MS } from '../../../src/session/constants';
import { FRAME_DURATIONS_MS } from './numbered-clip';
import type { Footage } from './read-footage';
import type { PollDay, SessionResult } from './run-poll-day';

/** The app observes time once per tick, and stores some durations in whole seconds. */
const TIME_TOLERANCE_MS = METRICS_INTERVAL_MS + 1000;

export function findWrongFragmentRows({ sessions, files }: PollDay): string[] {
  return files.flatMap(({ path, frames, sizeBytes, durationMs }) => {
    const session = sessions[frames[0]!.sessionIndex]!;
    const row = session.fragments.find((fragment) => fragment.path === path);
    if (!row) return `${path} is not listed in its session`;
    if (row.status !== 'closed' && row.status !== 'recovered') return `${path} is ${row.status}`;
    if (row.sha256 === null) return `${path} has no hash`;
    return [
      ...compareValue(`${path}: sizeBytes`, row.sizeBytes, sizeBytes),
      ...compareValue(`${path}: durationSec`, row.durationSec, durationMs / 1000, 0.501),
    ];
  });
}

export function findWrongSummaries({ sessions, files }: PollDay): string[] {
  return sessions.flatMap((session, sessionIndex) => {
    const sessionFiles = files.filter((file) => file.frames[0]!.sessionIndex === sessionIndex);
    const { state } = session.summary;
    const expectedState = sessionIndex === sessions.length - 1 ? 'ended' : 'crashed';
    return [
      ...(state === expectedState ? [] : [`state is ${state}`]),
      ...compareSummary(session, sessionFiles),
      ...compareJournal(session, sessionFiles),
    ].map((violation) => `Session ${sessionIndex}: ${violation}`);
  });
}

function compareSummary({ summary, clip, outageCount }: SessionResult, files: Footage[]): string[] {
  const totalSizeBytes = files.reduce((total, file) => total + file.sizeBytes, 0);
  return [
    ...compareValue('fragment count', summary.fragmentIds.length, files.length),
    ...compareValue('totalSizeBytes', summary.totalSizeBytes, totalSizeBytes),
    ...compareValue('reconnectCount', summary.reconnectCount, outageCount),
    ...compareValue('elapsedMs', summary.elapsedMs, clip.lastCaptureTimeMs, TIME_TOLERANCE_MS),
  ];
}

function compareJournal(session: SessionResult, files: Footage[]): string[] {
  const footageMs = files.reduce((total, file) => total + file.durationMs, 0);
  const recordedMs = sumIntervalsMs(session, 'recordingStarted', 'recordingInterrupted');
  const liveMs = sumIntervalsMs(session, 'streamStarted', 'streamInterrupted');
  const clockChanges = session.journal.filter((entry) => entry.kind === 'clockChanged');
  // A file's last audio frame extends into the next file's time.
  const overlapMs = files.length * FRAME_DURATIONS_MS.audio;
  return [
    ...compareValue(
      'journaled recording time',
      recordedMs,
      footageMs,
      TIME_TOLERANCE_MS + overlapMs,
    ),
    ...compareValue(
      'liveSeconds in ms',
      session.summary.liveSeconds * 1000,
      liveMs,
      TIME_TOLERANCE_MS,
    ),
    ...compareValue('journaled clock changes', clockChanges.length, session.clockChangeCount),
  ];
}

/** The total time from each `startKind` entry to the next `endKind` entry or the session's end. */
function sumIntervalsMs(
  { journal, summary }: SessionResult,
  startKind: JournalKind,
  endKind: JournalKind,
): number {
  const entries = journal.filter(({ kind }) => kind === startKind || kind === endKind);
  return entries.reduce((total, entry, index) => {
    const endMs = entries[index + 1]?.elapsedMs ?? summary.elapsedMs;
    return entry.kind === startKind ? total + endMs - entry.elapsedMs! : total;
  }, 0);
}

function compareValue(name: string, actual: number, expected: number, tolerance = 0): string[] {
  return Math.abs(actual - expected) <= tolerance ? [] : [`${name} is ${actual}, not ${expected}`];
}
