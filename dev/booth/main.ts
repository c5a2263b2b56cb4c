/** `npm run booth`: one session with no screen. */
import { setTimeout as sleep } from 'node:timers/promises';

import { getServerAddress } from '../../src/link/server-url';
import { buildEngine } from '../host/build-engine';
import { type Booth, startBooth } from './booth';
import { openClip } from './clip';
import { createSetupInput } from './flag-setup';
import { type Flags, parseFlags } from './flags';
import { printEvent, printSessionEvents } from './print-events';

const SRT_SHUTDOWN_MS = 1000;

async function runBooth(): Promise<void> {
  // npm runs scripts in the project's directory, but paths are relative to the user's.
  process.chdir(process.env.INIT_CWD ?? '.');
  const flags = parseFlags();
  const setupInput = createSetupInput(flags);
  const clips = flags.input.map(openClip);
  await buildEngine();

  const booth = await startBooth({
    clips,
    dataDirectory: flags.data,
    caPath: flags.ca,
    speed: flags.speed,
    wallTimeMs: flags.clock,
  });
  void booth.engineExit.then(() => exitWithError(new Error('The engine ended unexpectedly.')));
  const { session, setup, recordings, handOver } = booth.application;
  printEvent('recovered', { count: booth.recoveredCount });

  if (flags.seconds !== 0) {
    await setup.saveSetup(setupInput);
    await runSession(booth, flags);
  }
  await recordings.waitUntilIdle();

  if (flags.handOver) {
    const summary = session.getLatestSummary();
    if (!summary) throw new Error(`${flags.data} holds no session to hand over.`);
    const { directory, fingerprint } = await handOver.prepareHandOver(summary.id);
    printEvent('handOver', { directory, fingerprint });
  }
}

async function runSession(booth: Booth, flags: Flags): Promise<void> {
  const { session } = booth.application;
  const interrupted = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  printSessionEvents(booth);
  if (flags.clock !== undefined) booth.host.setWallTime(flags.clock);
  await session.startSession();
  await Promise.race([booth.waitForCapture(flags.seconds ?? Infinity), interrupted]);
  const wasLive = session.store.getState().state === 'live';
  await session.stopSession();
  if (wasLive) await waitForRetransmissions(booth);

  const { reconnectCount, liveSeconds } = session.getLatestSummary()!;
  printEvent('summary', { reconnectCount, liveSeconds });
}

/** After Stop, SRT resends lost packets for as long as the server can use them, then shuts down. */
async function waitForRetransmissions({ application }: Booth): Promise<void> {
  const address = getServerAddress(application.setup.store.getState().profile!.serverUrl);
  if (address.protocol === 'srt') await sleep(address.latencyMs + SRT_SHUTDOWN_MS);
}

function exitWithError(error: Error): never {
  console.error(`error: ${error.message}`);
  process.exit(1);
}

// An empty write's callback runs once all earlier output has been flushed.
runBooth().then(() => process.stdout.write('', () => process.exit(0)), exitWithError);
