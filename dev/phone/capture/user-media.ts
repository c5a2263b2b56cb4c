import { useSwitches } from '../switches';

/**
 * Opens the computer's webcam or microphone, and returns the function that closes it. `onOpen` is
 * not called if the device is switched off, missing or refused: the test scene then stays in use.
 */
export function openUserMedia(
  constraints: MediaStreamConstraints,
  onOpen: (stream: MediaStream) => void,
): () => void {
  let stream: MediaStream | undefined;
  let closed = false;

  function closeStream(): void {
    closed = true;
    stream?.getTracks().forEach((track) => track.stop());
  }

  function handleStream(openedStream: MediaStream): void {
    stream = openedStream;
    if (closed) closeStream();
    else onOpen(stream);
  }

  if (useSwitches.getState().webcamEnabled) {
    navigator.mediaDevices.getUserMedia(constraints).then(handleStream, (error) => {
      console.info(`Using the test scene, because getUserMedia failed: ${error}`);
    });
  }
  return closeStream;
}
