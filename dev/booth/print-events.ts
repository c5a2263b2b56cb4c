import type { Booth } from './booth';

export function printEvent(event: string, fields: object): void {
  process.stdout.write(`${JSON.stringify({ event, ...fields })}\n`);
}

/** Prints the session's progress to standard output, one JSON object per line. */
export function printSessionEvents({ application, host }: Booth): void {
  const { store } = application.session;
  store.subscribe(({ state, alerts }, previous) => {
    if (state !== previous.state) printEvent('stateChanged', { state });
    for (const alert of alerts) {
      if (!previous.alerts.includes(alert)) printEvent('alert', { alert });
    }
  });

  // A microtask runs after the session's own listener has updated the store.
  host.addListener('metrics', () =>
    queueMicrotask(() => {
      const { metrics } = store.getState();
      if (metrics)
        printEvent('metrics', { uploadKbps: metrics.uploadKbps, quality: metrics.quality });
    }),
  );
  host.addListener('error', ({ code, cause, message }) =>
    queueMicrotask(() => {
      // The session ignores a refusal while it is still looking for the server's login form.
      const isReported = code === 'storage' || store.getState().outage?.lastFailure.cause === cause;
      if (isReported) printEvent('error', { code, cause, message });
    }),
  );
  host.addListener('fragmentClosed', ({ path }) => printEvent('fragmentClosed', { path }));
}
