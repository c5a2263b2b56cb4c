import { decodePercentEncoding } from './percent-encoding';

export interface SrtOptions {
  streamId: string | null;
  passphrase: string | null;
  latencyMs: number;
}

export type SrtOptionError = 'srtMode' | 'srtPlayback' | 'srtPassphrase' | 'srtLatency';

/** Leaves time for several retransmissions on a cellular link, which libsrt's 120 ms does not. */
const DEFAULT_LATENCY_MS = 1500;

/**
 * libsrt's tools write `latency` in milliseconds and FFmpeg in microseconds. A useful latency is at
 * least 20 ms and below 20 s, so the two ranges meet at this value and do not overlap.
 */
const LATENCY_UNIT_THRESHOLD = 20_000;

/** The range that libsrt accepts for `SRTO_PASSPHRASE`. */
const MIN_PASSPHRASE_BYTES = 10;
const MAX_PASSPHRASE_BYTES = 80;

/** The URL options of FFmpeg's `libsrt` protocol and of `srt-live-transmit`. */
const OPTION_NAMES = `
  adapter bind congestion connect_timeout conntimeo cryptomode drifttracer enforced_encryption
  enforcedencryption fc ffs inputbw iptos ipttl ipv6only kmpreannounce kmrefreshrate latency linger
  listen_timeout lossmaxttl maxbw messageapi mininputbw minversion mode mss nakreport oheadbw
  packetfilter passphrase payload_size payloadsize pbkeylen peeridletimeo peerlatency pkt_size port
  rcvbuf rcvlatency recv_buffer_size retransmitalgo send_buffer_size smoother sndbuf snddropdelay
  srt_streamid streamid timeout tlpktdrop transtype tsbpd tsbpddelay tsbpdmode`
  .trim()
  .split(/\s+/);

/**
 * An `&` that no option name follows is part of a stream id or passphrase. A URL that was copied
 * from the source of a web page or an e-mail has `&amp;`.
 */
const OPTION_SEPARATOR = new RegExp(`&(?:amp;)?(?=(?:${OPTION_NAMES.join('|')})=|$)`, 'i');

const FREE_TEXT_OPTION = /^(streamid|srt_streamid|passphrase)=/i;

/** A server accepts and acknowledges a caller with such an id, but publishes nothing that it sends. */
export function isPlaybackStreamId(streamId: string): boolean {
  return /^(read:|#!::(.*,)?m=request(,|$))/.test(streamId);
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Parses the text after the `?` of an `srt://` URL. Options without an effect here are ignored. */
export function parseSrtOptions(query: string): SrtOptions | { error: SrtOptionError } {
  const options = splitOptions(query);

  const mode = options.get('mode')?.toLowerCase() ?? 'caller';
  if (mode !== 'caller' && mode !== 'client') return { error: 'srtMode' };

  const rawPassphrase = options.get('passphrase');
  const passphrase = rawPassphrase ? decodePercentEncoding(rawPassphrase) : null;
  if (passphrase !== null && !isValidPassphrase(passphrase)) return { error: 'srtPassphrase' };

  const latencyMs = parseLatencyMs(options.get('peerlatency') ?? options.get('latency'));
  if (latencyMs === null) return { error: 'srtLatency' };

  const rawStreamId = options.get('streamid') ?? options.get('srt_streamid');
  const streamId = rawStreamId ? decodeStreamId(rawStreamId) : null;
  if (streamId !== null && isPlaybackStreamId(streamId)) return { error: 'srtPlayback' };
  return { streamId, passphrase, latencyMs };
}

function splitOptions(query: string): Map<string, string> {
  const options = new Map<string, string>();
  for (const option of query.split(OPTION_SEPARATOR)) {
    // After any other value, an `&` starts an option that is not in `OPTION_NAMES`.
    const pattern = FREE_TEXT_OPTION.test(option) ? /^(\w+)=(.+)/ : /^(\w+)=([^&]+)/;
    const [, name, value] = pattern.exec(option) ?? [];
    if (name && value) options.set(name.toLowerCase(), value);
  }
  return options;
}

function isValidPassphrase(passphrase: string): boolean {
  const byteCount = countUtf8Bytes(passphrase);
  return byteCount >= MIN_PASSPHRASE_BYTES && byteCount <= MAX_PASSPHRASE_BYTES;
}

function parseLatencyMs(text: string | undefined): number | null {
  if (text === undefined) return DEFAULT_LATENCY_MS;
  if (!/^\d+$/.test(text)) return null;
  const value = Number(text);
  const latencyMs = value < LATENCY_UNIT_THRESHOLD ? value : Math.round(value / 1000);
  return latencyMs <= LATENCY_UNIT_THRESHOLD ? latencyMs : null;
}

/** A literal `#` shows that the id was not percent-encoded, so any `%` in it is literal too. */
function decodeStreamId(rawStreamId: string): string {
  return rawStreamId.includes('#') ? rawStreamId : decodePercentEncoding(rawStreamId);
}
