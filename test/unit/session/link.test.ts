import {
  flushPromises,
  SETUP_INPUT,
  startLiveSession,
  startRecordingSession,
} from '../../support/fake-application';
import { hangForever, rejectCall, silenceWarnings } from './support';

silenceWarnings();

const LOGIN = { username: 'booth', password: 'secret' };

const getLastConnect = (app) => app.engine.getCommands('connect').at(-1);
const countConnects = (app) => app.engine.getCommands('connect').length;

async function failAttempts(app, cause, attemptCount = 1, fields = {}) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    app.engine.failConnection(cause, fields);
    await flushPromises();
  }
}

describe('retries', () => {
  test('wait 2, 4, 8 and 16 s, then 30 s', async () => {
    const app = await startLiveSession();
    await failAttempts(app, 'unreachable', 6);
    const delaysMs = app.engine.getCommands('connect').map(({ delayMs }) => delayMs);
    expect(delaysMs).toEqual([0, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  test.each([
    [0, 1600],
    [0.999999, 2400],
  ])('have up to 20%% jitter: random %d waits %d ms', async (random, delayMs) => {
    const app = await startLiveSession();
    app.services.getRandom = () => random;
    await failAttempts(app, 'timeout');
    expect(getLastConnect(app).delayMs).toBe(delayMs);
  });

  test('start again from 2 s in the next outage', async () => {
    const app = await startLiveSession();
    await failAttempts(app, 'unreachable', 4);
    app.engine.acceptConnection();
    await failAttempts(app, 'timeout');
    expect(getLastConnect(app).delayMs).toBe(2000);
  });

  test('show the attempt number and the time of the next attempt', async () => {
    const app = await startLiveSession();
    await failAttempts(app, 'unreachable', 3);
    expect(app.getStatus()).toMatchObject({
      state: 'reconnecting',
      recording: true,
      alerts: ['notLive'],
      outage: { attemptCount: 3, nextRetryAtMonotonicMs: app.clock.monotonicMs + 8000 },
    });
  });

  test('show no countdown while an attempt runs', async () => {
    const app = await startLiveSession();
    await failAttempts(app, 'timeout');
    app.engine.updateStatus({ linkState: 'connecting' });
    expect(app.getStatus().outage.nextRetryAtMonotonicMs).toBeNull();
  });

  test('happen at once on a network change, under the same attempt number', async () => {
    const app = await startLiveSession();
    await failAttempts(app, 'unreachable', 5);
    app.device.changeNetwork('cellular');
    expect(getLastConnect(app).delayMs).toBe(0);
    expect(app.getStatus().outage.attemptCount).toBe(5);
  });

  test('start again from 2 s after a network change', async () => {
    const app = await startLiveSession();
    await failAttempts(app, 'unreachable', 5);
    app.device.changeNetwork('cellular');
    await flushPromises();
    await failAttempts(app, 'nameNotFound');
    expect(getLastConnect(app).delayMs).toBe(2000);
  });
});

test('a network change leaves a live connection alone', async () => {
  const app = await startLiveSession();
  app.device.changeNetwork('cellular');
  expect(countConnects(app)).toBe(1);
});

describe('reconnectCount and liveSeconds', () => {
  test('count an outage of several attempts once', async () => {
    const app = await startLiveSession();
    await failAttempts(app, 'unreachable', 4);
    app.engine.acceptConnection();
    expect(app.session.getLatestSummary().reconnectCount).toBe(1);
  });

  test('do not count a server that is unreachable at Start', async () => {
    const app = await startRecordingSession();
    await failAttempts(app, 'unreachable');
    await app.advanceTime(10_000);
    expect(app.session.getLatestSummary()).toMatchObject({
      state: 'reconnecting',
      reconnectCount: 0,
      liveSeconds: 0,
    });
  });

  test('exclude the time between the last progress and the timeout', async () => {
    const app = await startLiveSession();
    await app.advanceTime(20_000);
    await failAttempts(app, 'timeout', 1, {
      lastProgressMonotonicMs: app.clock.monotonicMs - 5000,
    });
    expect(app.session.getLatestSummary().liveSeconds).toBe(15);
  });
});

describe('an explicit refusal', () => {
  async function startRejectedSession() {
    const app = await startRecordingSession();
    await failAttempts(app, 'credentialsRejected');
    return app;
  }

  test('leads to recordingOnly with an alert', async () => {
    const app = await startRejectedSession();
    expect(app.getStatus()).toMatchObject({
      state: 'recordingOnly',
      recording: true,
      alerts: ['credentialsRejected'],
    });
  });

  test('is not retried, even on a network change', async () => {
    const app = await startRejectedSession();
    app.device.changeNetwork('cellular');
    await app.advanceTime(60_000);
    expect(countConnects(app)).toBe(1);
  });

  test('is retried at once on Try again', async () => {
    const app = await startRejectedSession();
    app.session.retryConnection();
    expect(getLastConnect(app)).toMatchObject({ attemptId: 2, delayMs: 0 });
    expect(app.getStatus()).toMatchObject({ state: 'reconnecting', alerts: ['notLive'] });
  });

  test('is retried with credentials that were saved during the session', async () => {
    const app = await startRejectedSession();
    await app.setup.saveCredentials({ ...SETUP_INPUT, streamKey: 'correct-key' });
    app.session.retryConnection();
    expect(getLastConnect(app).endpoint.streamName).toBe('correct-key');
  });
});

describe('Try again while live', () => {
  test('does nothing if the credentials are unchanged', async () => {
    const app = await startLiveSession();
    app.session.retryConnection();
    expect(countConnects(app)).toBe(1);
  });

  test('leaves LIVE until the server accepts changed credentials', async () => {
    const app = await startLiveSession();
    await app.setup.saveCredentials({ ...SETUP_INPUT, streamKey: 'other-key' });
    app.session.retryConnection();
    expect(app.getStatus().state).toBe('reconnecting');
  });
});

describe('a failure that is not an explicit refusal', () => {
  test.each([
    [2, 'refused', ['notLive']],
    [3, 'refused', ['serverRefusing', 'notLive']],
    [20, 'alreadyPublishing', ['notLive']],
  ])('is retried: %d times %s alerts %j', async (attemptCount, cause, alerts) => {
    const app = await startRecordingSession();
    await failAttempts(app, cause, attemptCount);
    expect(countConnects(app)).toBe(attemptCount + 1);
    expect(app.getStatus().alerts).toEqual(alerts);
  });
});

describe('login discovery', () => {
  test('shows no refusal of an attempt that did not carry the login', async () => {
    const app = await startRecordingSession(LOGIN);
    await failAttempts(app, 'credentialsRejected');
    expect(getLastConnect(app).endpoint.streamName).toBe('booth-key?user=booth&pass=secret');
    expect(app.getStatus()).toMatchObject({ state: 'starting', outage: null });
  });

  test('stops when the login itself is rejected', async () => {
    const app = await startRecordingSession(LOGIN);
    await failAttempts(app, 'credentialsRejected', 2);
    expect(app.getStatus().state).toBe('recordingOnly');
  });

  test('saves the form that the server accepted', async () => {
    const app = await startRecordingSession(LOGIN);
    app.engine.acceptConnection({ challenged: true });
    expect(app.setup.store.getState().profile.loginForm).toBe('challenge');
  });

  test("does not save one server's form in another server's profile", async () => {
    const app = await startRecordingSession(LOGIN);
    await app.setup.saveCredentials({ ...SETUP_INPUT, serverUrl: 'rtmp://other.example/live' });
    app.engine.acceptConnection({ challenged: true });
    expect(app.setup.store.getState().profile.loginForm).toBeNull();
  });
});

describe('events of a replaced attempt', () => {
  test('never show LIVE', async () => {
    const app = await startLiveSession();
    await failAttempts(app, 'timeout');
    app.engine.acceptConnection({ attemptId: 1 });
    expect(app.getStatus().state).toBe('reconnecting');
  });

  test('never end a live connection', async () => {
    const app = await startLiveSession();
    await failAttempts(app, 'timeout');
    app.engine.acceptConnection();
    app.engine.failConnection('credentialsRejected', { attemptId: 1 });
    expect(app.getStatus().state).toBe('live');
  });
});

describe('a tick', () => {
  test('ends LIVE if the error event was lost', async () => {
    const app = await startLiveSession();
    app.engine.status = { ...app.engine.status, linkState: 'idle' };
    await app.advanceTime();
    expect(app.getStatus().state).toBe('reconnecting');
    expect(countConnects(app)).toBe(2);
  });

  test('shows LIVE if the acceptance event was lost', async () => {
    const app = await startRecordingSession();
    app.engine.status = { ...app.engine.status, linkState: 'live' };
    await app.advanceTime();
    expect(app.getStatus().state).toBe('live');
  });

  test('retries a connect command that failed, once per tick', async () => {
    const app = await startRecordingSession({}, ({ engine }) => {
      engine.handlers.connect = rejectCall;
    });
    await app.advanceTime(6000);
    expect(countConnects(app)).toBe(4);
  });

  test('does not repeat a connect command that the engine has yet to process', async () => {
    const app = await startRecordingSession({}, ({ engine }) => {
      engine.handlers.connect = hangForever;
    });
    await app.advanceTime(6000);
    expect(countConnects(app)).toBe(1);
  });
});
