import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { layOutBars } from '../../../src/hand-over/timeline/bars';
import { findFragmentAt, getWallTimeMs } from '../../../src/hand-over/timeline/moments';
import {
  type FakeApplication,
  relaunchAfterKill,
  startLiveSession,
  startRecordingSession,
} from '../../support/fake-application';
import {
  advanceSession,
  getLatestDay,
  listLatestFragments,
  recordDay,
  recordSession,
  resumeAfterKill,
} from './day-fixtures';

/** Each break as its start and end in minutes, its scope and its causes. */
const listBreaks = (app: FakeApplication) =>
  getLatestDay(app).breaks.map(({ start, end, scope, causes }) => [
    start.offsetMs / millisecondsInMinute,
    end.offsetMs / millisecondsInMinute,
    scope,
    ...causes,
  ]);

const listStates = (app: FakeApplication) => getLatestDay(app).segments.map(({ state }) => state);

async function startTenLiveMinutes() {
  const app = await startLiveSession();
  await advanceSession(app, 10 * millisecondsInMinute);
  return app;
}

async function interruptStream(app: FakeApplication, durationMs: number) {
  app.engine.failConnection('timeout');
  await advanceSession(app, durationMs);
  app.engine.acceptConnection();
}

async function stopAfter(app: FakeApplication, durationMs: number) {
  await advanceSession(app, durationMs);
  await app.session.stopSession();
}

test('the seconds before the first connection are no break and cost no uptime', async () => {
  const app = await startRecordingSession();
  await advanceSession(app, 2000);
  app.engine.acceptConnection();
  await stopAfter(app, millisecondsInMinute);
  expect(getLatestDay(app)).toMatchObject({ breaks: [], uptimePct: 100, recordedPct: 100 });
});

test('a server that is never reached gives one break over the whole day', async () => {
  const app = await startRecordingSession();
  app.engine.failConnection('unreachable');
  await stopAfter(app, millisecondsInMinute);
  expect(listBreaks(app)).toEqual([[0, 1, 'stream', 'unreachable']]);
});

test('an outage lowers the uptime but not the recorded share', async () => {
  const app = await startTenLiveMinutes();
  await interruptStream(app, 5 * millisecondsInMinute);
  await stopAfter(app, 5 * millisecondsInMinute);
  expect(listStates(app)).toEqual(['live', 'recordingOnly', 'live']);
  expect(getLatestDay(app)).toMatchObject({ uptimePct: 75, recordedPct: 100 });
});

test('a kill and a resume give one break in both stream and recording', async () => {
  const app = await resumeAfterKill(await startTenLiveMinutes(), 3 * millisecondsInMinute);
  await stopAfter(app, millisecondsInMinute);
  expect(listBreaks(app)).toEqual([[10, 13, 'streamAndRecording', 'crashed']]);
  expect(listStates(app)).toEqual(['live', 'nothingCaptured', 'live']);
});

test('a kill during an outage extends the stream break and starts a recording break', async () => {
  const killedApp = await startTenLiveMinutes();
  killedApp.engine.failConnection('timeout');
  await advanceSession(killedApp, 2 * millisecondsInMinute);
  const app = await resumeAfterKill(killedApp, 3 * millisecondsInMinute);
  await stopAfter(app, millisecondsInMinute);
  expect(listBreaks(app)).toEqual([
    [10, 15, 'stream', 'timeout', 'crashed'],
    [12, 15, 'recording', 'crashed'],
  ]);
});

test('a failed recording under a live stream is shown as live only', async () => {
  const app = await startTenLiveMinutes();
  app.engine.failWrite();
  await stopAfter(app, millisecondsInMinute);
  expect(listBreaks(app)).toEqual([[10, 11, 'recording', 'writeFailed']]);
  expect(listStates(app)).toEqual(['live', 'liveOnly']);
});

