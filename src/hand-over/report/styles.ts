import { html } from './html';

export const REPORT_STYLES = html`<style>
  @page {
    size: A4;
    margin: 14mm 14mm 18mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
    }
  }
  body {
    max-width: 182mm;
    margin: 0 auto;
    color: #000;
    background: #fff;
    font:
      9.5pt/1.45 'Noto Sans',
      'Nirmala UI',
      sans-serif;
    font-variant-numeric: tabular-nums;
  }
  @media screen {
    body {
      padding: 16px;
    }
  }
  h1,
  h2,
  header p,
  .figures b {
    font-family: 'Noto Serif', 'Noto Serif Devanagari', Georgia, serif;
  }
  header {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    align-items: baseline;
    border-bottom: 3pt double;
  }
  h1 {
    margin: 0;
    font-size: 18pt;
  }
  header p {
    font-size: 12pt;
    font-weight: bold;
  }
  h2 {
    margin: 11pt 0 3pt;
    font-size: 11.5pt;
    break-after: avoid;
  }
  p {
    margin: 3pt 0;
  }
  small,
  dt,
  th,
  .axis {
    font-size: 8pt;
    color: #333;
  }
  code {
    font:
      7.5pt 'DejaVu Sans Mono',
      Consolas,
      monospace;
    overflow-wrap: anywhere;
  }
  .fingerprint {
    margin-top: 10pt;
    padding: 5pt;
    border: 1.5pt solid;
    text-align: center;
  }
  #fingerprint {
    display: block;
    font-size: 17pt;
    font-weight: bold;
  }
  .columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(70mm, 1fr));
    column-gap: 8mm;
  }
  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    margin: 0;
  }
  dt,
  dd {
    margin: 0;
    padding: 2pt 0;
    border-top: 0.5pt solid #aaa;
    line-height: 14pt;
  }
  dd {
    padding-left: 8pt;
    text-align: right;
    overflow-wrap: anywhere;
  }
  ul {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    margin: 0;
    padding: 0;
    list-style: none;
  }
  .figures b {
    font-size: 14pt;
  }
  .timeline {
    display: block;
    width: 100%;
    height: 11mm;
    margin-top: 4pt;
    border-bottom: 1pt solid;
  }
  .legend {
    justify-content: start;
    column-gap: 14pt;
    margin-top: 3pt;
    font-size: 8.5pt;
  }
  .legend svg {
    width: 9pt;
    height: 9pt;
    border-bottom: 0.5pt solid;
  }
  rect {
    shape-rendering: crispEdges;
  }
  .live {
    fill: #8fcf9f;
  }
  .liveOnly {
    fill: #8f84d6;
  }
  .recordingOnly {
    fill: #d98e04;
  }
  .nothingCaptured {
    fill: #a11d16;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-size: 9pt;
  }
  th {
    border-bottom: 1pt solid #000;
    text-align: left;
  }
  td {
    border-bottom: 0.5pt solid #aaa;
    vertical-align: top;
  }
  th,
  td {
    padding: 2pt 8pt 2pt 0;
  }
  tr,
  .signatures {
    break-inside: avoid;
  }
  #events td:first-child {
    width: 24%;
  }
  #files {
    font-size: 8pt;
    line-height: 1.3;
  }
  #files td:is(:nth-child(3), :nth-child(4)),
  #breaks td:nth-child(4) {
    white-space: nowrap;
  }
  .signatures .columns p {
    margin: 0;
    padding-top: 12pt;
    border-bottom: 0.5pt dotted;
    font-size: 8pt;
  }
  .annex {
    break-before: page;
  }
</style>`;
