import { sql } from 'drizzle-orm';

import { LAUNCH_STEP_TIMEOUT_MS } from '../../../src/session/constants';
import {
  flushPromises,
  launchApplication,
  relaunchAfterKill,
  startLiveSession,
} from '../../support/fake-application';
import { INTERRUPTION_FILTERS } from '../../support/fake-device';
import { INTERNAL_VOLUME, restartProcess } from '../../support/fake-services';
import {
  dumpDatabase,
  hangForever,
  insertSdCard,
  listAllFragments,
  rejectCall,
  RELEASED_DEVICE,
  silenceWarnings,
  summarizeJournal,
} from './support';

silenceWarnings();

/** A live session with a closed fragment of 20 s and an open one of 10 s. */
async function runSession(...options: Parameters<typeof startLiveSession>) {
  const app = await startLiveSession(...options);
  await app.advanceTime(20_000);
  app.engine.openFragment();
  await app.advanceTime(10_000);
  return app;
}

const getOpenFile = ({ engine }) => engine.files.get(engine.openPath);
const listStatuses = (app) => listAllFragments(app).map(({ status }) => status);

describe('the launch after a kill', () => {
  test('ends the session as crashed at its last heartbeat', async () => {
    const killed = await runSession();
    killed.clock.advanceTime(3_600_000);
    const app = await relaunchAfterKill(killed);
    expect(app.session.getLatestSummary()).toMatchObject({
      state: 'crashed',
      endedAt: new Date(2026, 3, 23, 7, 0, 30).toISOString(),
      liveSeconds: 30,
    });
  });

  test('ends the session at its last frame if that is later than the heartbeat', async () => {
    const killed = await runSession();
    getOpenFile(killed).durationMs += 1000;
    const app = await relaunchAfterKill(killed);
    expect(summarizeJournal(app).at(-1)).toBe('31000 sessionCrashed');
  });

  test('repairs and hashes the open fragment', async () => {
    const app = await relaunchAfterKill(await runSession());
    await app.recordings.waitUntilIdle();
    expect(listAllFragments(app)).toMatchObject([
      { status: 'closed', durationSec: 20 },
      { status: 'recovered', durationSec: 10, sha256: expect.any(String) },
    ]);
  });

  test('reports the recovered fragments until the next session starts', async () => {
    const app = await relaunchAfterKill(await runSession());
    expect(app.getStatus()).toMatchObject({ state: 'idle', recovery: { fragmentCount: 1 } });
    await app.session.startSession();
    expect(app.getStatus().recovery).toBeNull();
  });

  test('restores Do Not Disturb', async () => {
    const killed = await runSession({}, ({ device }) => {
      device.interruptionFilter = INTERRUPTION_FILTERS.priority;
    });
    const app = await relaunchAfterKill(killed);
    expect(app.device.interruptionFilter).toBe(INTERRUPTION_FILTERS.priority);
  });

  test('changes nothing when it is repeated', async () => {
    const first = await relaunchAfterKill(await runSession());
    await first.recordings.waitUntilIdle();
    const expectedRows = dumpDatabase(first.services.database);
    const second = await relaunchAfterKill(first);
    await second.recordings.waitUntilIdle();
    expect(dumpDatabase(second.services.database)).toEqual(expectedRows);
  });

  test('completes a recovery that was itself killed', async () => {
    const services = restartProcess((await runSession()).services);
    const { repairFragment } = services.engine.handlers;
    services.engine.handlers.repairFragment = (parameters) => {
      repairFragment(parameters);
      return hangForever();
    };
    void launchApplication(services);
    await flushPromises();
    const app = await launchApplication(restartProcess(services));
    expect(app.getStatus().recovery).toEqual({ fragmentCount: 1 });
  });

  test('during Stop ends the session cleanly', async () => {
    const killed = await runSession();
    killed.engine.handlers.stopRecording = hangForever;
    void killed.session.stopSession();
    const app = await relaunchAfterKill(killed);
    expect(app.session.getLatestSummary().state).toBe('ended');
    expect(listStatuses(app)).toEqual(['closed', 'recovered']);
  });

  async function launchWithoutCameraPermission(lastExitReason) {
    const services = restartProcess((await runSession()).services);
    services.permissionStatuses.camera = 'denied';
    services.device.lastExitReason = lastExitReason;
    return launchApplication(services);
  }

  test.each(['permissionChange', 'unsupported'])(
    'with no camera permission and the exit reason %s ends the session cleanly',
    async (lastExitReason) => {
      const app = await launchWithoutCameraPermission(lastExitReason);
      expect(app.getStatus().recovery).toBeNull();
      expect(summarizeJournal(app).at(-1)).toBe('30000 sessionEnded permissionRevoked');
    },
  );

  test('that ended a one-time camera permission ends the session as crashed', async () => {
    const app = await launchWithoutCameraPermission('other');
    expect(app.session.getLatestSummary().state).toBe('crashed');
  });

  test('for a permission that was revoked and granted again ends the session cleanly', async () => {
    const services = restartProcess((await runSession()).services);
    services.device.lastExitReason = 'permissionChange';
    const app = await launchApplication(services);
    expect(app.session.getLatestSummary().state).toBe('ended');
  });

  test('asks only for an exit after the last heartbeat', async () => {
    const services = restartProcess((await runSession()).services);
    const getLastExitReason = jest.spyOn(services.device, 'getLastExitReason');
    await launchApplication(services);
    expect(getLastExitReason).toHaveBeenCalledWith(services.clock.wallTimeMs);
  });

  test('does not wait for the scan or for hashes', async () => {
    const services = restartProcess((await runSession()).services);
    const { listRecordings } = services.engine.handlers;
    services.engine.handlers.hashFile = hangForever;
    services.engine.handlers.listRecordings = ({ directory }) =>
      directory === INTERNAL_VOLUME.publicDirectory ? hangForever() : listRecordings({ directory });
    const app = await launchApplication(services);
    expect(app.getStatus().recovery).toEqual({ fragmentCount: 1 });
  });
});

