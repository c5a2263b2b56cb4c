import { listJournalEntries } from '../../journal/journal-repository';
import type { JournalEntry } from '../../journal/types';
import { listSessionFragments } from '../../recordings/fragment-repository';
import type { Database } from '../../services';
import type { Session } from '../../session/types';
import { isStartUp, listBreaks } from './breaks';
import { findGaps } from './gaps';
import { sumDurationsMs } from './intervals';
import { listSegments } from './segments';
import { getEndTimeMs, getPauseMs, type SessionGroup } from './session-groups';
import type { BoothDay, CaptureState, DaySession, Gap, Segment, SessionEndCause } from './types';

export function loadBoothDay(database: Database, group: SessionGroup): BoothDay {
  const [firstSession] = group;
  const sessions = loadDaySessions(database, group);
  const start = { offsetMs: 0, wallTimeMs: Date.parse(firstSession.startedAt) };
  const end = sessions.at(-1)?.end ?? start;
  const gaps = {
    stream: findGaps(sessions, 'stream', end),
    recording: findGaps(sessions, 'recording', end),
    video: findGaps(sessions, 'video', end),
    audio: findGaps(sessions, 'audio', end),
  };
  const segments = listSegments({ start, end }, gaps);
  const streamed = group.some((session) => session.streamingEnabled);

  return {
    id: firstSession.id,
    election: (group.at(-1) ?? firstSession).electionSnapshot,
    start,
    end,
    sessions,
    segments,
    breaks: listBreaks(streamed ? gaps : { ...gaps, stream: [] }),
    uptimePct: streamed ? getCoveragePct(segments, ['live', 'liveOnly'], gaps.stream) : null,
    recordedPct: getCoveragePct(segments, ['live', 'recordingOnly'], gaps.recording),
  };
}

/** In the order of writing. */
export function listDayEntries(day: BoothDay): JournalEntry[] {
  return day.sessions
    .flatMap((session) => session.entries)
    .sort((first, second) => first.id - second.id);
}

export function isDayRunning(day: BoothDay): boolean {
  return day.sessions.some((session) => session.endCause === null);
}

function loadDaySessions(database: Database, group: SessionGroup): DaySession[] {
  const daySessions: DaySession[] = [];
  for (const session of group) {
    const previous = daySessions.at(-1);
    const pauseMs = previous ? getPauseMs(previous.session, session) : 0;
    const offsetMs = (previous?.end.offsetMs ?? 0) + Math.max(0, pauseMs);
    const entries = listJournalEntries(database, session.id);
    daySessions.push({
      session,
      entries,
      fragments: listSessionFragments(database, session.id),
      start: { offsetMs, wallTimeMs: Date.parse(session.startedAt) },
      end: { offsetMs: offsetMs + session.elapsedMs, wallTimeMs: getEndTimeMs(session) },
      endCause: getEndCause(session, entries),
      pauseUnknown: pauseMs < 0,
    });
  }
  return daySessions;
}

function getEndCause({ state }: Session, entries: JournalEntry[]): SessionEndCause | null {
  if (state === 'crashed') return 'crashed';
  if (state !== 'ended') return null;
  const cause = entries.find((entry) => entry.kind === 'sessionEnded')?.cause;
  return cause === 'permissionRevoked' || cause === 'startFailed' ? cause : 'operator';
}

/** Leaves the start-up out of the total, so that exactly a day without a break has 100%. */
function getCoveragePct(segments: Segment[], states: CaptureState[], gaps: Gap[]): number {
  const coveredMs = sumDurationsMs(segments.filter((segment) => states.includes(segment.state)));
  const totalMs = sumDurationsMs(segments) - sumDurationsMs(gaps.filter(isStartUp));
  return totalMs > 0 ? Math.floor((coveredMs * 1000) / totalMs) / 10 : 0;
}