describe('a break from a stalled disk starts at the last written frame', () => {
  async function stallUntilOverflow() {
    const app = await startTenLiveMinutes();
    app.engine.updateStatus({ recording: false });
    await advanceSession(app, 3 * millisecondsInMinute);
    app.engine.reportOverflow();
    return app;
  }

  test('if Stop discards the queued frames', async () => {
    const app = await stallUntilOverflow();
    await stopAfter(app, millisecondsInMinute);
    expect(listBreaks(app)).toEqual([[10, 14, 'recording', 'overflow']]);
  });

  test('if a kill discards the queued frames', async () => {
    const app = await relaunchAfterKill(await stallUntilOverflow());
    expect(listBreaks(app)).toEqual([[10, 13, 'recording', 'overflow', 'writeFailed']]);
  });
});

test('time without a picture is not live', async () => {
  const app = await startTenLiveMinutes();
  app.engine.updateStatus({ videoActive: false });
  await stopAfter(app, millisecondsInMinute);
  expect(getLatestDay(app).breaks).toMatchObject([{ scope: 'video', causes: ['videoLost'] }]);
  expect(listStates(app)).toEqual(['live', 'nothingCaptured']);
});

test('a day with streaming off has no uptime and no stream break', async () => {
  const app = await recordDay({ streamingEnabled: false });
  expect(getLatestDay(app)).toMatchObject({ breaks: [], uptimePct: null, recordedPct: 100 });
});

test('a clock change during an outage does not change its duration', async () => {
  const app = await startTenLiveMinutes();
  app.engine.failConnection('timeout');
  app.clock.wallTimeMs -= millisecondsInHour;
  await stopAfter(app, 5 * millisecondsInMinute);
  expect(listBreaks(app)).toEqual([[10, 15, 'stream', 'timeout']]);
});

test('times after a clock change follow the new clock, as the overlay does', async () => {
  const app = await startTenLiveMinutes();
  app.clock.wallTimeMs += millisecondsInHour;
  await advanceSession(app, millisecondsInMinute);
  await stopAfter(app, 9 * millisecondsInMinute);
  expect(new Date(getWallTimeMs(getLatestDay(app), 15 * millisecondsInMinute))).toEqual(
    new Date(2026, 3, 23, 8, 15),
  );
});

test('a clock that a reboot reset and the network then corrected gives the true pause', async () => {
  const resetMs = 1000 * millisecondsInHour;
  const app = await resumeAfterKill(
    await startTenLiveMinutes(),
    3 * millisecondsInMinute - resetMs,
  );
  app.clock.wallTimeMs += resetMs;
  await stopAfter(app, millisecondsInMinute);
  expect(listBreaks(app)).toEqual([[10, 13, 'streamAndRecording', 'crashed']]);
});

test('a pause across a clock that stays reset is listed as of unknown duration', async () => {
  const app = await resumeAfterKill(await startTenLiveMinutes(), -1000 * millisecondsInHour);
  await stopAfter(app, millisecondsInMinute);
  expect(listBreaks(app)).toEqual([[10, 10, 'streamAndRecording', 'crashed', 'clockSetBack']]);
});

test('a six-second break in a 21-hour day shows in the chart and in the uptime', async () => {
  const app = await startTenLiveMinutes();
  await interruptStream(app, 6000);
  await stopAfter(app, 21 * millisecondsInHour);
  const day = getLatestDay(app);
  expect(layOutBars(day).map(({ state }) => state)).toEqual(['live', 'recordingOnly', 'live']);
  expect(day.uptimePct).toBe(99.9);
});

test('a moment gives its fragment and the position in it', async () => {
  const app = await recordDay();
  expect(findFragmentAt(getLatestDay(app), 12 * millisecondsInMinute)).toEqual({
    fragment: listLatestFragments(app)[1],
    positionSec: 120,
  });
});

test('a moment of a deleted fragment gives no other fragment', async () => {
  const app = await recordDay();
  await app.recordings.deleteFragment(listLatestFragments(app)[1].id);
  expect(findFragmentAt(getLatestDay(app), 12 * millisecondsInMinute)).toBeNull();
});

test('a day that runs past midnight is listed under both dates', async () => {
  const app = await recordDay();
  app.clock.wallTimeMs = new Date(2026, 3, 23, 23, 55).getTime();
  await recordSession(app);
  const dates = ['2026-04-23', '2026-04-24', '2026-04-25'];
  const link = { sessionId: getLatestDay(app).id };
  expect(dates.map(app.handOver.listDays)).toMatchObject([[link], [link], []]);
});
