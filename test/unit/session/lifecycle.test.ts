import {
  flushPromises,
  launchApplication,
  setUpApplication,
  startLiveSession,
  startRecordingSession,
} from '../../support/fake-application';
import { INTERRUPTION_FILTERS } from '../../support/fake-device';
import { createFakeServices } from '../../support/fake-services';
import { hangForever, rejectCall, RELEASED_DEVICE, silenceWarnings } from './support';

silenceWarnings();

describe('Start', () => {
  test('is rejected before Setup has been saved', async () => {
    const app = await launchApplication(await createFakeServices());
    await expect(app.session.startSession()).rejects.toThrow('Setup has not been saved');
  });

  test('is rejected without the camera permission', async () => {
    const app = await setUpApplication({}, ({ permissionStatuses }) => {
      permissionStatuses.camera = 'denied';
    });
    await expect(app.session.startSession()).rejects.toThrow('permission is missing');
  });

  test('shows neither LIVE nor REC until the engine reports them', async () => {
    const app = await setUpApplication();
    await app.session.startSession();
    expect(app.getStatus()).toMatchObject({ state: 'starting', recording: false, alerts: [] });
  });

  test('leads to LIVE and REC with no alert', async () => {
    const app = await startLiveSession();
    expect(app.getStatus()).toMatchObject({ state: 'live', recording: true, alerts: [] });
  });

  test('pins the screen, keeps it on, enables Do Not Disturb and starts the service', async () => {
    const { device } = await startLiveSession();
    expect(device).toMatchObject({
      screenPinned: true,
      keepScreenOn: true,
      interruptionFilter: INTERRUPTION_FILTERS.alarms,
      notification: { title: expect.any(String) },
    });
  });

  test('captures at the saved bit rate with the election line', async () => {
    const { device } = await startLiveSession({ targetBitrateKbps: 4000 });
    expect(device.captureConfig).toMatchObject({
      height: 720,
      videoBitrateKbps: 4000,
      overlay: { electionLine: 'Kerala · Wayanad · AC 45 · PS 112' },
    });
  });

  test('has the recorder ready before capture begins', async () => {
    const app = await setUpApplication();
    let parametersAtCapture;
    app.device.startCapture = async () => {
      parametersAtCapture = app.engine.recordingParameters;
    };
    await app.session.startSession();
    expect(parametersAtCapture).toMatchObject({
      fileNamePrefix: 'AC45_PS112',
      fragmentDurationMs: 600_000,
    });
  });

  test.each([
    ['hang', hangForever],
    ['fail', rejectCall],
  ])('goes live when pinning, Do Not Disturb and the service %s', async (_, implementation) => {
    const app = await startLiveSession({}, ({ device }) => {
      device.setScreenPinned = implementation;
      device.enableDoNotDisturb = implementation;
      device.startForegroundService = implementation;
    });
    expect(app.device.captureConfig).not.toBeNull();
    expect(app.getStatus().state).toBe('live');
  });

  test('pressed twice starts one session', async () => {
    const app = await setUpApplication();
    await Promise.all([app.session.startSession(), app.session.startSession()]);
    expect(app.engine.getCommands('startSession')).toHaveLength(1);
  });

  test('with streaming off leads to recordingOnly and never connects', async () => {
    const app = await startRecordingSession({ streamingEnabled: false });
    app.device.changeNetwork('cellular');
    app.session.retryConnection();
    await app.advanceTime(10_000);
    expect(app.getStatus()).toMatchObject({ state: 'recordingOnly', alerts: [] });
    expect(app.engine.getCommands('connect')).toEqual([]);
  });

  test('is rejected, and releases the phone, if the engine does not start', async () => {
    const app = await setUpApplication();
    app.engine.handlers.startSession = rejectCall;
    await expect(app.session.startSession()).rejects.toThrow('engine rejected');
    await flushPromises();
    expect(app.device).toMatchObject(RELEASED_DEVICE);
  });
});

