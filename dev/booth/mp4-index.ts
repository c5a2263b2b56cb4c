import { fstatSync, readSync } from 'node:fs';

import { createFile, type ISOFile, MP4BoxBuffer, type Sample, type Track } from 'mp4box';

interface TrackIndex {
  samples: Sample[];
  /** The length of one unit of the samples' times. */
  tickUs: number;
  durationUs: number;
  /** The media time at which presentation starts: B-frame delay, or AAC priming. */
  mediaStartUs: number;
  bitrateKbps: number;
}

interface Mp4Index {
  video: TrackIndex;
  parameterSets: Uint8Array[];
  nalLengthSize: number;
  audio: TrackIndex;
  audioSpecificConfig: Uint8Array;
  sampleRate: number;
}

const READ_BLOCK_BYTES = 1024 * 1024;
// Descriptor tags of ISO/IEC 14496-1, 7.2.2.1.
const DECODER_CONFIG_TAG = 4;
const DECODER_SPECIFIC_INFO_TAG = 5;

/** Returns null unless the open file is an MP4 with H.264 and AAC samples. */
export function readMp4Index(descriptor: number): Mp4Index | null {
  const file = parseBoxes(descriptor);
  const tracks = file.moov ? file.getInfo().tracks.filter((track) => track.nb_samples > 0) : [];
  const videoTrack = tracks.find((track) => track.codec.startsWith('avc'));
  const audioTrack = tracks.find((track) => track.codec.startsWith('mp4a.40'));
  const avcC = file.getBox('avcC');
  const esds = file.getBox('esds');
  if (!videoTrack || !audioTrack?.audio || !avcC || !esds) return null;

  return {
    video: indexTrack(file, videoTrack),
    parameterSets: [...avcC.SPS, ...avcC.PPS].map((parameterSet) => parameterSet.data),
    nalLengthSize: avcC.lengthSizeMinusOne + 1,
    audio: indexTrack(file, audioTrack),
    audioSpecificConfig: esds.esd
      .findDescriptor(DECODER_CONFIG_TAG)
      .findDescriptor(DECODER_SPECIFIC_INFO_TAG).data,
    sampleRate: audioTrack.audio.sample_rate,
  };
}

/** The result is shorter than `size` at the end of the file. */
export function readRange(descriptor: number, range: { offset: number; size: number }): Buffer {
  const buffer = Buffer.allocUnsafe(range.size);
  return buffer.subarray(0, readSync(descriptor, buffer, { position: range.offset }));
}

function parseBoxes(descriptor: number): ISOFile {
  const file = createFile();
  const sizeBytes = fstatSync(descriptor).size;
  for (let offset = 0; offset < sizeBytes;) {
    const block = new Uint8Array(readRange(descriptor, { offset, size: READ_BLOCK_BYTES }));
    // The parser returns the offset that it needs next, which skips the media data.
    const requestedOffset = file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(block.buffer, offset));
    offset = Math.max(requestedOffset, offset + block.length);
  }
  return file;
}

function indexTrack(file: ISOFile, track: Track): TrackIndex {
  const tickUs = 1e6 / track.timescale;
  const firstEdit = track.edits?.find((edit) => edit.media_time >= 0);
  return {
    samples: file.getTrackSamplesInfo(track.id),
    tickUs,
    durationUs: track.samples_duration * tickUs,
    mediaStartUs: (firstEdit?.media_time ?? 0) * tickUs,
    bitrateKbps: track.bitrate / 1000,
  };
}
