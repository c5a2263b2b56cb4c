/** The real application on `createFakeServices`, with shortcuts to common states. */
import { createApplication } from '../../src/application';
import { listJournalEntries } from '../../src/journal/journal-repository';
import type { Notice } from '../../src/session/types';
import type { SetupInput } from '../../src/setup/types';
import { createFakeServices, type FakeServices, restartProcess } from './fake-services';

export const SETUP_INPUT: SetupInput = {
  serverUrl: 'rtmp://ingest.example/live',
  streamKey: 'booth-key',
  username: '',
  password: '',
  targetBitrateKbps: 2000,
  state: 'Kerala',
  district: 'Wayanad',
  acNumber: '45',
  psNumber: '112',
  psSuffix: '',
  overlayEnabled: true,
  storageTarget: 'internal',
  streamingEnabled: true,
};

export type FakeApplication = Awaited<ReturnType<typeof launchApplication>>;

// Taken at import, so that it keeps working under fake timers.
const realSetImmediate = setImmediate;

export const flushPromises = () => new Promise((resolve) => realSetImmediate(resolve));

export async function launchApplication(services: FakeServices) {
  const application = await createApplication(services);
  const { engine, device, database, clock } = services;
  const getStatus = application.session.store.getState;
  const notices: Notice[] = [];
  application.session.addNoticeListener((notice) => notices.push(notice));

  return {
    ...application,
    services,
    engine,
    device,
    clock,
    notices,
    getStatus,

    /** Emits the `metrics` events of `durationMs`, and lets each take effect. */
    async advanceTime(durationMs = 2000, metrics: Parameters<typeof engine.emitMetrics>[0] = {}) {
      await flushPromises();
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 2000) {
        engine.emitMetrics(metrics);
        await flushPromises();
      }
    },

    /** The latest session's journal entries whose kind starts with `kindPrefix`. */
    readJournal(kindPrefix = '') {
      const entries = listJournalEntries(database, application.session.getLatestSummary()!.id);
      return entries.filter(({ kind }) => kind.startsWith(kindPrefix));
    },
  };
}

export function relaunchAfterKill(app: FakeApplication) {
  return launchApplication(restartProcess(app.services));
}

/** An idle application with Setup saved. `prepareServices` runs before the launch. */
export async function setUpApplication(
  input: Partial<SetupInput> = {},
  prepareServices?: (services: FakeServices) => void,
) {
  const services = await createFakeServices();
  prepareServices?.(services);
  const app = await launchApplication(services);
  await app.setup.saveSetup({ ...SETUP_INPUT, ...input });
  return app;
}

/** A session that records, with its first connection attempt still running. */
export async function startRecordingSession(...options: Parameters<typeof setUpApplication>) {
  const app = await setUpApplication(...options);
  await app.session.startSession();
  app.engine.openFragment();
  await flushPromises();
  return app;
}

export async function startLiveSession(...options: Parameters<typeof setUpApplication>) {
  const app = await startRecordingSession(...options);
  app.engine.acceptConnection();
  return app;
}
