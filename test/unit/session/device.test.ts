import { flushPromises, setUpApplication, startLiveSession } from '../../support/fake-application';
import { INTERRUPTION_FILTERS } from '../../support/fake-device';
import { hangForever, rejectCall, RELEASED_DEVICE, silenceWarnings } from './support';

silenceWarnings();

const CAPTURE_STATUS = { encoderShared: false, torchAvailable: true, microphoneSilenced: false };

describe('metrics', () => {
  test.each([
    [1800, true, 'good'],
    [1799, true, 'fair'],
    [1000, true, 'fair'],
    [999, true, 'poor'],
    [400, false, 'good'],
    [0, false, 'poor'],
  ])('rate %d of 2000 kbps with congested=%s as %s', async (uploadKbps, congested, quality) => {
    const app = await startLiveSession();
    await app.advanceTime(2000, { uploadKbps, congested });
    expect(app.getStatus().metrics).toMatchObject({ uploadKbps, quality });
  });

  test('show no upload as soon as the link fails', async () => {
    const app = await startLiveSession();
    await app.advanceTime();
    app.engine.failConnection('connectionLost');
    expect(app.getStatus().metrics).toMatchObject({ uploadKbps: 0, quality: 'none' });
  });

  test('follow the upload while device readings hang', async () => {
    const app = await startLiveSession();
    app.device.getReadings = hangForever;
    await app.advanceTime(2000, { uploadKbps: 700, congested: true });
    expect(app.getStatus().metrics.quality).toBe('poor');
  });

  test('are the only field of the status that a tick changes', async () => {
    const app = await startLiveSession();
    app.engine.failConnection('timeout');
    await app.advanceTime();
    const previous = app.getStatus();
    app.device.updateReadings({ cpuPct: 55 });
    await app.advanceTime();
    const changedFields = Object.keys(previous).filter(
      (field) => app.getStatus()[field] !== previous[field],
    );
    expect(changedFields).toEqual(['metrics']);
  });
});

describe('power', () => {
  test.each([
    [{ batteryPct: 19, charging: false }, ['batteryLow']],
    [{ batteryPct: 20, charging: false }, []],
    [{ batteryPct: 5, charging: true }, []],
    [{ charging: false, pluggedIn: false }, ['chargerUnplugged']],
    [{ thermalStatus: 2 }, []],
    [{ thermalStatus: 3 }, ['deviceHot']],
  ])('readings %j alert %j', async (readings, alerts) => {
    const app = await startLiveSession();
    app.device.updateReadings(readings);
    await app.advanceTime();
    expect(app.getStatus().alerts).toEqual(alerts);
  });

  test('a session that starts on battery reports no pulled charger', async () => {
    const app = await startLiveSession({}, ({ device }) => {
      device.updateReadings({ charging: false, pluggedIn: false });
    });
    expect(app.getStatus().alerts).toEqual([]);
  });
});

describe('capture', () => {
  test.each([
    [{ videoActive: false }, ['videoLost']],
    [{ audioActive: false }, ['audioLost']],
    [{ videoActive: false, audioActive: false }, ['nothingCaptured', 'videoLost', 'audioLost']],
  ])('status %j alerts %j and the session continues', async (status, alerts) => {
    const app = await startLiveSession();
    app.engine.updateStatus(status);
    await app.advanceTime(30_000);
    expect(app.getStatus()).toMatchObject({ state: 'live', alerts });
  });

  test.each([
    [{ microphoneSilenced: true }, ['audioLost']],
    [{ encoderShared: true }, ['encoderShared']],
  ])('change %j alerts %j', async (changes, alerts) => {
    const app = await startLiveSession();
    app.device.emitEvent('captureChanged', { ...CAPTURE_STATUS, ...changes });
    await app.advanceTime();
    expect(app.getStatus().alerts).toEqual(alerts);
  });

  test('that never delivers a picture is reported after 6 s', async () => {
    const app = await setUpApplication();
    await app.session.startSession();
    await app.advanceTime(4000, { audioActive: true });
    expect(app.getStatus().alerts).toEqual([]);
    await app.advanceTime(2000, { audioActive: true });
    expect(app.getStatus().alerts).toEqual(['videoLost']);
  });

  test('that failed to start is started again at the next tick', async () => {
    const app = await setUpApplication();
    jest.spyOn(app.device, 'startCapture').mockImplementationOnce(rejectCall);
    await app.session.startSession();
    await app.advanceTime();
    expect(app.device.captureConfig).not.toBeNull();
  });

  test('follows camera settings that are saved during the session', async () => {
    const app = await startLiveSession();
    app.setup.saveCameraSettings({ camera: 'front', torchOn: true });
    await flushPromises();
    expect(app.device.captureConfig.cameraSettings).toMatchObject({
      camera: 'front',
      torchOn: true,
    });
  });
});

