/**
 * The messages between TypeScript and the engine's desktop process.
 *
 * To the process: one type byte, then numbers as big-endian float64, then for most types a payload,
 * preceded by its length as one more number. From the process: one JSON object per line.
 */
import type { EngineEvents } from '../../modules/webcast';

export const MESSAGE_TYPES = [
  'clock',
  'command',
  'diskFault',
  'video',
  'audioConfig',
  'audio',
] as const;

/** `shared` feeds both the recording and the stream. */
export const VIDEO_ENCODERS = ['recording', 'stream', 'shared'] as const;

export type MessageType = (typeof MESSAGE_TYPES)[number];
export type VideoEncoderName = (typeof VIDEO_ENCODERS)[number];
export type DiskFault = 'stalled' | 'full' | 'removed';

/** The engine's requests to the video encoders. */
export interface EncoderRequests {
  keyFrameRequested: { output: 'recording' | 'stream' };
  bitrateRequested: { bitrateKbps: number };
}

export type HostMessage =
  | { type: 'reply'; id: number; result: unknown; error: string | null }
  | { type: 'engineEvent'; name: keyof EngineEvents; fields: EngineEvents[keyof EngineEvents] }
  | ({ type: 'keyFrameRequested' } & EncoderRequests['keyFrameRequested'])
  | ({ type: 'bitrateRequested' } & EncoderRequests['bitrateRequested']);

export function encodeMessage(
  type: MessageType,
  numbers: number[],
  payload?: Uint8Array,
): Uint8Array<ArrayBuffer> {
  const fields = payload ? [...numbers, payload.length] : numbers;
  const headerLength = 1 + fields.length * Float64Array.BYTES_PER_ELEMENT;
  const message = new Uint8Array(headerLength + (payload?.length ?? 0));
  const header = new DataView(message.buffer);
  header.setUint8(0, MESSAGE_TYPES.indexOf(type));
  fields.forEach((value, index) => {
    header.setFloat64(1 + index * Float64Array.BYTES_PER_ELEMENT, value);
  });
  if (payload) message.set(payload, headerLength);
  return message;
}
