/** The wording that the screens and the printed report share. */
import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import { formatDate, formatDuration, formatTimeOfDay } from '../i18n/format';
import { formatFingerprint } from './files/fingerprint';
import { getDurationMs } from './timeline/intervals';
import { getWallTimeMs } from './timeline/moments';
import type { BoothDay, Break } from './timeline/types';
import type { HandOver } from './types';

const AXIS_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

export interface BreakLabels {
  start: string;
  end: string;
  duration: string;
  scope: string;
  cause: string;
}

/** Adds the date to a time that is not on the date of the day's start. */
export function formatDayTime(t: TFunction, day: BoothDay, wallTimeMs: number): string {
  const time = formatTimeOfDay(wallTimeMs);
  return isSameDay(wallTimeMs, day.start.wallTimeMs)
    ? time
    : `${time} (${formatDate(t, wallTimeMs)})`;
}

export function formatDateAndTime(t: TFunction, time: number | string): string {
  return `${formatDate(t, time)}, ${formatTimeOfDay(time)}`;
}

export function formatDurationMs(t: TFunction, durationMs: number): string {
  return durationMs > 0 && durationMs < 1000
    ? t('handOver.underOneSecond')
    : formatDuration(t, Math.round(durationMs / 1000));
}

export function formatBreak(t: TFunction, day: BoothDay, dayBreak: Break): BreakLabels {
  return {
    start: formatDayTime(t, day, dayBreak.start.wallTimeMs),
    end: formatDayTime(t, day, dayBreak.end.wallTimeMs),
    duration: dayBreak.causes.includes('clockSetBack')
      ? t('handOver.unknownDuration')
      : formatDurationMs(t, getDurationMs(dayBreak)),
    scope: t(`handOver.scope.${dayBreak.scope}`),
    cause: dayBreak.causes.map((cause) => t(`handOver.cause.${cause}`)).join('; '),
  };
}

/** The times at evenly spaced positions from the day's start to its end. */
export function listAxisLabels(day: BoothDay): string[] {
  return AXIS_FRACTIONS.map((fraction) =>
    formatTimeOfDay(getWallTimeMs(day, fraction * getDurationMs(day))),
  );
}

export function listDayFigures(t: TFunction, day: BoothDay): { label: string; value: string }[] {
  const { uptimePct, recordedPct, breaks } = day;
  return [
    {
      label: t('handOver.uptime'),
      value:
        uptimePct === null ? t('handOver.notStreamed') : t('units.percent', { value: uptimePct }),
    },
    { label: t('handOver.recorded'), value: t('units.percent', { value: recordedPct }) },
    { label: t('handOver.breaks'), value: String(breaks.length) },
    { label: t('handOver.dayDuration'), value: formatDurationMs(t, getDurationMs(day)) },
  ];
}

export function listDayRemarks(t: TFunction, { sessions }: BoothDay): string[] {
  const remarks = [];
  if (sessions.length > 1)
    remarks.push(t('handOver.sessionCount', { sessionCount: sessions.length }));
  if (sessions.at(-1)?.endCause === 'crashed') remarks.push(t('handOver.endedByCrash'));
  return remarks;
}

export function formatEarlierVersion(t: TFunction, handOver: HandOver): string {
  return t('handOver.earlierVersion', {
    version: handOver.version,
    time: formatDateAndTime(t, handOver.preparedAt),
    fingerprint: formatFingerprint(handOver.fingerprint),
  });
}

export function formatDayTitle(t: TFunction, day: BoothDay): string {
  return `${t('home.booth', { ...day.election })} · ${formatDate(t, day.start.wallTimeMs)}`;
}
