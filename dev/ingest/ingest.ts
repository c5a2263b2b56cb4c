import { LOOPBACK_ADDRESS } from '../network/link-model';
import { startTcpProxy } from '../network/tcp-proxy';
import { startUdpProxy } from '../network/udp-proxy';
import { ServerGroup } from '../server-group';
import {
  type AccessPolicy,
  type Credentials,
  INGEST_APP,
  INGEST_CREDENTIALS,
  isAuthorized,
} from './credentials';
import { type IngestLinkConditions, startIngestLink } from './ingest-link';
import { startRtmpServer } from './rtmp-server';
import { startSrtListener } from './srt-listener';
import { saveStreams } from './stream-saver';

export type IngestConditions = IngestLinkConditions & AccessPolicy;

interface IngestOptions {
  /** The TCP port for RTMP and the UDP port for SRT. 0, the default, takes free ports. */
  port?: number;
  /** If set, each accepted stream is saved there as an FLV file. */
  outputDirectory?: string;
}

/** The values to type into Setup. */
export interface IngestDetails extends Credentials {
  rtmpUrl: string;
  /** Null if no FFmpeg with SRT is installed. */
  srtUrl: string | null;
}

export interface Ingest {
  details: IngestDetails;
  /** HTTP-FLV. A response starts when a stream is published and ends with that stream. */
  playbackUrl: string;
  setConditions(changes: Partial<IngestConditions>): Promise<void>;
  /** Counts RTMP `connect` commands, whether or not a stream was accepted afterward. */
  getConnectionCount(): number;
  /** Waits until every stream accepted so far has ended, and returns the paths of their files. */
  waitForSavedStreams(): Promise<string[]>;
  close(): Promise<void>;
}

/** Starts the stand-in for the authority's server on loopback. A new publisher replaces the old. */
export async function startIngest(options: IngestOptions = {}): Promise<Ingest> {
  const { port: listenPort, outputDirectory } = options;
  const conditions: IngestConditions = {
    reachable: true,
    paused: false,
    uploadKbps: null,
    keyRejected: false,
    loginRequired: false,
  };
  let connectionCount = 0;
  let lastUpdate = Promise.resolve();

  const servers = new ServerGroup();
  const rtmp = await servers.addServer(startRtmpServer());
  const rtmpLink = await servers.addServer(
    startIngestLink(startTcpProxy, { serverPort: rtmp.port, listenPort }),
  );
  const srt = await servers.addServer(
    startSrtListener(rtmp.publishUrl, (credentials) => isAuthorized(credentials, conditions)),
  );
  const srtLink =
    srt &&
    (await servers.addServer(startIngestLink(startUdpProxy, { serverPort: srt.port, listenPort })));

  rtmp.events.on('connected', () => connectionCount++);
  const savedStreams = outputDirectory ? saveStreams(rtmp.playbackUrl, outputDirectory) : [];

  async function applyConditions(): Promise<void> {
    await rtmp.setPolicy(conditions);
    await rtmpLink.setConditions(conditions);
    await srtLink?.setConditions(conditions);
  }

  return {
    details: {
      ...INGEST_CREDENTIALS,
      rtmpUrl: `rtmp://${LOOPBACK_ADDRESS}:${rtmpLink.port}/${INGEST_APP}`,
      srtUrl: srtLink && `srt://${LOOPBACK_ADDRESS}:${srtLink.port}`,
    },
    playbackUrl: rtmp.playbackUrl,
    setConditions(changes) {
      Object.assign(conditions, changes);
      lastUpdate = lastUpdate.then(applyConditions, applyConditions);
      return lastUpdate;
    },
    getConnectionCount: () => connectionCount,
    waitForSavedStreams: () => Promise.all(savedStreams),
    async close() {
      await Promise.allSettled([lastUpdate]);
      await servers.closeServers();
    },
  };
}
