/** The product's numbers. Network deadlines are `LINK_TIMEOUTS` in `link/endpoint.ts`. */

export const METRICS_INTERVAL_MS = 2000;
export const INACTIVITY_TIMEOUT_MS = 3000;
/** Time allowed for a directory probe, a track's first frame or a recording's first write. */
export const STARTUP_TIMEOUT_MS = 6000;
/** Time allowed for closing the last fragment before the session ends without waiting for it. */
export const STOP_TIMEOUT_MS = 10_000;
/** Time that the launch waits for the volumes, and for the repairs. A stalled card blocks both. */
export const LAUNCH_STEP_TIMEOUT_MS = 10_000;
export const MIN_CLOCK_JUMP_MS = 2000;

export const FRAME_RATE = 30;
export const KEY_FRAME_INTERVAL_SEC = 2;
export const AUDIO_BITRATE_KBPS = 64;

export const FRAGMENT_DURATION_MS = 600_000;
export const FLUSH_INTERVAL_MS = 100;
export const SYNC_INTERVAL_MS = 1500;
/** A shorter gap between two fragments is timestamp error, not an interruption. */
export const MIN_RECORDING_GAP_MS = 500;

export const MAX_BACKLOG_MS = 2000;
export const MIN_BITRATE_RATIO = 0.5;
export const GOOD_UPLOAD_RATIO = 0.9;
export const FAIR_UPLOAD_RATIO = 0.5;

export const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 30_000;
export const RETRY_JITTER_RATIO = 0.2;
/** This many consecutive ambiguous refusals raise `serverRefusing`. */
export const REFUSAL_ALERT_COUNT = 3;

/** Decimal, as in Android's own storage settings. */
export const BYTES_PER_GB = 1e9;
export const LOW_STORAGE_NOTICE_INTERVAL_MS = 15 * 60_000;
/** After a critical stop, recording resumes above this multiple of the critical level. */
export const STORAGE_RESUME_FACTOR = 2;

export const LOW_BATTERY_PCT = 20;
/** Android's `THERMAL_STATUS_SEVERE`. */
export const HOT_THERMAL_STATUS = 3;
