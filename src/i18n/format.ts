import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import { BYTES_PER_GB } from '../session/constants';

const BYTES_PER_MB = 1e6;

/** The two largest units, without a trailing zero: "11 h 5 min", "10 min", "42 s". */
export function formatDuration(t: TFunction, durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const parts = [
    hours > 0 && t('units.hours', { hours }),
    minutes > 0 && t('units.minutes', { minutes }),
    hours === 0 && (seconds > 0 || minutes === 0) && t('units.seconds', { seconds }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** `HH:MM:SS`, where the hours may exceed 23. */
export function formatElapsedTime(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return [hours, minutes, seconds].map((value) => String(value).padStart(2, '0')).join(':');
}

/** In decimal units, as Android's storage settings show them. */
export function formatByteSize(t: TFunction, sizeBytes: number): string {
  const megabytes = sizeBytes / BYTES_PER_MB;
  return sizeBytes >= BYTES_PER_GB
    ? formatGigabytes(t, sizeBytes)
    : t('units.megabytes', { value: megabytes.toFixed(megabytes < 10 ? 1 : 0) });
}

/** Rounds down, so that free space below a threshold never reads as that threshold. */
export function formatGigabytes(t: TFunction, sizeBytes: number): string {
  const tenths = Math.floor((sizeBytes * 10) / BYTES_PER_GB);
  return t('units.gigabytes', { value: (tenths / 10).toFixed(1) });
}

/** Local time on the 24-hour clock, as in the overlay. */
export function formatTimeOfDay(time: Date | number | string): string {
  return lightFormat(time, 'HH:mm:ss');
}

/** The local Gregorian date with ASCII digits: "23 Apr 2026". */
export function formatDate(t: TFunction, time: Date | number | string): string {
  const date = new Date(time);
  const monthNames = t('units.monthNames', { returnObjects: true });
  return `${date.getDate()} ${monthNames[date.getMonth()]} ${date.getFullYear()}`;
}

function splitDuration(durationSec: number): Record<'hours' | 'minutes' | 'seconds', number> {
  const wholeSeconds = Math.max(0, Math.floor(durationSec));
  return {
    hours: Math.floor(wholeSeconds / 3600),
    minutes: Math.floor(wholeSeconds / 60) % 60,
    seconds: wholeSeconds % 60,
  };
}