test('a restart of only the JavaScript runtime releases the device', async () => {
  const { services } = await runSession();
  const app = await launchApplication({ ...restartProcess(services), device: services.device });
  expect(app.device).toMatchObject(RELEASED_DEVICE);
});

describe('the launch with a stalled SD card', () => {
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  const STALLED_CALLS = [
    ['getReadings', (services) => services.device],
    ['repairFragment', (services) => services.engine.handlers],
  ] as const;

  /** Launches after a kill. Every call of `methodName` waits for `endStall`. */
  async function launchWithStall(methodName, getOwner) {
    const killed = await runSession({ storageTarget: 'sd' }, insertSdCard);
    const services = restartProcess(killed.services);
    const owner = getOwner(services);
    const method = owner[methodName];
    let endStall;
    const stall = new Promise((resolve) => (endStall = resolve));
    owner[methodName] = (parameters) => stall.then(() => method(parameters));

    const launch = launchApplication(services);
    await jest.advanceTimersByTimeAsync(LAUNCH_STEP_TIMEOUT_MS);
    return { app: await launch, endStall };
  }

  test.each(STALLED_CALLS)('offers Resume while %s hangs', async (...stalledCall) => {
    const { app } = await launchWithStall(...stalledCall);
    expect(app.getStatus().recovery).toEqual({ fragmentCount: 0 });
  });

  test.each(STALLED_CALLS)('recovers the open fragment once %s returns', async (...stalledCall) => {
    const { app, endStall } = await launchWithStall(...stalledCall);
    endStall();
    await app.recordings.waitUntilIdle();
    expect(app.getStatus().recovery).toEqual({ fragmentCount: 1 });
  });
});

describe('an open fragment', () => {
  test('beyond repair is kept as damaged and not counted', async () => {
    const killed = await runSession();
    getOpenFile(killed).durationMs = 0;
    const app = await relaunchAfterKill(killed);
    expect(listStatuses(app)).toEqual(['closed', 'damaged']);
    expect(app.getStatus().recovery).toEqual({ fragmentCount: 0 });
  });

  test('that ends well before the kill leaves an interruption in the journal', async () => {
    const killed = await runSession();
    getOpenFile(killed).durationMs = 2000;
    const app = await relaunchAfterKill(killed);
    expect(summarizeJournal(app, 'recording').at(-1)).toBe(
      '22000 recordingInterrupted writeFailed',
    );
  });

  test('whose repair failed is repaired at a later launch', async () => {
    const services = restartProcess((await runSession()).services);
    services.engine.handlers.repairFragment = rejectCall;
    const first = await launchApplication(services);
    await first.recordings.waitUntilIdle();
    const second = await relaunchAfterKill(first);
    await second.recordings.waitUntilIdle();
    expect(listStatuses(second)).toEqual(['closed', 'recovered']);
  });

  test('on an absent SD card is repaired when the card returns', async () => {
    const killed = await runSession({ storageTarget: 'sd' }, insertSdCard);
    killed.device.updateReadings({ volumes: [INTERNAL_VOLUME] });
    const app = await relaunchAfterKill(killed);
    expect(app.getStatus().recovery).toEqual({ fragmentCount: 0 });
    insertSdCard(app);
    await app.recordings.waitUntilIdle();
    expect(app.getStatus().recovery).toEqual({ fragmentCount: 1 });
  });

  test('that is missing before Android reports the removed card is repaired later', async () => {
    const app = await runSession({ storageTarget: 'sd' }, insertSdCard);
    const [path, file] = [app.engine.openPath, getOpenFile(app)];
    app.engine.failWrite();
    app.engine.files.delete(path);
    await app.recordings.waitUntilIdle();
    app.engine.files.set(path, file);
    insertSdCard(app);
    await app.recordings.waitUntilIdle();
    expect(listStatuses(app)).toEqual(['closed', 'recovered']);
  });
});

describe('an invalid row', () => {
  test('of a fragment does not hide the other fragments', async () => {
    const killed = await runSession();
    killed.services.database.run(sql`update fragments set status = 'x' where status = 'closed'`);
    expect(listStatuses(await relaunchAfterKill(killed))).toEqual(['recovered']);
  });

  test('of a session does not hide its fragments', async () => {
    const killed = await runSession();
    killed.services.database.run(sql`update sessions set election_snapshot = '{"sta'`);
    const app = await relaunchAfterKill(killed);
    await app.recordings.waitUntilIdle();
    expect(listStatuses(app)).toEqual(['closed', 'recovered']);
  });

  test('of the latest session does not hide the session before it', async () => {
    const killed = await runSession();
    await killed.session.stopSession();
    await killed.session.startSession();
    killed.services.database.run(sql`update sessions set started_at = '' where ended_at is null`);
    const app = await relaunchAfterKill(killed);
    expect(app.session.getLatestSummary()).toMatchObject({ state: 'ended', liveSeconds: 30 });
  });
});
