import seedrandom from 'seedrandom';

import {
  findMissingOrDuplicateFrames,
  findSyncErrors,
  findUnplayableFiles,
  findWrongDurations,
} from './poll-day/footage-checks';
import { type PollDay, runPollDay } from './poll-day/run-poll-day';
import { scheduleFaults } from './poll-day/schedule';
import { findWrongFragmentRows, findWrongSummaries } from './poll-day/summary-checks';

const DURATION_MS = 3_600_000;
const FAULT_WINDOW = { startMs: 60_000, endMs: DURATION_MS - 60_000 };

describe('after a simulated hour with every kind of fault', () => {
  let day: PollDay;

  beforeAll(async () => {
    // The app logs the faults that it survives.
    jest.spyOn(console, 'warn').mockImplementation();
    const getRandom = seedrandom('short day');
    day = await runPollDay(DURATION_MS, [
      ...scheduleFaults(['outage', 'throttling', 'serverRestart'], FAULT_WINDOW, getRandom),
      ...scheduleFaults(
        ['stalledDisk', 'removedCard', 'clockChange', 'kill', 'fullDisk'],
        FAULT_WINDOW,
        getRandom,
      ),
    ]);
  }, 300_000);

  test('every frame given while there was somewhere to write is on disk exactly once', () => {
    expect(findMissingOrDuplicateFrames(day)).toEqual([]);
  });

  test('every file decodes and seeks', () => {
    expect(findUnplayableFiles(day)).toEqual([]);
  });

  test('every file states its true duration, of at most ten minutes and one key frame', () => {
    expect(findWrongDurations(day)).toEqual([]);
  });

  test('audio stays within 100 ms of video, although its clock is 100 ppm fast', () => {
    expect(findSyncErrors(day)).toEqual([]);
  });

  test('the removed card, the kill and the full disk each leave one recovered fragment', () => {
    const fragments = day.sessions.flatMap((session) => session.fragments);
    expect(fragments.filter(({ status }) => status === 'recovered')).toHaveLength(3);
  });

  test('the database describes every file', () => {
    expect(findWrongFragmentRows(day)).toEqual([]);
  });

  test('the summaries agree with the files, the faults and the journal', () => {
    expect(findWrongSummaries(day)).toEqual([]);
  });
});
