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
    if (moment.offsetMs < openGap.start.offsetMs) openGap.start = moment;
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
  for (const { kind, elapsedMs, occurredAt, cause } of entries) {
    if (elapsedMs === null || (kind !== upKind && kind !== downKind)) continue;
    const active = kind === upKind;
    // A repeated interruption may be back-dated, but not to before the track last came up.
    const earliest = transitions.findLast((other) => other.active !== active)?.moment ?? start;
    const moment = { offsetMs: start.offsetMs + elapsedMs, wallTimeMs: Date.parse(occurredAt) };
    transitions.push({
      moment: clampMoment(moment, earliest, end),
      active,
      cause: (cause ?? kind) as BreakCause,
    });
  }
  return transitions;
}

function clampMoment(moment: Moment, earliest: Moment, latest: Moment): Moment {
  if (moment.offsetMs >= latest.offsetMs) return latest;
  return moment.offsetMs > earliest.offsetMs ? moment : earliest;
}
