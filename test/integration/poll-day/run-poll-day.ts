import { openClip } from '../../../dev/booth/clip';
import { startIngest } from '../../../dev/ingest/ingest';
import { listJournalEntries } from '../../../src/journal/journal-repository';
import type { JournalEntry } from '../../../src/journal/types';
import { listSessionFragments } from '../../../src/recordings/fragment-repository';
import type { Fragment } from '../../../src/recordings/types';
import type { SessionSummary } from '../../../src/session/types';
import { listFragmentPaths } from '../../support/booth';
import { createClip } from '../../support/media';
import { withTemporaryDirectory } from '../../support/temporary-directory';
import { VIDEO_FRAME_RATE } from './numbered-clip';
import { type Footage, readFootage } from './read-footage';
import type { Step } from './schedule';
import { type SessionLog, Simulation } from './simulation';

const START_TIME = new Date('2026-04-19T05:30:00');
/** An upper limit: the clock slows to what the engine and the app can follow. */
const SPEED = 1500;

/** What the simulation did to a session, and what the app stored about it. */
export interface SessionResult extends SessionLog {
  summary: SessionSummary;
  fragments: Fragment[];
  journal: JournalEntry[];
}

export interface PollDay {
  sessions: SessionResult[];
  /** Every fragment file on either volume. */
  files: Footage[];
}

/** Broadcasts from 05:30 for `durationMs`, through the real session logic, database and engine. */
export async function runPollDay(durationMs: number, steps: Step[]): Promise<PollDay> {
  const clipPath = await createClip({ size: '64x36', frameRate: VIDEO_FRAME_RATE, bitrateKbps: 8 });
  return withTemporaryDirectory(async (directory) => {
    const simulation = new Simulation(directory, openClip(clipPath), await startIngest());
    const sessions = await runSessions(simulation, durationMs, steps).finally(() =>
      simulation.close(),
    );
    const files: Footage[] = [];
    for (const path of listFragmentPaths(directory)) files.push(await readFootage(path));
    return { sessions, files };
  });
}

async function runSessions(
  simulation: Simulation,
  durationMs: number,
  steps: Step[],
): Promise<SessionResult[]> {
  await simulation.launchBooth(START_TIME.getTime());
  for (const step of steps.toSorted((a, b) => a.dayTimeMs - b.dayTimeMs)) {
    await simulation.runUntil(step.dayTimeMs, SPEED);
    await step.run(simulation);
  }
  await simulation.waitForState('live');
  await simulation.runUntil(durationMs, SPEED);

  const { session, recordings, services } = simulation.booth.application;
  await session.stopSession();
  await recordings.waitUntilIdle();
  return simulation.sessionLogs.map((log) => ({
    ...log,
    summary: session.getSummary(log.sessionId)!,
    fragments: listSessionFragments(services.database, log.sessionId),
    journal: listJournalEntries(services.database, log.sessionId),
  }));
}
