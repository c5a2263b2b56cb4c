/** Scripts booth days through the real session logic on the fake engine. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { millisecondsInMinute } from 'date-fns/constants';

import {
  type FakeApplication,
  flushPromises,
  relaunchAfterKill,
  setUpApplication,
} from '../../support/fake-application';
import { INTERNAL_VOLUME, SD_VOLUME } from '../../support/fake-services';

/** Advances a running session by one long `metrics` interval. */
export async function advanceSession({ engine }: FakeApplication, durationMs: number) {
  await flushPromises();
  engine.emitMetrics({}, durationMs);
  await flushPromises();
}

/** Opens a fragment that has content, so that a copy of it on disk can be hashed. */
export function openFragment({ engine }: FakeApplication) {
  const fragmentPath = engine.openFragment();
  engine.files.get(fragmentPath)!.text = `Footage of ${fragmentPath}`;
  return fragmentPath;
}

export async function startSession(app: FakeApplication) {
  await app.session.startSession();
  openFragment(app);
  if (app.setup.store.getState().settings.streamingEnabled) app.engine.acceptConnection();
}

/** Records a whole session of two fragments. */
export async function recordSession(app: FakeApplication, durationMs = 20 * millisecondsInMinute) {
  await startSession(app);
  await advanceSession(app, durationMs / 2);
  openFragment(app);
  await advanceSession(app, durationMs / 2);
  await app.session.stopSession();
  await app.recordings.waitUntilIdle();
}

export async function recordDay(...options: Parameters<typeof setUpApplication>) {
  const app = await setUpApplication(...options);
  await recordSession(app);
  return app;
}

/** One session on the SD card, then one on internal storage. */
export async function recordTwoVolumeDay() {
  const app = await recordDay({ storageTarget: 'sd' }, ({ device }) =>
    device.updateReadings({ volumes: [INTERNAL_VOLUME, SD_VOLUME] }),
  );
  app.device.changeVolumes([INTERNAL_VOLUME]);
  await recordSession(app);
  app.device.changeVolumes([INTERNAL_VOLUME, SD_VOLUME]);
  return app;
}

export async function resumeAfterKill(app: FakeApplication, pauseMs: number) {
  app.clock.wallTimeMs += pauseMs;
  const resumedApp = await relaunchAfterKill(app);
  await startSession(resumedApp);
  return resumedApp;
}

export const getLatestDay = ({ handOver, session }: FakeApplication) =>
  handOver.getDay(session.getLatestSummary()!.id)!;

export const listLatestFragments = (app: FakeApplication) =>
  getLatestDay(app).sessions.flatMap((session) => session.fragments);

export async function prepareLatestDay(app: FakeApplication) {
  const handOver = await app.handOver.prepareHandOver(getLatestDay(app).id);
  const readFile = (name: string) => app.engine.files.get(`${handOver.directory}/${name}`)!.text!;
  return { ...handOver, readFile };
}

/** Writes every file of the phone to its path below `outputDirectory`. */
export function copyPhoneFiles({ engine }: FakeApplication, outputDirectory: string) {
  for (const [phonePath, { text }] of engine.files) {
    const outputPath = path.join(outputDirectory, phonePath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, text!);
  }
}
