const FILLER_NAL_HEADER = [0, 0, 0, 1, 12];
const FILLER_BYTE = 0xff;
const RBSP_TRAILING_BITS = 0x80;

/** Frames this far apart come from fast-forward, and are not padded. */
const SPARSE_FRAME_INTERVAL_MS = 1000;

/**
 * Pads access units to a constant bit rate with filler data (ITU-T H.264, 7.3.2.7), as CBR encoders
 * do. A simple scene then loads the link and the disk like a busy one, at no cost in CPU.
 */
export class BitratePadder {
  private lastTimestampMs = -Infinity;
  /** Negative after a key frame that exceeded its share. */
  private deficitBytes = 0;

  padAccessUnit(accessUnit: Uint8Array, timestampMs: number, bitrateKbps: number): Uint8Array {
    const intervalMs = timestampMs - this.lastTimestampMs;
    this.lastTimestampMs = timestampMs;
    if (intervalMs >= SPARSE_FRAME_INTERVAL_MS) return accessUnit;

    this.deficitBytes += Math.round((bitrateKbps * intervalMs) / 8) - accessUnit.length;
    if (this.deficitBytes <= FILLER_NAL_HEADER.length) return accessUnit;

    const padded = new Uint8Array(accessUnit.length + this.deficitBytes).fill(FILLER_BYTE);
    padded.set(accessUnit);
    padded.set(FILLER_NAL_HEADER, accessUnit.length);
    padded[padded.length - 1] = RBSP_TRAILING_BITS;
    this.deficitBytes = 0;
    return padded;
  }
}
