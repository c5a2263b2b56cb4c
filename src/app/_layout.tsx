export { ErrorScreen as ErrorBoundary } from '../screens/layout/error-screen';
export { RootLayout as default } from '../screens/layout/root-layout';

// Back reaches a screen's `usePreventRemove` only if another route lies below it in the stack.
export const unstable_settings = { anchor: 'index' };
