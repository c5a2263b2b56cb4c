import { sql } from 'drizzle-orm';

import {
  flushPromises,
  setUpApplication,
  startLiveSession,
  startRecordingSession,
} from '../../support/fake-application';
import { INTERNAL_VOLUME } from '../../support/fake-services';
import { insertSdCard, setFreeSpace, silenceWarnings, summarizeJournal } from './support';

silenceWarnings();

test('a session with no fault has only its start and end, across a rotation', async () => {
  const app = await startLiveSession();
  await app.advanceTime(10_000);
  app.engine.openFragment();
  await app.advanceTime(10_000);
  await app.session.stopSession();
  expect(summarizeJournal(app)).toEqual([
    '0 sessionStarted',
    '0 recordingStarted',
    '0 streamStarted',
    '20000 sessionEnded operator',
  ]);
});

describe('the stream', () => {
  test('is down from its last progress until the first frame of the next connection', async () => {
    const app = await startLiveSession();
    await app.advanceTime(20_000);
    app.engine.failConnection('timeout', { lastProgressMonotonicMs: app.clock.monotonicMs - 5000 });
    await app.advanceTime(2000);
    app.engine.failConnection('unreachable');
    await app.advanceTime(8000);
    app.engine.acceptConnection({ publishingSinceMonotonicMs: app.clock.monotonicMs - 3000 });
    expect(summarizeJournal(app, 'stream')).toEqual([
      '0 streamStarted',
      '15000 streamInterrupted timeout',
      '27000 streamStarted',
    ]);
  });

  test('is back-dated on the device clock too', async () => {
    const app = await startLiveSession();
    await app.advanceTime(20_000);
    app.engine.failConnection('timeout', { lastProgressMonotonicMs: app.clock.monotonicMs - 5000 });
    expect(app.readJournal('streamInterrupted')[0].occurredAt).toBe(
      new Date(2026, 3, 23, 7, 0, 15).toISOString(),
    );
  });

  test('that never starts has a cause from the start, and again at an explicit refusal', async () => {
    const app = await startRecordingSession();
    await app.advanceTime(8000);
    app.engine.failConnection('unreachable');
    await app.advanceTime(2000);
    app.engine.failConnection('credentialsRejected');
    expect(summarizeJournal(app, 'stream')).toEqual([
      '0 streamInterrupted unreachable',
      '10000 streamInterrupted credentialsRejected',
    ]);
  });
});

describe('the recording', () => {
  test('is interrupted from the end of one fragment to the start of the next', async () => {
    const app = await startLiveSession();
    await setFreeSpace(app, { internal: 0 });
    await app.advanceTime(10_000);
    await setFreeSpace(app, { internal: 10e9 });
    app.engine.openFragment();
    expect(summarizeJournal(app, 'recording')).toEqual([
      '0 recordingStarted',
      '2000 recordingInterrupted storageCritical',
      '14000 recordingStarted',
    ]);
  });

  test('is interrupted by a gap that begins and ends between two ticks', async () => {
    const app = await startLiveSession();
    await app.advanceTime(4000);
    app.engine.failWrite();
    app.clock.advanceTime(1000);
    app.engine.openFragment();
    expect(summarizeJournal(app, 'recording').slice(1)).toEqual([
      '4000 recordingInterrupted writeFailed',
      '5000 recordingStarted',
    ]);
  });

  test('that cannot start has a cause from the start', async () => {
    const app = await setUpApplication();
    await app.session.startSession();
    app.engine.failWrite();
    await app.advanceTime(4000);
    expect(summarizeJournal(app, 'recording')).toEqual(['0 recordingInterrupted writeFailed']);
  });

  test('is not interrupted by a gapless move to internal storage', async () => {
    const app = await startLiveSession({ storageTarget: 'sd' }, insertSdCard);
    await app.advanceTime(4000);
    app.device.changeVolumes([INTERNAL_VOLUME]);
    await flushPromises();
    app.engine.openFragment();
    await app.advanceTime(4000);
    expect(summarizeJournal(app).slice(3)).toEqual(['4000 storageSwitched sdCardRemoved internal']);
  });

  test('is not interrupted by a disk stall that loses no frame', async () => {
    const app = await startLiveSession();
    await app.advanceTime(6000, { recording: false });
    await app.advanceTime(2000);
    expect(summarizeJournal(app, 'recording')).toEqual(['0 recordingStarted']);
  });

  test('is interrupted from an overflow until the disk takes frames again', async () => {
    const app = await startLiveSession();
    await app.advanceTime(30_000, { recording: false });
    app.engine.reportOverflow();
    await app.advanceTime(10_000, { recording: false });
    app.engine.updateStatus({ recording: true });
    expect(summarizeJournal(app, 'recording').slice(1)).toEqual([
      '30000 recordingInterrupted overflow',
      '40000 recordingStarted',
    ]);
  });

  test('is interrupted from its last written frame if Stop discards the queue', async () => {
    const app = await startLiveSession();
    await app.advanceTime(4000);
    app.engine.updateStatus({ recording: false });
    await app.advanceTime(30_000);
    app.engine.reportOverflow();
    await app.session.stopSession();
    expect(summarizeJournal(app)).toContain('4000 recordingInterrupted overflow');
  });
});

test('a lost track is back-dated by the time that its detection takes', async () => {
  const app = await startLiveSession();
  await app.advanceTime(10_000);
  app.engine.updateStatus({ videoActive: false });
  await app.advanceTime(10_000);
  app.engine.updateStatus({ videoActive: true });
  expect(summarizeJournal(app, 'video')).toEqual(['6000 videoLost', '20000 videoRestored']);
});

test('a camera switch is journaled, and the torch is not', async () => {
  const app = await startLiveSession();
  app.setup.saveCameraSettings({ torchOn: true });
  app.setup.saveCameraSettings({ camera: 'front' });
  expect(summarizeJournal(app, 'camera')).toEqual(['0 cameraSwitched front']);
});

describe('a change of the device clock', () => {
  async function setClockBackOneHour() {
    const app = await startLiveSession();
    app.clock.wallTimeMs -= 3_600_000;
    await app.advanceTime(10_000);
    return app;
  }

  test('is journaled and announced once', async () => {
    const app = await setClockBackOneHour();
    expect(summarizeJournal(app, 'clock')).toEqual(['2000 clockChanged -3600000']);
    expect(app.notices).toEqual([{ kind: 'clockChanged' }]);
  });

  test('does not affect durations', async () => {
    const app = await setClockBackOneHour();
    expect(app.session.getLatestSummary()).toMatchObject({ liveSeconds: 10, elapsedMs: 10_000 });
  });
});

test('entries that the database refused are written once it accepts writes again', async () => {
  const app = await startLiveSession();
  app.services.database.run(sql`pragma query_only = on`);
  await app.advanceTime(2000);
  app.engine.failConnection('timeout');
  await app.advanceTime(2000);
  app.services.database.run(sql`pragma query_only = off`);
  await app.advanceTime(2000);
  expect(summarizeJournal(app, 'streamInterrupted')).toEqual(['2000 streamInterrupted timeout']);
});
