/** FFmpeg as the source of test clips and as the test oracle for the engine's output. */
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { findProgram } from '../../dev/prerequisites';
import { PROJECT_DIRECTORY } from '../../dev/project-directory';

const CLIP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'target/clips');
const TIMESCALE = 90_000;
const KEEP_TIMESTAMPS = ['-enc_time_base:v', `1/${TIMESCALE}`, '-fps_mode', 'passthrough'];

interface ClipOptions {
  bitrateKbps?: number;
  durationSec?: number;
  size?: string;
  frameRate?: number;
  bFrameCount?: number;
  /** The name of an FFmpeg video source. */
  scene?: string;
}

interface Packet {
  ptsSec: number;
  dtsSec: number;
  /** The byte offset in the file. */
  position: number;
  sizeBytes: number;
  isKeyFrame: boolean;
  hash: string;
}

export function runProgram(name: 'ffmpeg' | 'ffprobe', args: string[]) {
  return promisify(execFile)(findProgram(name), ['-v', 'error', ...args], { maxBuffer: 2 ** 28 });
}

/** Returns the path of a cached H.264 + AAC clip: constant bit rate, a key frame every 2 s. */
export async function createClip(options: ClipOptions = {}): Promise<string> {
  const {
    bitrateKbps = 1000,
    durationSec = 8,
    size = '640x360',
    frameRate = 30,
    bFrameCount = 0,
    scene = 'testsrc2',
  } = options;
  const name = [scene, size, frameRate, bitrateKbps, durationSec, bFrameCount].join('-');
  const clipPath = path.join(CLIP_DIRECTORY, `${name}.mp4`);
  if (existsSync(clipPath)) return clipPath;

  mkdirSync(CLIP_DIRECTORY, { recursive: true });
  const partialPath = `${clipPath}.${process.pid}`;
  const rate = `${bitrateKbps}k`;
  await runProgram('ffmpeg', [
    ...['-f', 'lavfi', '-i', `${scene}=size=${size}:rate=${frameRate},noise=alls=12:allf=t`],
    ...['-f', 'lavfi', '-i', 'anoisesrc=sample_rate=48000:amplitude=0.1:seed=1'],
    ...['-t', `${durationSec}`, '-c:v', 'libx264', '-preset', 'superfast', '-pix_fmt', 'yuv420p'],
    ...['-g', `${2 * frameRate}`, '-sc_threshold', '0', '-bf', `${bFrameCount}`],
    ...['-b:v', rate, '-maxrate', rate, '-bufsize', rate, '-c:a', 'aac', '-b:a', '64k'],
    ...['-f', 'mp4', '-y', partialPath],
  ]);
  renameSync(partialPath, clipPath);
  return clipPath;
}

/** Decodes every frame. Returns what FFmpeg reported, which is empty for a valid file. */
export async function getDecodeErrors(mediaPath: string): Promise<string> {
  const output = [...KEEP_TIMESTAMPS, '-f', 'null', '-'];
  const { stderr } = await runProgram('ffmpeg', ['-i', mediaPath, ...output]);
  return stderr;
}

/** Each decoded picture's presentation time and MD5, in presentation order. */
export async function decodePictures(mediaPath: string) {
  const output = ['-an', ...KEEP_TIMESTAMPS, '-max_error_rate', '1', '-f', 'framemd5', '-'];
  const { stdout } = await runProgram('ffmpeg', ['-copyts', '-i', mediaPath, ...output]);
  return Array.from(stdout.matchAll(/^0,[^,]*,([^,]*),.*([0-9a-f]{32})$/gm), ([, pts, hash]) => ({
    ptsSec: Number(pts) / TIMESCALE,
    hash: hash!,
  }));
}

export async function hashPictures(mediaPath: string): Promise<string[]> {
  return (await decodePictures(mediaPath)).map((picture) => picture.hash);
}

/** One track's packets, in file order. */
export async function readPackets(mediaPath: string, track: 'video' | 'audio'): Promise<Packet[]> {
  const { stdout } = await runProgram('ffprobe', [
    ...['-select_streams', track === 'video' ? 'v' : 'a', '-show_data_hash', 'MD5', '-of', 'json'],
    ...['-show_entries', 'packet=pts_time,dts_time,pos,size,flags,data_hash', mediaPath],
  ]);
  type Field = 'pts_time' | 'dts_time' | 'pos' | 'size' | 'flags' | 'data_hash';
  return JSON.parse(stdout).packets.map((packet: Record<Field, string>) => ({
    ptsSec: Number(packet.pts_time),
    dtsSec: Number(packet.dts_time),
    position: Number(packet.pos),
    sizeBytes: Number(packet.size),
    isKeyFrame: packet.flags.startsWith('K'),
    hash: packet.data_hash,
  }));
}

/** The duration that the file states. */
export async function readDurationSec(mediaPath: string): Promise<number> {
  const args = ['-show_entries', 'format=duration', '-of', 'csv=p=0', mediaPath];
  return Number((await runProgram('ffprobe', args)).stdout);
}
