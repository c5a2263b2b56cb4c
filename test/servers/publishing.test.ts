import { setTimeout as sleep } from 'node:timers/promises';

import { LIVE, withBroadcast } from './support/broadcast';
import { assertCompleteRecording, assertContinuousMedia } from './support/media-assertions';
import { TARGETS } from './support/targets';
import { REFUSAL_CASES, replaceSecret } from './support/wrong-credentials';

test.concurrent.each(TARGETS)('$name receives a stream that decodes', (target) =>
  withBroadcast(target, async ({ server, startBooth }) => {
    const booth = startBooth();
    await booth.waitForEvent(LIVE);
    await sleep(3000);
    await booth.stop();
    await server.stop();

    expect(server.listCapturePaths()).toHaveLength(1);
    await assertContinuousMedia(server.listCapturePaths()[0]!, 4);
  }),
);

test.concurrent.each(REFUSAL_CASES)(
  'with a wrong $secret for $name the session records and never goes live',
  (refusal) =>
    withBroadcast(refusal, async ({ server, dataDirectory, startBooth }) => {
      const booth = startBooth(replaceSecret(server.getCredentials(), refusal.secret));
      await booth.waitForEvent({ event: 'error', cause: refusal.cause });
      await sleep(3000);
      await booth.stop();

      expect(booth.findEvents(LIVE)).toEqual([]);
      await assertCompleteRecording(booth, dataDirectory);
    }),
);
