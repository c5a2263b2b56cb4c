import type { HostClient } from '../host/host-client';
import { useDisconnectReason } from './app-process';
import { type Capture, FRAME_RATE } from './capture/capture';
import { addPhoneCommandListener } from './phone-commands';
import { useSystemState } from './system-state';

const FRAME_INTERVAL_MS = 1000 / FRAME_RATE;
const FAST_FORWARD_STEP_MS = 1000;
const FAST_FORWARD_SPEED = 60;

/** Advances the session clock and captures a frame at each step, until the engine disconnects. */
export async function runSessionClock(host: HostClient, capture: Capture): Promise<void> {
  const sleep = createUnthrottledSleep();
  let monotonicMs = 0;
  let lastStepAtMs = performance.now();
  let fastForwardRemainingMs = 0;

  function saveClockState(): void {
    const clockOffsetMs = host.readClock().wallTimeMs - Date.now();
    useSystemState.setState({ clockOffsetMs, fastForwardRemainingMs });
  }

  async function stepRealTime(): Promise<void> {
    const nowMs = performance.now();
    monotonicMs += nowMs - lastStepAtMs;
    lastStepAtMs = nowMs;
    host.advanceClock(monotonicMs);
    capture.captureFrame();
    await sleep(FRAME_INTERVAL_MS - (performance.now() % FRAME_INTERVAL_MS));
  }

  async function stepFastForward(): Promise<void> {
    monotonicMs += FAST_FORWARD_STEP_MS;
    fastForwardRemainingMs -= FAST_FORWARD_STEP_MS;
    host.advanceClock(monotonicMs);
    await Promise.all([
      capture.captureSparseFrame(),
      sleep(FAST_FORWARD_STEP_MS / FAST_FORWARD_SPEED),
    ]);
    lastStepAtMs = performance.now();
    saveClockState();
  }

  addPhoneCommandListener((command) => {
    if (command.name === 'fastForward') fastForwardRemainingMs += command.durationMs;
    if (command.name === 'shiftClock') {
      host.setWallTime(host.readClock().wallTimeMs + command.offsetMs);
      saveClockState();
    }
  });

  while (useDisconnectReason.getState() === null) {
    await (fastForwardRemainingMs > 0 ? stepFastForward() : stepRealTime());
  }
  await capture.stopCapture();
}

/** A background tab slows the page's timers to one a second, but not a worker's. One call at a time. */
function createUnthrottledSleep(): (durationMs: number) => Promise<unknown> {
  const script = 'onmessage = (event) => setTimeout(() => postMessage(null), event.data);';
  const worker = new Worker(URL.createObjectURL(new Blob([script], { type: 'text/javascript' })));
  return (durationMs) =>
    new Promise((resolve) => {
      worker.onmessage = resolve;
      worker.postMessage(Math.ceil(durationMs));
    });
}
