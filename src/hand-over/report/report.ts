import type { i18n } from 'i18next';

import { formatFingerprint } from '../files/fingerprint';
import { formatDayTitle, listDayRemarks } from '../labels';
import { html } from './html';
import {
  renderBoothDetails,
  renderDeviceDetails,
  renderFingerprint,
  renderSignatureFields,
  type ReportData,
} from './sections';
import { REPORT_STYLES } from './styles';
import { renderBreakTable, renderEventTable, renderFaultTable, renderFileTable } from './tables';
import { renderTimelineFigure } from './timeline-figure';

/** A self-contained page: it has no script and loads nothing. */
export function renderReport({ t, language }: i18n, data: ReportData): string {
  const { day, inventory, handOver } = data;
  const subject = formatDayTitle(t, day);
  const unrelatedCount = inventory.unrelatedPaths.length;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('handOver.report.title')} · ${subject}</title>
        ${REPORT_STYLES}
        <style>
          @page {
            @bottom-left {
              content: '${subject} · ${formatFingerprint(handOver.fingerprint)}';
              font: 8pt sans-serif;
            }
          }
        </style>
      </head>
      <body>
        <header>
          <h1>${t('handOver.report.title')}</h1>
          <p>${subject}</p>
        </header>
        ${renderFingerprint(t, data)}
        <div class="columns">
          <section>
            <h2>1. ${t('handOver.report.booth')}</h2>
            ${renderBoothDetails(t, data)}
          </section>
          <section>
            <h2>2. ${t('handOver.report.device')}</h2>
            ${renderDeviceDetails(t, data)}
          </section>
        </div>
        <h2>3. ${t('handOver.timeline')}</h2>
        ${renderTimelineFigure(t, day)}
        ${listDayRemarks(t, day).map((remark) => html`<p>${remark}</p>`)}
        <h2>4. ${t('handOver.breaks')}</h2>
        ${renderBreakTable(t, day)}
        <h2>5. ${t('handOver.report.faults')}</h2>
        ${renderFaultTable(t, inventory)}
        <section class="signatures">
          <h2>6. ${t('handOver.report.signatures')}</h2>
          <div class="columns">
            ${renderSignatureFields(t, t('handOver.report.handedOverBy'))}
            ${renderSignatureFields(t, t('handOver.report.receivedBy'))}
          </div>
          <p><small>${t('handOver.report.limits')}</small></p>
        </section>
        <section class="annex">
          <h2>${t('handOver.report.events')}</h2>
          ${renderEventTable(t, day)}
          <h2>${t('handOver.report.files')}</h2>
          <p>${t('handOver.report.manifestHash')} <code>${handOver.fingerprint}</code></p>
          ${unrelatedCount > 0 && html`<p>${t('handOver.report.unrelated', { count: unrelatedCount })}</p>`}
          ${renderFileTable(t, inventory)}
        </section>
      </body>
    </html>`.markup;
}
