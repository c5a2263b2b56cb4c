/**
 * React Native ends the process of a release build on a fatal error, and the broadcast with it.
 * Reported as non-fatal, the error is logged and the runtime continues.
 */
export function installErrorHandler(): void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error) => reportError(error, false));
}
