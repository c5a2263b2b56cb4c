import { groupSessionsByDay } from '../../../src/hand-over/timeline/session-groups';
import type { Session } from '../../../src/session/types';
import { SETUP_INPUT } from '../../support/fake-application';

/** `start` and `end` are a day of April 2026 and a local time, as in `23T05:30`. */
function createSession(start: string, end: string, state = 'ended', election = {}) {
  const [startTime, endTime] = [start, end].map((time) => new Date(`2026-04-${time}`));
  return {
    startedAt: startTime.toISOString(),
    endedAt: endTime.toISOString(),
    elapsedMs: endTime.getTime() - startTime.getTime(),
    state,
    electionSnapshot: { ...SETUP_INPUT, ...election },
  } as unknown as Session;
}

const countSessionsPerDay = (...sessions: Session[]) =>
  groupSessionsByDay(sessions).map((group) => group.length);

test.each([
  ['a crash before midnight', '23T05:30', '23T23:50', 'crashed', '24T00:20'],
  ['a crash after midnight', '23T05:30', '24T00:30', 'crashed', '24T01:55'],
  ['a brief stop after midnight', '23T05:30', '24T00:30', 'ended', '24T00:35'],
  ['a stop of eight hours on one date', '23T05:30', '23T08:00', 'ended', '23T16:00'],
])('%s continues the day', (_, start, end, state, nextStart) => {
  expect(
    countSessionsPerDay(createSession(start, end, state), createSession(nextStart, '24T02:00')),
  ).toEqual([2]);
});

test.each([
  ['that was stopped', '22T15:00', '22T17:00', 'ended'],
  ['that crashed', '22T22:00', '22T23:59', 'crashed'],
  ['that ran past midnight', '22T23:00', '23T02:00', 'ended'],
])('a trial %s stays apart from poll day', (_, start, end, state) => {
  expect(
    countSessionsPerDay(createSession(start, end, state), createSession('23T05:30', '23T18:00')),
  ).toEqual([1, 1]);
});

test('a session of another booth is a day of its own and does not split the first', () => {
  expect(
    countSessionsPerDay(
      createSession('23T05:30', '23T06:00'),
      createSession('23T06:00', '23T07:00', 'ended', { psSuffix: 'A' }),
      createSession('23T07:00', '23T08:00'),
    ),
  ).toEqual([2, 1]);
});

test('correcting the spelling of the district does not split the day', () => {
  expect(
    countSessionsPerDay(
      createSession('23T05:30', '23T06:00', 'ended', { district: 'Waynad' }),
      createSession('23T06:01', '23T18:00'),
    ),
  ).toEqual([2]);
});
