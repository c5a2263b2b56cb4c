/** Runs the whole application on fake services through random sequences of actions. */
import * as fc from 'fast-check';

import {
  flushPromises,
  setUpApplication,
  startRecordingSession,
} from '../../support/fake-application';
import { INTERNAL_VOLUME, SD_VOLUME } from '../../support/fake-services';
import { hangForever, insertSdCard, rejectCall, RELEASED_DEVICE, silenceWarnings } from './support';

silenceWarnings();

const PROPERTY_OPTIONS = { seed: 20260423, numRuns: 30 };

/** Like the real engine, ends only an attempt that is in progress. */
function endAttempt({ engine }, cause) {
  if (engine.status.linkState === 'idle') return;
  if (cause) engine.failConnection(cause);
  else if (engine.status.linkState !== 'live') engine.acceptConnection();
}

const NETWORK_ACTIONS = {
  emitTick: (app) => app.engine.emitMetrics(),
  emitCongestedTick: (app) => app.engine.emitMetrics({ uploadKbps: 0, congested: true }),
  acceptStream: (app) => endAttempt(app, null),
  timeOut: (app) => endAttempt(app, 'timeout'),
  refuseAmbiguously: (app) => endAttempt(app, 'refused'),
  rejectCredentials: (app) => endAttempt(app, 'credentialsRejected'),
  dropErrorEvent: ({ engine }) => (engine.status = { ...engine.status, linkState: 'idle' }),
  loseNetwork: (app) => app.device.changeNetwork('none'),
  joinNetwork: (app) => app.device.changeNetwork('cellular'),
};

const RETRY_ACTIONS = { requestRetry: (app) => app.session.retryConnection() };

const DEVICE_ACTIONS = {
  openFragment: ({ engine }) => engine.recordingParameters && engine.openFragment(),
  failWrite: ({ engine }) => engine.recordingParameters && engine.failWrite(),
  fillStorage: (app) => app.device.changeVolumes([{ ...INTERNAL_VOLUME, freeBytes: 0 }]),
  removeSdCard: (app) => app.device.changeVolumes([INTERNAL_VOLUME]),
  insertSdCard: (app) => app.device.changeVolumes([INTERNAL_VOLUME, SD_VOLUME]),
  loseVideo: (app) => app.engine.updateStatus({ videoActive: false }),
  switchCamera: (app) => app.setup.saveCameraSettings({ camera: 'front' }),
  setClockBack: (app) => (app.clock.wallTimeMs -= 3_600_000),
  reopenApp: (app) => app.device.emitEvent('foregrounded', {}),
};

const STOP_AND_FAULT_ACTIONS = {
  requestStop: (app) => app.session.stopSession(),
  revokeCamera: (app) => (app.services.permissionStatuses.camera = 'denied'),
  failReadings: (app) => (app.device.getReadings = rejectCall),
  stallDisk: ({ engine }) => replaceDiskHandlers(engine, hangForever),
  failDisk: ({ engine }) => replaceDiskHandlers(engine, rejectCall),
};

function replaceDiskHandlers({ handlers }, handler) {
  Object.assign(handlers, {
    prepareDirectory: handler,
    stopRecording: handler,
    stopSession: handler,
  });
}

/** A step lets 0 to 30 microtasks run after its action, so that actions interleave with commands. */
function generateSteps(actions) {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(actions)),
    microtaskCount: fc.nat(30),
  });
  return fc.array(step, { maxLength: 40, size: 'max' });
}

async function runSteps(app, actions, steps) {
  for (const { name, microtaskCount } of steps) {
    actions[name](app);
    for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
  }
  await flushPromises();
}

test('no sequence of network events changes the recording', async () => {
  const actions = { ...NETWORK_ACTIONS, ...RETRY_ACTIONS };
  const property = fc.asyncProperty(generateSteps(actions), async (steps) => {
    const app = await startRecordingSession();
    const { openPath } = app.engine;
    await runSteps(app, actions, steps);
    expect(app.engine.openPath).toBe(openPath);
    expect(app.device.captureConfig).not.toBeNull();
    expect(app.getStatus().recording).toBe(true);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no retry follows an explicit refusal unless the operator asks for it', async () => {
  const actions = { ...NETWORK_ACTIONS, ...DEVICE_ACTIONS };
  const steps = generateSteps(actions);
  const property = fc.asyncProperty(steps, steps, async (stepsBefore, stepsAfter) => {
    const app = await startRecordingSession();
    await runSteps(app, actions, stepsBefore);
    const connectCount = app.engine.getCommands('connect').length;
    app.engine.failConnection('credentialsRejected');
    await runSteps(app, actions, stepsAfter);
    expect(app.engine.getCommands('connect')).toHaveLength(connectCount);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('after a tick, the state is live exactly if the engine is', async () => {
  const actions = { ...NETWORK_ACTIONS, ...RETRY_ACTIONS };
  const property = fc.asyncProperty(generateSteps(actions), async (steps) => {
    const app = await startRecordingSession();
    await runSteps(app, actions, steps);
    await app.advanceTime();
    expect(app.getStatus().state === 'live').toBe(app.engine.status.linkState === 'live');
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('Stop always ends with pinning, Do Not Disturb and the service undone', async () => {
  const actions = {
    ...NETWORK_ACTIONS,
    ...RETRY_ACTIONS,
    ...DEVICE_ACTIONS,
    ...STOP_AND_FAULT_ACTIONS,
  };
  const input = fc.record({
    streamingEnabled: fc.boolean(),
    storageTarget: fc.constantFrom('internal', 'sd'),
  });
  const property = fc.asyncProperty(input, generateSteps(actions), async (setupInput, steps) => {
    const app = await setUpApplication(setupInput, insertSdCard);
    void app.session.startSession();
    await runSteps(app, actions, steps);
    void app.session.stopSession();
    await app.advanceTime(10_000);
    expect(app.getStatus().state).toBe('ended');
    expect(app.device).toMatchObject(RELEASED_DEVICE);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
