import type { ChildProcess } from 'node:child_process';

import type { WebSocket } from 'ws';

import { startEngineProcess } from '../host/engine-process';
import { checkHostMessage } from './message-check';

const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_INTERNAL_ERROR = 1011;

/**
 * Starts an engine process and connects it to `socket`. On a phone the app and the engine are one
 * process, so the end of either ends the other, with no orderly shutdown.
 */
export function relayEngine(socket: WebSocket, storageDirectory: string): ChildProcess {
  const { child, sendMessage } = startEngineProcess((line) => socket.send(line));

  socket.on('message', (message: Buffer) => {
    try {
      checkHostMessage(message, storageDirectory);
      sendMessage(message);
    } catch (error) {
      console.error(`Refused a message to the engine: ${error}`);
      socket.close(CLOSE_POLICY_VIOLATION, 'The dev server refused a message to the engine.');
    }
  });
  socket.on('close', () => child.kill('SIGKILL'));
  child.on('exit', () => socket.close(CLOSE_INTERNAL_ERROR, 'The engine process ended.'));
  return child;
}
