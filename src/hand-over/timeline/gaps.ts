import type { JournalKind } from '../../journal/types';
import type { BreakCause, DaySession, Gap, Moment, Track } from './types';

interface Transition {
  moment: Moment;
  active: boolean;
  cause: BreakCause | null;
}

const TRACK_KINDS: Record<Track, { upKind: JournalKind; downKind: JournalKind }> = {
  stream: { upKind: 'streamStarted', downKind: 'streamInterrupted' },
  recording: { upKind: 'recordingStarted', downKind: 'recordingInterrupted' },
  video: { upKind: 'videoRestored', downKind: 'videoLost' },
  audio: { upKind: 'audioRestored', downKind: 'audioLost' },
};

/** A gap in the stream or the recording continues across the pause between two sessions. */
export function findGaps(sessions: DaySession[], track: Track, dayEnd: Moment): Gap[] {
  const transitions = sessions.flatMap((session, index) =>
    listTransitions(session, track, { resumed: index < sessions.length - 1 }),
  );

  const gaps: Gap[] = [];
  let openGap: Gap | null = null;
  for (const { moment, active, cause } of transitions) {
    if (active) {
      if (openGap) openGap.end = moment;
      openGap = null;
      continue;
    }
    if (!openGap) {
      openGap = { start: moment, end: dayEnd, causes: [] };
      gaps.push(openGap);
    }
    if (cause && !openGap.causes.includes(cause)) openGap.causes.push(cause);
  }
  return gaps;
}

function listTransitions(
  daySession: DaySession,
  track: Track,
  { resumed }: { resumed: boolean },
): Transition[] {
  const { session, start, end, endCause, pauseUnknown } = daySession;
  const journaled = listJournaledTransitions(daySession, track);
  // The camera and the microphone count as lost only while a session needs them.
  if (track === 'video' || track === 'audio') {
    return [...journaled, { moment: end, active: true, cause: null }];
  }

  const streamingOff = track === 'stream' && !session.streamingEnabled;
  return [
    { moment: start, active: false, cause: pauseUnknown ? 'clockSetBack' : null },
    { moment: start, active: false, cause: streamingOff ? 'streamingOff' : null },
    ...journaled,
    ...(resumed ? [{ moment: end, active: false, cause: endCause }] : []),
  ];
}

function listJournaledTransitions({ entries, start, end }: DaySession, track: Track): Transition[] {
  const { upKind, downKind } = TRACK_KINDS[track];
  const transitions: Transition[] = [];
  let moment = start;
  for (const { kind, elapsedMs, occurredAt, cause } of entries) {
    if (elapsedMs === null || (kind !== upKind && kind !== downKind)) continue;
    // A back-dated entry may neither precede the entry before it nor follow the session's end.
    const offsetMs = start.offsetMs + elapsedMs;
    if (offsetMs >= end.offsetMs) moment = end;
    else if (offsetMs > moment.offsetMs) moment = { offsetMs, wallTimeMs: Date.parse(occurredAt) };
    transitions.push({ moment, active: kind === upKind, cause: (cause ?? kind) as BreakCause });
  }
  return transitions;
}
