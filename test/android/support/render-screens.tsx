import { afterEach, jest } from '@jest/globals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { toast } from 'sonner-native';

import type { CameraViews } from '../../../src/camera-views';
import { Providers } from '../../../src/screens/layout/providers';
import { type FakeApplication, flushPromises } from '../../support/fake-application';

const CAMERA_VIEWS: CameraViews = {
  PreflightCamera: (props) => <View testID="preflight-camera" {...props} />,
  BroadcastPreview: () => <View testID="broadcast-preview" />,
};

afterEach(() => {
  // Toasts are held in a module-level store, so they would appear in the next test.
  act(() => void toast.dismiss());
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Mounts the real routes, and switches to fake timers. */
export async function renderScreens(
  app: FakeApplication,
  initialUrl = '/',
  cameraViews: Partial<CameraViews> = {},
) {
  await app.recordings.waitUntilIdle();
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <Providers application={app} cameraViews={{ ...CAMERA_VIEWS, ...cameraViews }}>
        {children}
      </Providers>
    ),
  });
  await act(flushPromises);
  return app;
}

/** Runs `action`, then lets the resulting promises and renders finish. */
export async function runAndRender(action: () => unknown) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);

export const pressHardwareBack = () =>
  runAndRender(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const advanceTimers = (durationMs: number) =>
  runAndRender(() => jest.advanceTimersByTime(durationMs));

/** Android times the hold natively. This reports a hold that lasted long enough. */
export const completeHold = () =>
  runAndRender(() => fireGestureHandler(getByGestureTestId('hold')));

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await runAndRender(() => fireEvent.changeText(screen.getByLabelText(label), value));
  }
}

/** Silences the log entry of an action that a test causes to fail. */
export function suppressLog(level: 'warn' | 'error') {
  jest.spyOn(console, level).mockImplementation(() => {});
}
