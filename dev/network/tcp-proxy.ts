import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  CLEAN_LINK,
  LinkDirection,
  type LinkProxy,
  type LinkProxyOptions,
  LOOPBACK_ADDRESS,
} from './link-model';

const SEGMENT_BYTES = 1448;
const MAX_QUEUE_DELAY_MS = 50;
const POLL_INTERVAL_MS = 10;

/**
 * Relays TCP on loopback through an emulated link. The kernel's receive buffer sits before the
 * bottleneck, so to a sender the link looks like a mobile network with a very deep queue.
 */
export async function startTcpProxy(options: LinkProxyOptions): Promise<LinkProxy> {
  const { serverPort, listenPort = 0, ...initialConditions } = options;
  const conditions = { ...CLEAN_LINK, ...initialConditions };
  const upload = new LinkDirection(conditions, 'upload');
  const download = new LinkDirection(conditions, 'download');
  const sockets = new Set<Socket>();

  async function waitForCapacity(link: LinkDirection): Promise<void> {
    while (
      listener.listening &&
      (conditions.blackholed || link.getQueueDelayMs() > MAX_QUEUE_DELAY_MS)
    ) {
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async function relayData(
    source: Socket,
    destination: Socket,
    link: LinkDirection,
  ): Promise<void> {
    for await (const chunk of source as AsyncIterable<Buffer>) {
      const segmentBytes = conditions.uploadKbps === null ? chunk.length : SEGMENT_BYTES;
      for (let offset = 0; offset < chunk.length; offset += segmentBytes) {
        const segment = chunk.subarray(offset, offset + segmentBytes);
        await waitForCapacity(link);
        if (destination.destroyed) return;
        link.sendPacket(segment.length, () => destination.write(segment));
      }
    }
  }

  async function relaySocket(
    source: Socket,
    destination: Socket,
    link: LinkDirection,
  ): Promise<void> {
    sockets.add(source);
    // A reset or refused connection ends the relay like an orderly close.
    source.on('error', () => undefined).on('close', () => sockets.delete(source));
    await relayData(source, destination, link).catch(() => undefined);
    await waitForCapacity(link);
    link.sendPacket(0, () => destination.end());
  }

  const listener = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: LOOPBACK_ADDRESS, port: serverPort, noDelay: true });
    void relaySocket(client, server, upload);
    void relaySocket(server, client, download);
  });
  await once(listener.listen(listenPort, LOOPBACK_ADDRESS), 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    conditions,
    firstContactMs: once(listener, 'connection').then(() => performance.now()),
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(listener.close(), 'close');
    },
  };
}
