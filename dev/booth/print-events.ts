import type { Booth } from './booth';

export function printEvent(event: string, fields: object): void {
  process.stdout.write(`${JSON.stringify({ event, ...fields })}\n`);
}

/** Prints the session's progress to standard output, one JSON object per line. */
export function printSessionEvents({ application, host }: Booth): void {
  application.session.store.subscribe(({ state, metrics, alerts }, previous) => {
    if (state !== previous.state) printEvent('stateChanged', { state });
    if (metrics && metrics !== previous.metrics) {
      printEvent('metrics', { uploadKbps: metrics.uploadKbps, quality: metrics.quality });
    }
    for (const alert of alerts) {
      if (!previous.alerts.includes(alert)) printEvent('alert', { alert });
    }
  });
  host.addListener('fragmentClosed', ({ path }) => printEvent('fragmentClosed', { path }));
  host.addListener('error', ({ code, cause, message }) => {
    printEvent('error', { code, cause, message });
  });
}
