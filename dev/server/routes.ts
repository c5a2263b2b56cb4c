/** The interface between the dev page and the dev server. Every other path goes to Metro. */
import type { IngestDetails } from '../ingest/ingest';

export const ROUTES = {
  /** GET: `DevConfig`. */
  config: '/_dev/config',
  /** PATCH: `Partial<IngestConditions>`. */
  ingestConditions: '/_dev/ingest/conditions',
  /** GET: what the ingest receives, as FLV. */
  ingestStream: '/_dev/ingest/stream.flv',
  /** GET, followed by a file's path relative to `storageDirectory`. */
  storage: '/_dev/storage',
  /** WebSocket: host messages in, lines out. The engine process lives as long as the socket. */
  engine: '/_dev/engine',
  /** WebSockets: the server first sends the saved content, then saves each message it receives. */
  database: '/_dev/database',
  secrets: '/_dev/secrets',
};

export interface DevConfig {
  /** The absolute path of the directory that holds the phone's volumes. */
  storageDirectory: string;
  ingest: IngestDetails;
}
