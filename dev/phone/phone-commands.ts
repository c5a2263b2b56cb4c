/** What the dev page's buttons ask of the phone. */
export type PhoneCommand =
  | { name: 'pressBack' }
  | { name: 'pressHome' }
  | { name: 'fastForward'; durationMs: number }
  | { name: 'shiftClock'; offsetMs: number };

export function sendPhoneCommand(command: PhoneCommand): void {
  window.frames[0]?.postMessage(command);
}

/** Returns the function that removes the listener. */
export function addPhoneCommandListener(listener: (command: PhoneCommand) => void): () => void {
  function handleMessage(event: MessageEvent<PhoneCommand>): void {
    if (event.source === window.parent) listener(event.data);
  }
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}
