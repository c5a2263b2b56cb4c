import type { TFunction } from 'i18next';

import { formatDurationMs, listAxisLabels, listDayFigures } from '../labels';
import { layOutBars, STATE_HEIGHT_PCT } from '../timeline/bars';
import { sumStateDurations } from '../timeline/segments';
import type { BoothDay, CaptureState } from '../timeline/types';
import { type Html, html } from './html';

/** Drawn as SVG, because browsers leave CSS backgrounds out of a printed page. */
export function renderTimelineFigure(t: TFunction, day: BoothDay): Html {
  const bars = layOutBars(day).map(({ state, leftPct, widthPct }) =>
    renderBar(state, leftPct, widthPct),
  );
  const legend = sumStateDurations(day.segments).map(
    ({ state, durationMs }) =>
      html`<li>
        <svg>${renderBar(state, 0, 100)}</svg>
        ${t(`handOver.state.${state}`)}: <b>${formatDurationMs(t, durationMs)}</b>
      </li>`,
  );
  return html`<ul class="figures">
      ${listDayFigures(t, day).map(({ label, value }) => html`<li><b>${value}</b> ${label}</li>`)}
    </ul>
    <svg class="timeline" role="img" aria-label="${t('handOver.timeline')}">${bars}</svg>
    <ul class="axis">
      ${listAxisLabels(day).map((label) => html`<li>${label}</li>`)}
    </ul>
    <ul class="legend">
      ${legend}
    </ul>`;
}

function renderBar(state: CaptureState, leftPct: number, widthPct: number): Html {
  const heightPct = STATE_HEIGHT_PCT[state];
  return html`<rect
    class="${state}"
    x="${leftPct}%"
    y="${100 - heightPct}%"
    width="${widthPct}%"
    height="${heightPct}%"
  />`;
}