describe('a revoked permission', () => {
  test.each(['camera', 'microphone'])('for the %s ends the session cleanly', async (name) => {
    const app = await startLiveSession();
    app.services.permissionStatuses[name] = 'denied';
    app.device.emitEvent('foregrounded', {});
    await flushPromises();
    expect(app.getStatus()).toMatchObject({ state: 'ended', endReason: 'permissionRevoked' });
    expect(app.device).toMatchObject(RELEASED_DEVICE);
  });

  test('is detected in the background through its lost track', async () => {
    const app = await startLiveSession();
    app.services.permissionStatuses.camera = 'denied';
    app.engine.updateStatus({ videoActive: false });
    await app.advanceTime();
    expect(app.getStatus().endReason).toBe('permissionRevoked');
  });

  test('that is optional leaves the session running', async () => {
    const app = await startLiveSession();
    app.services.permissionStatuses.batteryExemption = 'denied';
    await app.permissions.refreshStatuses();
    expect(app.getStatus().state).toBe('live');
  });
});

describe('Do Not Disturb', () => {
  const denyAccess = ({ permissionStatuses }) => void (permissionStatuses.doNotDisturb = 'denied');

  test("returns to the user's filter at Stop", async () => {
    const app = await startLiveSession({}, ({ device }) => {
      device.interruptionFilter = INTERRUPTION_FILTERS.priority;
    });
    await app.session.stopSession();
    await flushPromises();
    expect(app.device.interruptionFilter).toBe(INTERRUPTION_FILTERS.priority);
  });

  test('is left alone without access, with an alert', async () => {
    const app = await startLiveSession({}, denyAccess);
    expect(app.device.interruptionFilter).toBe(INTERRUPTION_FILTERS.all);
    expect(app.getStatus().alerts).toEqual(['doNotDisturbMissing']);
  });

  test('is enabled when access is granted during the session', async () => {
    const app = await startLiveSession({}, denyAccess);
    await app.permissions.requestPermission('doNotDisturb');
    await flushPromises();
    expect(app.device.interruptionFilter).toBe(INTERRUPTION_FILTERS.alarms);
  });

  test('raises an alert if the phone refuses to enable it', async () => {
    const app = await startLiveSession({}, ({ device }) => {
      device.enableDoNotDisturb = rejectCall;
    });
    expect(app.getStatus().alerts).toEqual(['doNotDisturbMissing']);
  });
});

describe('reopening the app', () => {
  test('during a session pins the screen and keeps it on again', async () => {
    const { device } = await startLiveSession();
    device.screenPinned = false;
    device.keepScreenOn = false;
    device.emitEvent('foregrounded', {});
    await flushPromises();
    expect(device).toMatchObject({ screenPinned: true, keepScreenOn: true });
  });

  test('while stopping does not pin the screen', async () => {
    const { device, session } = await startLiveSession();
    void session.stopSession();
    device.emitEvent('foregrounded', {});
    await flushPromises();
    expect(device.screenPinned).toBe(false);
  });
});
