import { create } from 'zustand';

import { HostClient } from '../host/host-client';
import { ROUTES } from '../server/routes';
import { openSocket } from './server-client';
import { useSystemState } from './system-state';

/** The iframe's first address. A browser refuses an iframe with its parent's exact address. */
export const LAUNCH_PATH = '/?phone';

/** Why the connection to the engine ended, or null while it is open. */
export const useDisconnectReason = create<string | null>(() => null);

export async function connectEngine(): Promise<HostClient> {
  const socket = await openSocket(ROUTES.engine);
  const host = new HostClient((message) => {
    if (socket.readyState === WebSocket.OPEN) socket.send(message);
  }, Date.now() + useSystemState.getState().clockOffsetMs);

  socket.onmessage = (event) => host.receiveLine(event.data);
  socket.onclose = (event) =>
    useDisconnectReason.setState(event.reason || 'The dev server stopped.');
  return host;
}

/** Unloading the document closes the engine's socket, on which the dev server sends SIGKILL. */
export function restartProcess(): void {
  location.replace(LAUNCH_PATH);
}
