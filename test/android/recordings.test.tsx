import { screen } from 'expo-router/testing-library';

import { relaunchAfterKill, setUpApplication, startLiveSession } from '../support/fake-application';
import { INTERNAL_VOLUME } from '../support/fake-services';
import { pressButton, renderScreens, suppressLog } from './support/render-screens';

/** Records fragments of 10 minutes each, from 07:00:00. */
async function recordFragments(fragmentCount: number) {
  const app = await startLiveSession();
  for (let index = 0; index < fragmentCount; index++) {
    if (index > 0) app.engine.openFragment();
    app.engine.emitMetrics({}, 600_000);
  }
  await app.session.stopSession();
  await app.recordings.waitUntilIdle();
  return app;
}

async function openRecordings(fragmentCount = 2) {
  return renderScreens(await recordFragments(fragmentCount), '/recordings');
}

const countFragmentRows = () => screen.queryAllByTestId('fragment-row').length;

const FIRST_PATH = `${INTERNAL_VOLUME.publicDirectory}/2026-04-23/07/AC45_PS112_20260423-070000.mp4`;

test('an empty list says "No recordings yet"', async () => {
  await renderScreens(await setUpApplication(), '/recordings');
  expect(screen.getByText('No recordings yet')).toBeVisible();
});

test('a row shows start time, duration and size', async () => {
  await openRecordings(1);
  expect(screen.getByTestId('fragment-row')).toHaveTextContent(/07:00:00.*10 min.*150 MB/);
});

test('a fragment repaired after a crash is marked recovered', async () => {
  const app = await startLiveSession();
  await app.advanceTime(10_000);
  await renderScreens(await relaunchAfterKill(app), '/recordings');
  expect(screen.getByText('recovered')).toBeVisible();
});

test('collapsing an hour hides only its fragments', async () => {
  await openRecordings(7);
  await pressButton(/07:00 – 07:59/);
  expect(countFragmentRows()).toBe(1);
});

test('a day of 100 fragments mounts only the first rows', async () => {
  await openRecordings(100);
  expect(screen.getByText(/^100 fragments/)).toBeVisible();
  expect(countFragmentRows()).toBeLessThan(15);
});

test('a link to a fragment expands the hour of that fragment only', async () => {
  const app = await recordFragments(13);
  const [fragment] = app.recordings.listFragments('2026-04-23/09');
  await renderScreens(app, `/recordings?fragmentId=${fragment.id}`);
  expect(screen.getByTestId('fragment-row')).toHaveTextContent(/^09:00:00/);
});

test('a date links to the timeline of its day', async () => {
  const app = await openRecordings();
  await pressButton(/Timeline and hand-over/);
  expect(screen).toHavePathname(`/day/${app.getStatus().sessionId}`);
});

test('Play hands the file to the system player', async () => {
  const app = await openRecordings();
  await pressButton('Play 07:00:00');
  expect(app.device.playedPaths).toEqual([FIRST_PATH]);
});

test('Share passes the file to the share sheet', async () => {
  const app = await openRecordings();
  await pressButton('Share 07:00:00');
  expect(app.services.sharedFiles).toEqual([{ path: FIRST_PATH, mimeType: 'video/mp4' }]);
});

test('Open folder shows the path on a phone with no file manager', async () => {
  const app = await openRecordings();
  app.device.openDirectory = async () => false;
  await pressButton('Open folder');
  expect(
    screen.getByText(`The recordings are in ${INTERNAL_VOLUME.publicDirectory}`),
  ).toBeOnTheScreen();
});

describe('Delete', () => {
  test('keeps the file when the confirmation is declined', async () => {
    const app = await openRecordings();
    await pressButton('Delete 07:00:00');
    await pressButton('Keep it');
    expect(app.engine.files.has(FIRST_PATH)).toBe(true);
  });

  test('removes the file and its row when confirmed', async () => {
    const app = await openRecordings();
    await pressButton('Delete 07:00:00');
    await pressButton('Delete');
    expect(app.engine.files.has(FIRST_PATH)).toBe(false);
    expect(countFragmentRows()).toBe(1);
  });

  test('reports a failure', async () => {
    suppressLog('warn');
    const app = await openRecordings();
    app.engine.handlers.deleteFile = () => Promise.reject(new Error('EACCES'));
    await pressButton('Delete 07:00:00');
    await pressButton('Delete');
    expect(screen.getByText('The fragment was not deleted.')).toBeOnTheScreen();
  });
});

test('a file that was deleted outside the app is marked and cannot be played', async () => {
  const previous = await recordFragments(1);
  previous.engine.files.delete(FIRST_PATH);
  const app = await relaunchAfterKill(previous);
  await app.recordings.waitUntilIdle();
  await renderScreens(app, '/recordings');
  expect(screen.getByText('file not found')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play 07:00:00' })).toBeDisabled();
});

test('a recovered file that is missing is no longer marked recovered', async () => {
  const crashedApp = await startLiveSession();
  await crashedApp.advanceTime(10_000);
  const recoveredApp = await relaunchAfterKill(crashedApp);
  await recoveredApp.recordings.waitUntilIdle();
  recoveredApp.engine.files.delete(FIRST_PATH);
  const app = await relaunchAfterKill(recoveredApp);
  await app.recordings.waitUntilIdle();

  await renderScreens(app, '/recordings');
  expect(screen.getByText('file not found')).toBeVisible();
  expect(screen.queryByText('recovered')).toBeNull();
});
