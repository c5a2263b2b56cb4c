import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { realpathSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import os from 'node:os';
import path from 'node:path';

/**
 * Locks an existing data directory, and returns the function that unlocks it. A second copy of the
 * app would recover, and so corrupt, the fragment that the first is writing. The lock is a listening
 * socket, because that ends with its process even after SIGKILL.
 */
export async function lockDirectory(directory: string): Promise<() => void> {
  const hash = createHash('sha256').update(realpathSync(directory)).digest('hex').slice(0, 16);
  const socketPath = path.join(os.tmpdir(), `webcast-${hash}.sock`);
  if (await isListening(socketPath)) {
    throw new Error(`${directory} is in use by another copy of the app. Choose another --data.`);
  }
  rmSync(socketPath, { force: true });
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(socketPath), 'listening');

  // Closing the server also removes the socket's file.
  function unlockDirectory(): void {
    process.off('exit', unlockDirectory);
    server.close();
  }
  process.on('exit', unlockDirectory);
  return unlockDirectory;
}

async function isListening(socketPath: string): Promise<boolean> {
  const socket = connect(socketPath);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
