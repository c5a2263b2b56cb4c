import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { LOOPBACK_ADDRESS } from './link-model';

export async function findFreeUdpPort(): Promise<number> {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}
