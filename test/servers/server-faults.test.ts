import { setTimeout as sleep } from 'node:timers/promises';

import type { BoothProcess } from '../support/booth';
import { type Broadcast, LIVE, RECONNECTING, withBroadcast } from './support/broadcast';
import { assertCompleteRecording, assertContinuousMedia } from './support/media-assertions';
import { TARGETS } from './support/targets';

/** The 5 s watchdog, and a margin for a busy machine. */
const DETECTION_TIMEOUT_MS = 7000;

test.concurrent.each(TARGETS)('the stream returns after $name was suspended', (target) =>
  withBroadcast(target, async (broadcast) => {
    const booth = broadcast.startBooth();
    await booth.waitForEvent(LIVE);

    broadcast.server.suspendProcess();
    await booth.waitForEvent(RECONNECTING, { timeoutMs: DETECTION_TIMEOUT_MS });
    broadcast.server.resumeProcess();

    await expectRecovery(booth, broadcast);
  }),
);

test.concurrent.each(TARGETS)('the stream returns after $name was restarted', (target) =>
  withBroadcast(target, async (broadcast) => {
    const booth = broadcast.startBooth();
    await booth.waitForEvent(LIVE);

    await broadcast.server.restartProcess();
    await booth.waitForEvent(RECONNECTING, { timeoutMs: DETECTION_TIMEOUT_MS });

    await expectRecovery(booth, broadcast);
  }),
);

async function expectRecovery(booth: BoothProcess, { server, dataDirectory }: Broadcast) {
  await booth.waitForEvent(LIVE, { occurrence: 2 });
  await sleep(1000);
  await booth.stop();
  await server.stop();

  expect(booth.findEvents({ event: 'summary' })).toMatchObject([{ reconnectCount: 1 }]);
  await assertContinuousMedia(server.listCapturePaths().at(-1)!, 2);
  await assertCompleteRecording(booth, dataDirectory);
}
