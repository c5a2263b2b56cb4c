/**
 * Runs node-media-server. It needs a process of its own, because it keeps its sessions in module
 * state and installs handlers for SIGINT and uncaught exceptions.
 */
import { randomUUID } from 'node:crypto';

import NodeMediaServer from 'node-media-server';

import { LOOPBACK_ADDRESS } from '../network/link-model';
import { type AccessPolicy, INGEST_APP, isAuthorized } from './credentials';
import type { RtmpServerConfig, RtmpServerEvent } from './rtmp-server';

const LOG_ERRORS_ONLY = 1;

const config: RtmpServerConfig = JSON.parse(process.argv[2] ?? '');
let policy: AccessPolicy = { keyRejected: false, loginRequired: false };
let publisherSessionId = '';

// The library has no host option, but passes `port` unchanged to `net.Server.listen`.
const server = new NodeMediaServer({
  logType: LOG_ERRORS_ONLY,
  rtmp: { port: { host: LOOPBACK_ADDRESS, port: config.rtmpPort }, gop_cache: true },
  http: { port: { host: LOOPBACK_ADDRESS, port: config.httpPort }, api: false, allow_origin: '' },
  auth: { publish: true, secret: randomUUID() },
});

function sendEvent(event: RtmpServerEvent): void {
  process.send?.(event);
}

function disconnectPublisher(): void {
  server.getSession(publisherSessionId)?.reject();
}

server.on('preConnect', (_sessionId, { tcUrl }) => {
  // HTTP players raise this event too, without a `tcUrl`.
  if (tcUrl !== undefined) sendEvent('connected');
});

server.on('prePublish', (sessionId, streamPath, query) => {
  const streamKey = streamPath.replace(`/${INGEST_APP}/`, '');
  if (isAuthorized({ streamKey, username: query.user, password: query.pass }, policy)) {
    disconnectPublisher();
    publisherSessionId = sessionId;
  } else {
    // `reject()` gives no reason. Without its exemption for local clients, the session fails the
    // library's signature check instead, which answers `NetStream.publish.Unauthorized`.
    server.getSession(sessionId)!.isLocal = false;
  }
});

// Without the token, any web page could play the webcam's stream through the library's WebSocket.
server.on('prePlay', (sessionId, _streamPath, query) => {
  if (query.token !== config.playbackToken) server.getSession(sessionId)?.reject();
});

process.on('message', (newPolicy: AccessPolicy) => {
  policy = newPolicy;
  if (policy.keyRejected) disconnectPublisher();
  sendEvent('policyApplied');
});
process.on('disconnect', () => process.exit());

server.run();
// Listening on an IP address needs no name lookup, so it completes within this event-loop turn.
setImmediate(() => sendEvent('listening'));
