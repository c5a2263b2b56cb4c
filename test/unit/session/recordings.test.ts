import {
  setUpApplication,
  relaunchAfterKill,
  startLiveSession,
  flushPromises,
} from '../../support/fake-application';
import { INTERNAL_VOLUME, SD_VOLUME } from '../../support/fake-services';
import {
  insertSdCard,
  listAllFragments,
  rejectCall,
  silenceWarnings,
  summarizeJournal,
} from './support';

silenceWarnings();

const FILE_NAME = 'AC45_PS112_20260423-070000.mp4';
const HOUR_DIRECTORY = `${INTERNAL_VOLUME.publicDirectory}/2026-04-23/07`;
const CLOSED_FILE = { sizeBytes: 1000, durationMs: 4000, finalized: true };

/** An ended session with one fragment of 10 s. */
async function recordFragment(...options: Parameters<typeof startLiveSession>) {
  const app = await startLiveSession(...options);
  await app.advanceTime(10_000);
  await app.session.stopSession();
  await app.recordings.waitUntilIdle();
  return { app, fragment: listAllFragments(app)[0] };
}

describe('a fragment', () => {
  test('that closed has its duration, size and hash', async () => {
    const { fragment } = await recordFragment();
    expect(fragment).toMatchObject({
      path: `${HOUR_DIRECTORY}/${FILE_NAME}`,
      hourFolder: '2026-04-23/07',
      status: 'closed',
      durationSec: 10,
      sizeBytes: 2_500_000,
      sha256: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  test('is not hashed while it is open', async () => {
    const app = await startLiveSession();
    insertSdCard(app);
    await app.recordings.waitUntilIdle();
    expect(listAllFragments(app)).toMatchObject([{ status: 'writing', sha256: null }]);
  });

  test('that a write error closed is repaired up to where the next one continues', async () => {
    const app = await startLiveSession();
    await app.advanceTime(10_000);
    app.engine.closeFragment({ finalized: false, continuedAtMs: 8000 });
    await app.recordings.waitUntilIdle();
    expect(listAllFragments(app)).toMatchObject([{ status: 'recovered', durationSec: 8 }]);
  });

  test('that a full disk kept from repair is repaired when the app is reopened', async () => {
    const app = await startLiveSession();
    await app.advanceTime();
    jest.spyOn(app.engine.handlers, 'repairFragment').mockImplementationOnce(rejectCall);
    app.engine.failWrite();
    await app.recordings.waitUntilIdle();
    app.device.emitEvent('foregrounded', {});
    await app.recordings.waitUntilIdle();
    expect(listAllFragments(app)).toMatchObject([{ status: 'recovered' }]);
  });

  test('on an SD card that is being ejected is not opened again', async () => {
    const app = await startLiveSession({ storageTarget: 'sd' }, insertSdCard);
    app.device.emitEvent('volumesChanged', { volumes: [INTERNAL_VOLUME] });
    await app.advanceTime();
    expect(app.engine.getCommands('repairFragment')).toEqual([]);
  });

  test('on a removed SD card is listed as absent', async () => {
    const { app } = await recordFragment({ storageTarget: 'sd' }, insertSdCard);
    app.device.changeVolumes([INTERNAL_VOLUME]);
    expect(listAllFragments(app)).toMatchObject([{ storageTarget: 'sd', absent: true }]);
  });
});

describe('a fragment whose file was deleted outside the app', () => {
  async function returnToApp({ device, recordings }) {
    device.emitEvent('foregrounded', {});
    await recordings.waitUntilIdle();
  }

  async function deleteFileOutsideApp() {
    const { app, fragment } = await recordFragment();
    app.engine.files.delete(fragment.path);
    await returnToApp(app);
    return { app, fragment };
  }

  test('is listed as missing when the operator returns to the app', async () => {
    const { app } = await deleteFileOutsideApp();
    expect(listAllFragments(app)).toMatchObject([{ missing: true }]);
  });

  test('is listed as missing after the next launch', async () => {
    const app = await relaunchAfterKill((await deleteFileOutsideApp()).app);
    await app.recordings.waitUntilIdle();
    expect(listAllFragments(app)).toMatchObject([{ missing: true }]);
  });

  test('is not shared', async () => {
    const { app, fragment } = await deleteFileOutsideApp();
    await expect(app.recordings.shareFragment(fragment.id)).rejects.toThrow('does not exist');
  });

  test('is listed as before once the file is restored', async () => {
    const { app, fragment } = await deleteFileOutsideApp();
    app.engine.files.set(fragment.path, { ...CLOSED_FILE });
    await returnToApp(app);
    expect(listAllFragments(app)).toEqual([fragment]);
  });
});

describe('the tree', () => {
  test('lists dates newest first, with their totals', async () => {
    const app = await startLiveSession();
    await app.advanceTime(4000);
    app.engine.openFragment();
    await app.advanceTime(4000);
    app.clock.advanceTime(24 * 3_600_000);
    app.engine.openFragment();
    expect(app.recordings.listDates()).toEqual([
      { key: '2026-04-24', fragmentCount: 1, totalSizeBytes: 0 },
      { key: '2026-04-23', fragmentCount: 2, totalSizeBytes: 2_000_000 },
    ]);
  });

  test('keeps recording order when the device clock is set back', async () => {
    const app = await startLiveSession();
    await app.advanceTime(4000);
    app.clock.wallTimeMs -= 3_600_000;
    app.engine.openFragment();
    const hourKeys = app.recordings.listHours('2026-04-23').map(({ key }) => key);
    expect(hourKeys).toEqual(['2026-04-23/07', '2026-04-23/06']);
  });
});

describe('deleting', () => {
  test('removes the file and its row, and is journaled', async () => {
    const { app, fragment } = await recordFragment();
    await app.recordings.deleteFragment(fragment.id);
    expect(app.engine.files.size).toBe(0);
    expect(app.recordings.listDates()).toEqual([]);
    expect(summarizeJournal(app, 'fragment')).toEqual([`fragmentDeleted ${FILE_NAME}`]);
  });

  test('raises the revision', async () => {
    const { app, fragment } = await recordFragment();
    const { revision } = app.recordings.store.getState();
    await app.recordings.deleteFragment(fragment.id);
    expect(app.recordings.store.getState().revision).toBeGreaterThan(revision);
  });

  test('is rejected for a closed fragment of the running session', async () => {
    const app = await startLiveSession();
    await app.advanceTime();
    app.engine.openFragment();
    const [{ id }] = listAllFragments(app);
    await expect(app.recordings.deleteFragment(id)).rejects.toThrow('running session');
    expect(app.engine.files.size).toBe(2);
  });

  test('is rejected while the SD card is absent', async () => {
    const { app, fragment } = await recordFragment({ storageTarget: 'sd' }, insertSdCard);
    app.device.changeVolumes([INTERNAL_VOLUME]);
    await expect(app.recordings.deleteFragment(fragment.id)).rejects.toThrow('not mounted');
  });

  test('keeps the row if the file cannot be deleted', async () => {
    const { app, fragment } = await recordFragment();
    app.engine.handlers.deleteFile = rejectCall;
    await expect(app.recordings.deleteFragment(fragment.id)).rejects.toThrow('Injected failure');
    expect(listAllFragments(app)).toEqual([fragment]);
  });

  test('is not undone by a hash that completes afterwards', async () => {
    const app = await startLiveSession();
    let completeHash;
    app.engine.handlers.hashFile = () => new Promise((resolve) => (completeHash = resolve));
    await app.session.stopSession();
    await flushPromises();
    await app.recordings.deleteFragment(listAllFragments(app)[0].id);
    completeHash({ sha256: '0'.repeat(64) });
    await app.recordings.waitUntilIdle();
    expect(listAllFragments(app)).toEqual([]);
  });
});

test('sharing passes the file to the share sheet, and is journaled', async () => {
  const { app, fragment } = await recordFragment();
  await app.recordings.shareFragment(fragment.id);
  expect(app.services.sharedFiles).toEqual([{ path: fragment.path, mimeType: 'video/mp4' }]);
  expect(summarizeJournal(app, 'fragment')).toEqual([`fragmentShared ${FILE_NAME}`]);
});

test('playing passes the file to the system player', async () => {
  const { app, fragment } = await recordFragment();
  await app.recordings.playFragment(fragment.id);
  expect(app.device.playedPaths).toEqual([fragment.path]);
});

describe('Open folder', () => {
  test('opens the root directory that holds the newest fragment', async () => {
    const { app } = await recordFragment({ storageTarget: 'sd' }, insertSdCard);
    await app.recordings.openRootDirectory();
    expect(app.device.openedDirectories).toEqual([SD_VOLUME.publicDirectory]);
  });

  test('opens internal storage when there is no fragment', async () => {
    const app = await setUpApplication();
    await app.recordings.openRootDirectory();
    expect(app.device.openedDirectories).toEqual([INTERNAL_VOLUME.publicDirectory]);
  });

  test('opens the app directory when the public directory is not writable', async () => {
    const app = await setUpApplication();
    app.engine.unwritableDirectories.add(INTERNAL_VOLUME.publicDirectory);
    await app.recordings.openRootDirectory();
    expect(app.device.openedDirectories).toEqual([INTERNAL_VOLUME.appDirectory]);
  });
});

describe('a file with no row', () => {
  async function importFile(path, file = CLOSED_FILE) {
    const { app: previous, fragment } = await recordFragment();
    previous.engine.files.set(path, { ...file });
    const app = await relaunchAfterKill(previous);
    await app.recordings.waitUntilIdle();
    const imported = listAllFragments(app).find((listed) => listed.path === path);
    return { imported, sessionId: fragment.sessionId };
  }

  test.each([
    ['closed', CLOSED_FILE],
    ['recovered', { ...CLOSED_FILE, finalized: false }],
    ['damaged', { sizeBytes: 0, durationMs: 0, finalized: false }],
  ])('is imported and hashed as %s', async (status, file) => {
    const { imported } = await importFile(`${HOUR_DIRECTORY}/AC1_PS2_20260423-073000.mp4`, file);
    expect(imported).toMatchObject({
      status,
      startedAt: new Date(2026, 3, 23, 7, 30).toISOString(),
      sha256: expect.any(String),
    });
  });

  test('on a read-only or full volume is listed although it cannot be repaired', async () => {
    const app = await setUpApplication();
    app.engine.handlers.repairFragment = rejectCall;
    app.engine.files.set(`${SD_VOLUME.publicDirectory}/old.mp4`, { ...CLOSED_FILE });
    insertSdCard(app);
    await app.recordings.waitUntilIdle();
    expect(listAllFragments(app)).toMatchObject([{ status: 'writing', sizeBytes: 1000 }]);
  });

  test('that a scan finds during a session is imported only after Stop', async () => {
    const app = await startLiveSession();
    app.engine.files.set(`${SD_VOLUME.publicDirectory}/old.mp4`, { ...CLOSED_FILE });
    insertSdCard(app);
    await app.recordings.waitUntilIdle();
    expect(listAllFragments(app)).toHaveLength(1);
    await app.session.stopSession();
    await app.recordings.waitUntilIdle();
    expect(listAllFragments(app)).toHaveLength(2);
  });

  test('joins the session that was running for its booth at its time', async () => {
    const path = `${HOUR_DIRECTORY}/AC45_PS112_20260423-070006_2.mp4`;
    const { imported, sessionId } = await importFile(path);
    expect(imported).toMatchObject({ sessionId, startElapsedMs: 6000 });
  });

  test.each([
    ['another booth', `${HOUR_DIRECTORY}/AC45_PS113_20260423-070006.mp4`],
    ['another time', `${HOUR_DIRECTORY}/AC45_PS112_20260423-070100.mp4`],
    ['an impossible date', `${HOUR_DIRECTORY}/AC45_PS112_20261341-070000.mp4`],
    ['a new name', `${HOUR_DIRECTORY}/mock poll.mp4`],
    ['no hour directory', `${INTERNAL_VOLUME.appDirectory}/mock poll.mp4`],
  ])('with %s is listed without a session', async (_, path) => {
    const { imported } = await importFile(path);
    expect(imported.sessionId).toBeNull();
  });
});
