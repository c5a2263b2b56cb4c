import { screen } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { setUpApplication } from '../support/fake-application';
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  renderScreens,
  suppressLog,
} from './support/render-screens';

async function openPreflight(...options: Parameters<typeof setUpApplication>) {
  return renderScreens(await setUpApplication(...options), '/preflight');
}

test('Start captures with the chosen camera, torch, anti-flicker and resolution', async () => {
  const app = await openPreflight();
  await pressButton('Switch camera');
  await pressControl('switch', 'Torch');
  await pressControl('radio', '50 Hz');
  await pressControl('radio', '1080p');
  await pressButton('Start broadcast');
  expect(app.device.captureConfig).toMatchObject({
    cameraSettings: { camera: 'front', torchOn: true, antiFlicker: '50' },
    height: 1080,
  });
});

test('the preview releases the camera before the session starts', async () => {
  const events = [];
  function PreflightCamera() {
    useEffect(() => () => void events.push('camera released'), []);
    return null;
  }
  const app = await renderScreens(await setUpApplication(), '/preflight', { PreflightCamera });
  app.session.store.subscribe(({ state }) => events.push(state));
  await pressButton('Start broadcast');
  expect(events.slice(0, 2)).toEqual(['camera released', 'starting']);
});

test('hardware Back releases the camera', async () => {
  await openPreflight();
  await pressHardwareBack();
  expect(screen.queryByTestId('preflight-camera', { includeHiddenElements: true })).toBeNull();
});

test('a missing network is a warning that does not block Start', async () => {
  await openPreflight({}, ({ device }) => device.updateReadings({ networkType: 'none' }));
  expect(screen.getByLabelText(/^Network: Warning/)).toBeVisible();
  await pressButton('Start broadcast');
  expect(screen).toHavePathname('/broadcast');
});

test('tapping the battery optimisation warning requests the exemption', async () => {
  await openPreflight({}, (services) => (services.permissionStatuses.batteryExemption = 'denied'));
  await pressButton(/^Battery optimisation: Warning/);
  expect(screen.getByLabelText(/^Battery optimisation: Ready/)).toBeVisible();
});

test('turning the overlay off hides the election line and keeps the timestamp', async () => {
  await openPreflight({ overlayEnabled: false });
  expect(screen.queryByText(/Wayanad/)).toBeNull();
  expect(screen.getByText('2026-04-23 07:00:00')).toBeVisible();
});

test('a failed start is reported on Preflight', async () => {
  suppressLog('warn');
  suppressLog('error');
  const app = await openPreflight();
  app.engine.handlers.startSession = () => Promise.reject(new Error('engine unavailable'));
  await pressButton('Start broadcast');
  expect(screen.getByText(/The broadcast did not start/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start broadcast' })).toBeEnabled();
});
