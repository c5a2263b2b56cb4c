import { flushPromises, setUpApplication, startLiveSession } from '../../support/fake-application';
import { INTERNAL_VOLUME, SD_VOLUME } from '../../support/fake-services';
import { hangForever, insertSdCard, rejectCall, setFreeSpace, silenceWarnings } from './support';

silenceWarnings();

const ON_SD_CARD = { storageTarget: 'sd' } as const;
const ON_INTERNAL_STORAGE = { directory: INTERNAL_VOLUME.publicDirectory, fallbackDirectory: null };

describe('low storage', () => {
  test('is announced below 2 GB', async () => {
    const app = await startLiveSession();
    await setFreeSpace(app, { internal: 2e9 });
    await setFreeSpace(app, { internal: 1.9e9 });
    expect(app.notices).toEqual([{ kind: 'storageLow', freeBytes: 1.9e9 }]);
  });

  test('is announced again after 15 minutes', async () => {
    const app = await startLiveSession();
    await setFreeSpace(app, { internal: 1.9e9 });
    app.engine.emitMetrics({}, 15 * 60_000 - 2000);
    await flushPromises();
    expect(app.notices).toHaveLength(1);
    await app.advanceTime(2000);
    expect(app.notices).toHaveLength(2);
  });
});

describe('critical storage', () => {
  test('stops the recording while the stream continues', async () => {
    const app = await startLiveSession();
    await setFreeSpace(app, { internal: 0.4e9 });
    expect(app.getStatus()).toMatchObject({
      state: 'live',
      recording: false,
      alerts: ['storageCritical'],
    });
  });

  test('at Start still starts capture for the stream', async () => {
    const app = await setUpApplication();
    app.device.updateReadings({ volumes: [{ ...INTERNAL_VOLUME, freeBytes: 0 }] });
    await app.session.startSession();
    expect(app.device.captureConfig).not.toBeNull();
    expect(app.engine.getCommands('startRecording')).toEqual([]);
  });

  test('during an outage means that nothing is captured', async () => {
    const app = await startLiveSession();
    await setFreeSpace(app, { internal: 0.4e9 });
    app.engine.failConnection('timeout');
    expect(app.getStatus().alerts[0]).toBe('nothingCaptured');
  });

  test('lasts until free space exceeds twice the critical level', async () => {
    const app = await startLiveSession();
    await setFreeSpace(app, { internal: 0.4e9 });
    await setFreeSpace(app, { internal: 1e9 });
    expect(app.engine.recordingParameters).toBeNull();
    await setFreeSpace(app, { internal: 1.1e9 });
    expect(app.engine.recordingParameters).toMatchObject(ON_INTERNAL_STORAGE);
  });

  test('ends with a notice and no alert', async () => {
    const app = await startLiveSession();
    await setFreeSpace(app, { internal: 0.4e9 });
    await app.advanceTime(20_000);
    await setFreeSpace(app, { internal: 10e9 });
    await app.advanceTime();
    expect(app.notices).toEqual([{ kind: 'recordingResumed' }]);
    expect(app.getStatus().alerts).toEqual([]);
  });
});