describe('Stop', () => {
  test('ends the session and releases the phone', async () => {
    const app = await startLiveSession();
    await app.session.stopSession();
    await flushPromises();
    expect(app.getStatus()).toMatchObject({ state: 'ended', endReason: 'operator' });
    expect(app.device).toMatchObject(RELEASED_DEVICE);
  });

  test('leaves a summary of the session', async () => {
    const app = await startLiveSession();
    await app.advanceTime(20_000);
    app.engine.openFragment();
    await app.advanceTime(10_000);
    await app.session.stopSession();
    expect(app.session.getSummary(app.getStatus().sessionId)).toMatchObject({
      state: 'ended',
      startedAt: new Date(2026, 3, 23, 7, 0, 0).toISOString(),
      endedAt: new Date(2026, 3, 23, 7, 0, 30).toISOString(),
      liveSeconds: 30,
      reconnectCount: 0,
      fragmentIds: [expect.any(String), expect.any(String)],
      totalSizeBytes: 7_500_000,
    });
  });

  test('pressed while starting never starts capture', async () => {
    const app = await setUpApplication();
    const startCapture = jest.spyOn(app.device, 'startCapture');
    await Promise.all([app.session.startSession(), app.session.stopSession()]);
    await flushPromises();
    expect(startCapture).not.toHaveBeenCalled();
    expect(app.device).toMatchObject(RELEASED_DEVICE);
  });

  test('undoes a pinning request that completes after it', async () => {
    const app = await setUpApplication();
    let completePinning;
    jest.spyOn(app.device, 'setScreenPinned').mockImplementationOnce(async () => {
      await new Promise((resolve) => (completePinning = resolve));
      app.device.screenPinned = true;
    });
    await app.session.startSession();
    await app.session.stopSession();
    completePinning();
    await flushPromises();
    expect(app.device.screenPinned).toBe(false);
  });

  test('on a stalled disk unpins at once, while the service keeps running', async () => {
    const app = await startLiveSession();
    app.engine.handlers.stopRecording = hangForever;
    void app.session.stopSession();
    await flushPromises();
    expect(app.device).toMatchObject({ ...RELEASED_DEVICE, notification: expect.anything() });
  });

  test('on a stalled disk ends the session after 10 s', async () => {
    const app = await startLiveSession();
    app.engine.handlers.stopRecording = hangForever;
    app.engine.handlers.stopSession = hangForever;
    await Promise.all([app.session.stopSession(), app.advanceTime(10_000)]);
    expect(app.device).toMatchObject(RELEASED_DEVICE);
  });

  test('closes the fragment even if stopping capture fails', async () => {
    const app = await startLiveSession();
    app.device.stopCapture = rejectCall;
    await app.session.stopSession();
    expect(app.engine.openPath).toBeNull();
  });

  test('with no session does nothing', async () => {
    const app = await setUpApplication();
    await app.session.stopSession();
    expect(app.getStatus().state).toBe('idle');
  });
});

test('a second session starts with none of the state of the first', async () => {
  const app = await startLiveSession();
  app.engine.failConnection('credentialsRejected');
  await app.session.stopSession();
  await app.session.startSession();
  app.engine.openFragment();
  app.engine.acceptConnection();
  await app.advanceTime();
  expect(app.getStatus()).toMatchObject({ state: 'live', recording: true, alerts: [] });
  expect(app.session.getLatestSummary()).toMatchObject({ reconnectCount: 0, liveSeconds: 2 });
});

test('a listener that throws does not disturb the session', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const app = await startLiveSession();
  app.session.store.subscribe(() => {
    throw new Error('Listener failed');
  });
  app.engine.failConnection('timeout');
  await app.session.stopSession();
  expect(logError).toHaveBeenCalled();
  expect(app.engine.getCommands('connect')).toHaveLength(2);
});

test('a session reconnects and stops with no screen and with JavaScript timers frozen', async () => {
  jest.useFakeTimers();
  try {
    const app = await startLiveSession();
    app.engine.failConnection('timeout');
    await app.advanceTime(4000);
    app.engine.acceptConnection();
    await app.advanceTime(6000);
    await app.session.stopSession();
    expect(app.session.getLatestSummary()).toMatchObject({ reconnectCount: 1, liveSeconds: 6 });
    expect(jest.getTimerCount()).toBe(0);
  } finally {
    jest.useRealTimers();
  }
});
