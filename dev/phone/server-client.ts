import type { IngestConditions } from '../ingest/ingest';
import { type DevConfig, ROUTES } from '../server/routes';

export interface RemoteFile {
  /** Null if the file was never saved. */
  savedBytes: Uint8Array | null;
  saveBytes(bytes: Uint8Array): void;
}

export async function fetchConfig(): Promise<DevConfig> {
  const response = await fetch(ROUTES.config);
  return response.json();
}

export async function setIngestConditions(changes: Partial<IngestConditions>): Promise<void> {
  const response = await fetch(ROUTES.ingestConditions, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(changes),
  });
  if (!response.ok) throw new Error(`PATCH ${response.url} returned ${response.status}.`);
}

export function openSocket(route: string): Promise<WebSocket> {
  const socket = new WebSocket(`ws://${location.host}${route}`);
  socket.binaryType = 'arraybuffer';
  return new Promise((resolve, reject) => {
    socket.onopen = () => resolve(socket);
    socket.onerror = () => reject(new Error(`Could not connect to ${socket.url}.`));
  });
}

export async function openRemoteFile(route: string): Promise<RemoteFile> {
  const socket = await openSocket(route);
  const content = await new Promise<ArrayBuffer>((resolve) => {
    socket.onmessage = (event) => resolve(event.data);
  });
  return {
    savedBytes: content.byteLength > 0 ? new Uint8Array(content) : null,
    saveBytes: (bytes) => socket.send(bytes.slice()),
  };
}
