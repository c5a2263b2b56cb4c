import type { WebSocket } from 'ws';

import { readStoredFile, replaceStoredFile } from '../stored-file';

/** Sends the file's content, then replaces it with each message. */
export function relayFile(socket: WebSocket, filePath: string): void {
  socket.send(readStoredFile(filePath));
  socket.on('message', (content: Buffer) => replaceStoredFile(filePath, content));
}
