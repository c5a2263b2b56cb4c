import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { WebSocket } from 'ws';

/** Sends the file's content, empty if it is missing, then replaces it atomically with each message. */
export function relayFile(socket: WebSocket, filePath: string): void {
  socket.send(existsSync(filePath) ? readFileSync(filePath) : Buffer.alloc(0));
  socket.on('message', (content: Buffer) => {
    const partialPath = `${filePath}.partial`;
    writeFileSync(partialPath, content, { mode: 0o600 });
    renameSync(partialPath, filePath);
  });
}
