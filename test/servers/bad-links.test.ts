import { setTimeout as sleep } from 'node:timers/promises';

import type { LinkConditions } from '../../dev/network/link-model';
import { startUdpProxy } from '../../dev/network/udp-proxy';
import { getDecodeErrors } from '../support/media';
import { type Broadcast, LIVE, RECONNECTING, withBroadcast } from './support/broadcast';
import { assertContinuousAudio, assertContinuousMedia } from './support/media-assertions';
import { withNamespaceLink } from './support/namespace-link';
import { FRAME_RATE, measurePictureRuns } from './support/source-clip';
import { LIBSRT, MEDIAMTX_SRT } from './support/targets';

const LIVE_DURATION_SEC = 20;

test.concurrent('the first retry after an outage frees the key that a default nginx holds', () =>
  withNamespaceLink((link) =>
    withBroadcast({ product: 'nginx', protocol: 'rtmp', host: link.server }, async (broadcast) => {
      const credentials = broadcast.server.getCredentials();
      const booth = broadcast.startBooth(credentials, link.client.commandPrefix);
      await booth.waitForEvent(LIVE);
      link.setBlackholed(true);
      await booth.waitForEvent(RECONNECTING);
      // The first error is the stall, and the second a retry that the outage made fail.
      await booth.waitForEvent({ event: 'error' }, { occurrence: 2 });

      link.setBlackholed(false);
      await booth.waitForEvent(LIVE, { occurrence: 2 });

      expect(booth.findEvents({ event: 'error' })).toHaveLength(2);
    }),
  ),
);

test.concurrent.each([
  { ...LIBSRT, name: 'libsrt without encryption', encrypted: false },
  { ...LIBSRT, name: 'libsrt with encryption' },
  MEDIAMTX_SRT,
])('2 Mbps through 5 percent loss and a 200 ms round trip reaches $name whole', (target) =>
  withBroadcast(target, async (broadcast) => {
    const capturePath = await publishThroughProxy(broadcast, { lossRatio: 0.05, roundTripMs: 200 });

    await assertContinuousMedia(capturePath, LIVE_DURATION_SEC);
  }),
);

test.concurrent.each([LIBSRT, MEDIAMTX_SRT])(
  'a link at 40 percent of the bit rate delivers all the audio and whole runs of video to $name',
  (target) =>
    withBroadcast(target, async (broadcast) => {
      const capturePath = await publishThroughProxy(broadcast, {
        uploadKbps: 800,
        roundTripMs: 60,
      });

      expect(await getDecodeErrors(capturePath)).toBe('');
      await assertContinuousAudio(capturePath, LIVE_DURATION_SEC - 3);
      const pictureCount = (await measurePictureRuns(capturePath)).reduce((sum, run) => sum + run);
      expect(pictureCount).toBeGreaterThan(0.25 * LIVE_DURATION_SEC * FRAME_RATE);
    }),
);

/** Returns the path of what the SRT server received over the session's one connection. */
async function publishThroughProxy(
  { server, startBooth }: Broadcast,
  conditions: Partial<LinkConditions>,
) {
  const proxy = await startUdpProxy({ serverPort: server.port, ...conditions });
  try {
    const booth = startBooth(server.getCredentials(proxy.port));
    await booth.waitForEvent(LIVE);
    await sleep(LIVE_DURATION_SEC * 1000);
    await booth.stop();
    await server.stop();
    expect(booth.findEvents({ event: 'error' })).toEqual([]);
    return server.listCapturePaths()[0]!;
  } finally {
    await proxy.close();
  }
}
