import { readFile } from 'node:fs/promises';

import { getDecodeErrors, runProgram } from '../../support/media';
import { type FrameNumber, parseFrameNumber, type Track } from './numbered-clip';

interface RecordedFrame extends FrameNumber {
  track: Track;
  /** Presentation time within the file. */
  positionMs: number;
}

/** A fragment file as FFmpeg reads it. */
export interface Footage {
  path: string;
  sizeBytes: number;
  durationMs: number;
  frames: RecordedFrame[];
  decodeErrors: string;
  /** True if the index lists every packet, which Android's players need in order to seek. */
  isIndexed: boolean;
  /** The position of the key frame that a seek to the middle gives, or null if it gives none. */
  seekResultMs: number | null;
}

interface ProbeOutput {
  packets: { codec_type: Track; pts_time: string; pos: string; size: string; flags: string }[];
  streams: { nb_frames?: string }[];
  format: { duration: string };
}

export async function readFootage(path: string): Promise<Footage> {
  const [bytes, { packets, streams, format }, decodeErrors] = await Promise.all([
    readFile(path),
    probeFile(path),
    getDecodeErrors(path),
  ]);
  const frames = packets.flatMap((packet) => {
    const offset = Number(packet.pos);
    const number = parseFrameNumber(bytes.subarray(offset, offset + Number(packet.size)));
    const positionMs = Number(packet.pts_time) * 1000;
    return number ? [{ ...number, track: packet.codec_type, positionMs }] : [];
  });
  const indexedCount = streams.reduce((total, stream) => total + Number(stream.nb_frames), 0);
  const durationMs = Number(format.duration) * 1000;
  return {
    path,
    sizeBytes: bytes.length,
    durationMs,
    frames,
    decodeErrors,
    isIndexed: indexedCount === packets.length,
    seekResultMs: await seekToKeyFrame(path, durationMs / 2),
  };
}

async function seekToKeyFrame(path: string, positionMs: number): Promise<number | null> {
  const options = ['-select_streams', 'v', '-read_intervals', `${positionMs / 1000}%+#1`];
  const [packet] = (await probeFile(path, options)).packets;
  return packet?.flags.startsWith('K') ? Number(packet.pts_time) * 1000 : null;
}

async function probeFile(path: string, options: string[] = []): Promise<ProbeOutput> {
  const entries = 'packet=codec_type,pts_time,pos,size,flags:stream=nb_frames:format=duration';
  const args = [...options, '-show_entries', entries, '-of', 'json=compact=1', path];
  return JSON.parse((await runProgram('ffprobe', args)).stdout);
}
