export const preflight = {
  title: 'Preflight',
  antiFlicker: 'Anti-flicker',
  antiFlickerHint: 'applies from Start',
  antiFlickerModes: { off: 'Off', '50': '50 Hz', '60': '60 Hz', auto: 'Auto' },
  resolution: 'Resolution',
  start: 'Start broadcast',
  starting: 'Starting…',
  startFailed: 'The broadcast did not start. Close other apps that use the camera and try again.',
};
