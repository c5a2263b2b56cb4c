import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

import seedrandom from 'seedrandom';

import {
  CLEAN_LINK,
  LinkDirection,
  type LinkProxy,
  type LinkProxyOptions,
  LOOPBACK_ADDRESS,
} from './link-model';

const IP_AND_UDP_HEADER_BYTES = 28;
/** The bottleneck drops a datagram that would wait longer than this. */
const MAX_QUEUE_DELAY_MS = 500;
const SOCKET_OPTIONS = { type: 'udp4', recvBufferSize: 4 * 1024 * 1024 } as const;

/** Relays UDP on loopback through an emulated link. Loss follows a fixed seed. */
export async function startUdpProxy(options: LinkProxyOptions): Promise<LinkProxy> {
  const { serverPort, listenPort = 0, ...initialConditions } = options;
  const conditions = { ...CLEAN_LINK, ...initialConditions };
  const upload = new LinkDirection(conditions, 'upload');
  const download = new LinkDirection(conditions, 'download');
  const getRandom = seedrandom('udp-proxy');
  const listener = createSocket(SOCKET_OPTIONS);
  const serverSocketsByClientPort = new Map<number, Socket>();
  let closed = false;

  function relayDatagram(
    datagram: Buffer,
    link: LinkDirection,
    socket: Socket,
    port: number,
  ): void {
    if (conditions.blackholed || link.getQueueDelayMs() > MAX_QUEUE_DELAY_MS) return;
    const lost = getRandom() < conditions.lossRatio;
    link.sendPacket(datagram.length + IP_AND_UDP_HEADER_BYTES, () => {
      if (!lost && !closed) socket.send(datagram, port, LOOPBACK_ADDRESS);
    });
  }

  function openServerSocket(clientPort: number): Socket {
    const socket = createSocket(SOCKET_OPTIONS).bind(0, LOOPBACK_ADDRESS);
    socket.on('message', (datagram) => relayDatagram(datagram, download, listener, clientPort));
    serverSocketsByClientPort.set(clientPort, socket);
    return socket;
  }

  listener.on('message', (datagram, client) => {
    const socket = serverSocketsByClientPort.get(client.port) ?? openServerSocket(client.port);
    relayDatagram(datagram, upload, socket, serverPort);
  });
  await once(listener.bind(listenPort, LOOPBACK_ADDRESS), 'listening');

  return {
    port: listener.address().port,
    conditions,
    firstContactMs: once(listener, 'message').then(() => performance.now()),
    async close() {
      closed = true;
      serverSocketsByClientPort.forEach((socket) => socket.close());
      await once(listener.close(), 'close');
    },
  };
}