describe('an SD card', () => {
  test('takes the recording, with internal storage as the fallback', async () => {
    const app = await startLiveSession(ON_SD_CARD, insertSdCard);
    expect(app.engine.recordingParameters).toMatchObject({
      directory: SD_VOLUME.publicDirectory,
      fallbackDirectory: INTERNAL_VOLUME.publicDirectory,
    });
  });

  test.each([
    ['sdCardRemoved', (app) => app.device.changeVolumes([INTERNAL_VOLUME])],
    ['sdCardFull', (app) => setFreeSpace(app, { sd: 0.4e9 })],
    ['sdCardFailed', (app) => app.engine.failWrite()],
  ])('is replaced by internal storage with the notice %s', async (kind, injectFault) => {
    const app = await startLiveSession(ON_SD_CARD, insertSdCard);
    await injectFault(app);
    await flushPromises();
    expect(app.notices).toEqual([{ kind }]);
    expect(app.engine.recordingParameters).toMatchObject(ON_INTERNAL_STORAGE);
    expect(app.engine.getCommands('stopRecording')).toEqual([]);
  });

  test('has its open fragment closed as soon as it is ejected', async () => {
    const app = await startLiveSession(ON_SD_CARD, insertSdCard);
    app.device.changeVolumes([INTERNAL_VOLUME]);
    await flushPromises();
    expect(app.engine.openPath).toBeNull();
  });

  test('gives one notice when a write error precedes the news of its removal', async () => {
    const app = await startLiveSession(ON_SD_CARD, insertSdCard);
    app.device.updateReadings({ volumes: [INTERNAL_VOLUME] });
    app.engine.failWrite();
    await flushPromises();
    app.device.changeVolumes([INTERNAL_VOLUME]);
    expect(app.notices).toEqual([{ kind: 'sdCardRemoved' }]);
  });

  test('that fails is replaced even while device readings hang', async () => {
    const app = await startLiveSession(ON_SD_CARD, insertSdCard);
    app.device.getReadings = hangForever;
    app.engine.failWrite();
    await app.advanceTime();
    expect(app.engine.recordingParameters).toMatchObject(ON_INTERNAL_STORAGE);
  });

  test('is not used again when it returns', async () => {
    const app = await startLiveSession(ON_SD_CARD, insertSdCard);
    app.device.changeVolumes([INTERNAL_VOLUME]);
    insertSdCard(app);
    await app.advanceTime();
    expect(app.engine.recordingParameters).toMatchObject(ON_INTERNAL_STORAGE);
  });

  test('that is missing at Start is replaced by internal storage', async () => {
    const app = await startLiveSession(ON_SD_CARD);
    expect(app.notices).toEqual([{ kind: 'sdCardRemoved' }]);
    expect(app.engine.recordingParameters).toMatchObject(ON_INTERNAL_STORAGE);
  });

  test('that is full stops the recording if internal storage is full too', async () => {
    const app = await startLiveSession(ON_SD_CARD, insertSdCard);
    await setFreeSpace(app, { sd: 0.4e9, internal: 0.4e9 });
    expect(app.getStatus().alerts).toEqual(['storageCritical']);
  });

  test('keeps recording when only internal storage is full', async () => {
    const app = await startLiveSession(ON_SD_CARD, insertSdCard);
    await setFreeSpace(app, { internal: 0.1e9 });
    expect(app.getStatus()).toMatchObject({ recording: true, alerts: [] });
  });
});

describe('an SD card that stalls at Start', () => {
  async function startOnStalledCard() {
    const app = await setUpApplication(ON_SD_CARD, insertSdCard);
    app.engine.handlers.prepareDirectory = ({ directory }) =>
      directory === SD_VOLUME.publicDirectory ? hangForever() : null;
    void app.session.startSession();
    return app;
  }

  test('delays capture by one tick at most', async () => {
    const app = await startOnStalledCard();
    await app.advanceTime(2000);
    expect(app.device.captureConfig).not.toBeNull();
  });

  test('is replaced by internal storage after 6 s', async () => {
    const app = await startOnStalledCard();
    await app.advanceTime(6000);
    expect(app.engine.recordingParameters).toMatchObject(ON_INTERNAL_STORAGE);
  });
});

describe('an unwritable public directory', () => {
  const { publicDirectory, appDirectory } = INTERNAL_VOLUME;

  test("is replaced at Start by the app's directory, with an alert", async () => {
    const app = await startLiveSession({}, ({ engine }) => {
      engine.unwritableDirectories.add(publicDirectory);
    });
    expect(app.engine.recordingParameters.directory).toBe(appDirectory);
    expect(app.getStatus().alerts).toEqual(['appDirectoryUsed']);
  });

  test("is replaced during the session by the app's directory", async () => {
    const app = await startLiveSession();
    app.engine.unwritableDirectories.add(publicDirectory);
    app.engine.failWrite();
    await app.advanceTime();
    expect(app.engine.recordingParameters.directory).toBe(appDirectory);
  });

  test('with no alternative raises an alert while the stream continues', async () => {
    const app = await setUpApplication();
    app.engine.unwritableDirectories.add(publicDirectory).add(appDirectory);
    await app.session.startSession();
    app.engine.failWrite();
    app.engine.acceptConnection();
    expect(app.getStatus()).toMatchObject({
      state: 'live',
      recording: false,
      alerts: ['recordingFailed'],
    });
  });
});

test('a transient write error leaves the recording in the public directory', async () => {
  const app = await startLiveSession();
  app.engine.failWrite();
  await app.advanceTime();
  app.engine.openFragment();
  expect(app.engine.recordingParameters).toMatchObject(ON_INTERNAL_STORAGE);
  expect(app.getStatus().alerts).toEqual([]);
});

test('a tick repeats a startRecording command that failed', async () => {
  const app = await setUpApplication();
  jest.spyOn(app.engine.handlers, 'startRecording').mockImplementationOnce(rejectCall);
  await app.session.startSession();
  await app.advanceTime();
  expect(app.engine.recordingParameters).toMatchObject(ON_INTERNAL_STORAGE);
});

test('recording starts at the first tick while getReadings hangs', async () => {
  const app = await setUpApplication();
  app.device.getReadings = hangForever;
  void app.session.startSession();
  await app.advanceTime();
  expect(app.engine.recordingParameters).toMatchObject({
    directory: INTERNAL_VOLUME.publicDirectory,
  });
});
