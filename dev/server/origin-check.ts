import type { IncomingMessage } from 'node:http';

import { LOOPBACK_ADDRESS } from '../network/link-model';

/**
 * True for a request from the dev page, a navigation to it, or a local program. The dev server
 * writes files and serves webcam footage, so other sites in the same browser must not reach it.
 */
export function isTrustedRequest({ headers, socket }: IncomingMessage): boolean {
  // Any other Host is a DNS name that was rebound to loopback.
  const ownHosts = ['localhost', LOOPBACK_ADDRESS].map((name) => `${name}:${socket.localPort}`);
  if (!ownHosts.includes(headers.host ?? '')) return false;
  if (headers.origin !== undefined) return headers.origin === `http://${headers.host}`;

  // A <video>, <script> or <iframe> on another site sends no Origin.
  const isForeign = ['cross-site', 'same-site'].includes(headers['sec-fetch-site'] ?? '');
  return !isForeign || headers['sec-fetch-dest'] === 'document';
}
