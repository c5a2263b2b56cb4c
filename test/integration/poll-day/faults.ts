import { setTimeout as sleep } from 'node:timers/promises';

import { millisecondsInMinute } from 'date-fns/constants';

import { startIngest } from '../../../dev/ingest/ingest';
import { KEY_FRAME_INTERVAL_SEC, METRICS_INTERVAL_MS } from '../../../src/session/constants';
import { waitUntil } from '../../support/wait-until';
import { DEFAULT_FREE_BYTES, type Simulation } from './simulation';

/** Begins a fault, with the clock in real time. Returns the function that ends it, if it lasts. */
type BeginFault = (simulation: Simulation, getRandom: () => number) => Promise<EndFault | null>;
export type EndFault = () => Promise<void> | void;

interface Fault {
  begin: BeginFault;
  maxDurationMs: number;
}

/** The most footage that a kill, or a write error with nowhere else to write, may cost. */
const MAX_LOSS_MS = 250;
/** After space is freed: one reading of the free space, one key frame, and 0.5 s of scheduling. */
const MAX_RESUME_DELAY_MS = METRICS_INTERVAL_MS + KEY_FRAME_INTERVAL_SEC * 1000 + 500;
/** A fast clock runs ahead of the engine and the disk, which catch up in this much real time. */
const CATCH_UP_MS = 2000;
/** Per second of real time: a fraction of what the fast clock produces. */
const THROTTLED_UPLOAD_KBPS = 1000;

export const FAULTS = {
  outage: { begin: beginOutage, maxDurationMs: 20 * millisecondsInMinute },
  throttling: { begin: beginThrottling, maxDurationMs: 30 * millisecondsInMinute },
  serverRestart: { begin: stopServer, maxDurationMs: 5 * millisecondsInMinute },
  kill: { begin: killAndRelaunch, maxDurationMs: 0 },
  stalledDisk: { begin: stallDisk, maxDurationMs: 30_000 },
  fullDisk: { begin: fillDisk, maxDurationMs: 10 * millisecondsInMinute },
  removedCard: { begin: removeCard, maxDurationMs: 30 * millisecondsInMinute },
  clockChange: { begin: changeClock, maxDurationMs: 30 * millisecondsInMinute },
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

async function interruptStream(simulation: Simulation, cause: () => Promise<void>): Promise<void> {
  await simulation.waitForState('live');
  await cause();
  await simulation.waitForState('reconnecting');
  simulation.sessionLog.outageCount++;
}

async function beginOutage(simulation: Simulation): Promise<EndFault> {
  await interruptStream(simulation, () => simulation.ingest.setConditions({ reachable: false }));
  return () => simulation.ingest.setConditions({ reachable: true });
}

async function stopServer(simulation: Simulation): Promise<EndFault> {
  const port = Number(new URL(simulation.ingest.details.rtmpUrl).port);
  await interruptStream(simulation, () => simulation.ingest.close());
  return async () => {
    simulation.ingest = await startIngest({ port });
  };
}

async function beginThrottling(simulation: Simulation): Promise<EndFault> {
  await simulation.waitForState('live');
  await simulation.ingest.setConditions({ uploadKbps: THROTTLED_UPLOAD_KBPS });
  return () => simulation.ingest.setConditions({ uploadKbps: null });
}

/** Returns the capture time of the last frame that was given at least `MAX_LOSS_MS` ago. */
async function waitForLossAllowance({ sessionLog }: Simulation): Promise<number> {
  await sleep(CATCH_UP_MS);
  const captureTimeMs = sessionLog.clip.lastCaptureTimeMs;
  await sleep(MAX_LOSS_MS);
  return captureTimeMs;
}

async function killAndRelaunch(simulation: Simulation): Promise<null> {
  const { booth, sessionLog } = simulation;
  const startMs = await waitForLossAllowance(simulation);
  await booth.kill();
  sessionLog.allowedGaps.push({ startMs, endMs: Infinity });
  await simulation.launchBooth(booth.host.readClock().wallTimeMs);
  return null;
}

async function stallDisk({ booth, directory }: Simulation): Promise<EndFault> {
  booth.host.setDiskFault(directory, 'stalled');
  return () => booth.host.setDiskFault(directory, null);
}

/** Fills both volumes at once, so that writes fail before the app can see the free space fall. */
async function fillDisk(simulation: Simulation): Promise<EndFault> {
  const { booth, directory, sessionLog } = simulation;
  const startMs = await waitForLossAllowance(simulation);
  booth.host.setDiskFault(directory, 'full');
  simulation.freeBytes = 0;

  return async () => {
    booth.host.setDiskFault(directory, null);
    simulation.freeBytes = DEFAULT_FREE_BYTES;
    const endMs = sessionLog.clip.lastCaptureTimeMs + MAX_RESUME_DELAY_MS;
    sessionLog.allowedGaps.push({ startMs, endMs });
    const { store } = booth.application.session;
    await waitUntil('recording resumes', () => store.getState().recording);
  };
}

async function removeCard({ booth, cardDirectory }: Simulation): Promise<EndFault> {
  await sleep(CATCH_UP_MS);
  booth.host.setDiskFault(cardDirectory, 'removed');
  await booth.device.setSdCard(null);
  return () => {
    booth.host.setDiskFault(cardDirectory, null);
    return booth.device.setSdCard(cardDirectory);
  };
}

/** Moves the device clock by 10 to 60 minutes in either direction, and later corrects it. */
async function changeClock(simulation: Simulation, getRandom: () => number): Promise<EndFault> {
  const { booth, sessionLog } = simulation;
  function moveClock(jumpMs: number): void {
    booth.host.setWallTime(booth.host.readClock().wallTimeMs + jumpMs);
    sessionLog.clockChangeCount++;
  }
  // A multiple of the fragment duration makes file names repeat.
  const jumpMs =
    Math.sign(getRandom() - 0.5) * Math.ceil(getRandom() * 6) * 10 * millisecondsInMinute;
  moveClock(jumpMs);
  return () => moveClock(-jumpMs);
}
