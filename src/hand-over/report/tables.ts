import type { TFunction } from 'i18next';

import { formatByteSize, formatDuration } from '../../i18n/format';
import { isIntact } from '../files/file-status';
import type { Inventory } from '../files/inventory';
import { listDayEntries } from '../timeline/booth-day';
import { formatBreak, formatDateAndTime, formatDayTime } from '../labels';
import type { BoothDay } from '../timeline/types';
import { describeEvent } from './events';
import { type Html, html, type HtmlValue } from './html';

export function renderBreakTable(t: TFunction, day: BoothDay): Html {
  if (day.breaks.length === 0) return html`<p>${t('handOver.noBreaks')}</p>`;
  const headings = t('handOver.report.columns', { returnObjects: true });
  const rows = day.breaks.map((dayBreak, index) => {
    const { start, end, duration, scope, cause } = formatBreak(t, day, dayBreak);
    return [index + 1, start, end, duration, scope, cause];
  });
  const { number, start, end, duration, scope, cause } = headings;
  return renderTable('breaks', [number, start, end, duration, scope, cause], rows);
}

export function renderEventTable(t: TFunction, day: BoothDay): Html {
  const { time, event } = t('handOver.report.columns', { returnObjects: true });
  const rows = listDayEntries(day).flatMap((entry) => {
    const description = describeEvent(t, entry);
    return description ? [[formatDayTime(t, day, Date.parse(entry.occurredAt)), description]] : [];
  });
  return renderTable('events', [time, event], rows);
}

/** Lists the fragments that are not handed over intact. */
export function renderFaultTable(t: TFunction, { files, deletedFiles }: Inventory): Html {
  const rows = [
    ...files
      .filter(({ status }) => !isIntact(status))
      .map(({ relativePath, status }) => [relativePath, t(`handOver.report.status.${status}`)]),
    ...deletedFiles.map(({ name, deletedAt }) => [
      name,
      `${t('handOver.report.status.deleted')}: ${formatDateAndTime(t, deletedAt)}`,
    ]),
  ];
  if (rows.length === 0) return html`<p>${t('handOver.report.noFaults')}</p>`;
  const { file, status } = t('handOver.report.columns', { returnObjects: true });
  return renderTable('faults', [file, status], rows);
}

export function renderFileTable(t: TFunction, { files }: Inventory): Html {
  const headings = t('handOver.report.columns', { returnObjects: true });
  const rows = files.map((file, index) => [
    index + 1,
    html`${file.relativePath}<br /><code>${file.sha256 ?? ''}</code>`,
    formatDuration(t, file.durationSec),
    formatByteSize(t, file.sizeBytes),
    html`${t(`handOver.report.status.${file.status}`)}<br />
      <small>${t(`common.storage.${file.storageTarget}`)}</small>`,
  ]);
  const { number, fileAndHash, duration, size, status } = headings;
  return renderTable('files', [number, fileAndHash, duration, size, status], rows);
}

function renderTable(id: string, headings: string[], rows: HtmlValue[][]): Html {
  const renderRow = (cells: HtmlValue[]): Html =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table id="${id}">
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
