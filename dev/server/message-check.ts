import path from 'node:path';

import { MESSAGE_TYPES, type MessageType } from '../host/host-protocol';

const NUMBER_BYTES = Float64Array.BYTES_PER_ELEMENT;
const PATH_PARAMETERS = ['path', 'directory', 'fallbackDirectory'];

/** The count of numbers in each message's header. The last is the payload's length, if it has one. */
const NUMBER_COUNTS: Record<MessageType, number> = {
  clock: 2,
  command: 2,
  diskFault: 1,
  video: 4,
  audioConfig: 1,
  audio: 2,
};

/** Throws unless `message` is exactly one host message with no path outside `rootDirectory`. */
export function checkHostMessage(message: Buffer, rootDirectory: string): void {
  const type = MESSAGE_TYPES[message.readUInt8(0)];
  if (type === undefined) throw new Error(`Unknown host message type ${message[0]}.`);

  // The engine reads a byte stream, in which trailing bytes would be a second, unchecked message.
  const headerBytes = 1 + NUMBER_COUNTS[type] * NUMBER_BYTES;
  const payloadBytes = type === 'clock' ? 0 : message.readDoubleBE(headerBytes - NUMBER_BYTES);
  if (message.length !== headerBytes + payloadBytes) {
    throw new Error(`Invalid length ${message.length} for a host message of type "${type}".`);
  }
  if (type !== 'command') return;

  const { parameters } = JSON.parse(message.toString('utf8', headerBytes));
  for (const name of PATH_PARAMETERS) {
    if (!isInsideDirectory(parameters[name] ?? rootDirectory, rootDirectory)) {
      throw new Error(`Parameter "${name}" is outside the storage directory.`);
    }
  }
  if (/[/\\]/.test(parameters.fileNamePrefix ?? '')) {
    throw new Error('Parameter "fileNamePrefix" contains a path separator.');
  }
}

function isInsideDirectory(filePath: string, directory: string): boolean {
  return (path.resolve(filePath) + path.sep).startsWith(directory + path.sep);
}
