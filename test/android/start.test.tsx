import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import {
  launchApplication,
  relaunchAfterKill,
  setUpApplication,
  startLiveSession,
} from '../support/fake-application';
import { createFakeServices, INTERNAL_VOLUME } from '../support/fake-services';
import { pressButton, renderScreens, runAndRender } from './support/render-screens';

async function launchFreshInstall(permissionStatuses = {}, languageTag = 'en-IN') {
  const services = await createFakeServices();
  Object.assign(services.permissionStatuses, permissionStatuses);
  services.getLanguageTags = () => [languageTag];
  return renderScreens(await launchApplication(services));
}

async function launchAfterCrash() {
  const app = await startLiveSession();
  await app.advanceTime(10_000);
  return renderScreens(await relaunchAfterKill(app));
}

function denyDoNotDisturb({ permissionStatuses }) {
  permissionStatuses.doNotDisturb = 'denied';
}

describe('Permissions gate', () => {
  test('appears on first launch even if everything is granted', async () => {
    await launchFreshInstall();
    expect(screen.getByRole('heading', { name: 'Permissions' })).toBeVisible();
  });

  test.each(['camera', 'microphone'])('blocks Continue while the %s is denied', async (name) => {
    await launchFreshInstall({ [name]: 'denied' });
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('ignores a link to Setup while the camera is denied', async () => {
    await launchFreshInstall({ camera: 'denied' });
    await runAndRender(() => router.navigate('/setup'));
    expect(screen).toHavePathname('/');
  });

  test('leads to Setup once the camera is granted, with an optional permission skipped', async () => {
    await launchFreshInstall({ camera: 'denied', doNotDisturb: 'denied' });
    await pressButton('Grant Camera');
    await pressButton('Continue');
    expect(screen).toHavePathname('/setup');
  });

  test('says that a blocked permission is granted in Settings', async () => {
    await launchFreshInstall({ camera: 'blocked' });
    expect(screen.getByText(/Grant opens the phone’s Settings/)).toBeVisible();
  });

  test('returns when the microphone is revoked during a session', async () => {
    const app = await renderScreens(await startLiveSession());
    app.services.permissionStatuses.microphone = 'denied';
    await runAndRender(() => app.permissions.refreshStatuses());
    expect(screen.getByRole('button', { name: 'Grant Microphone' })).toBeVisible();
  });

  test('appears at a later launch while an optional permission is missing', async () => {
    await renderScreens(await setUpApplication({}, denyDoNotDisturb));
    expect(screen.getByRole('heading', { name: 'Permissions' })).toBeVisible();
  });

  test('does not hide Resume for an optional permission', async () => {
    await renderScreens(await relaunchAfterKill(await startLiveSession({}, denyDoNotDisturb)));
    expect(screen.getByRole('button', { name: 'Resume broadcast' })).toBeVisible();
  });

  test('leads to Resume after a crash that ended a one-time permission', async () => {
    const killed = await startLiveSession();
    killed.services.permissionStatuses.camera = 'denied';
    await renderScreens(await relaunchAfterKill(killed));
    await pressButton('Grant Camera');
    await pressButton('Continue');
    expect(screen.getByRole('button', { name: 'Resume broadcast' })).toBeVisible();
  });

  test('leads to footage that is on the phone before Setup is saved', async () => {
    const services = await createFakeServices();
    const path = `${INTERNAL_VOLUME.publicDirectory}/2026-04-22/07/AC1_PS2_20260422-070000.mp4`;
    services.engine.files.set(path, { sizeBytes: 1000, durationMs: 4000, finalized: true });
    const app = await launchApplication(services);
    await app.recordings.waitUntilIdle();
    await renderScreens(app);
    await pressButton('Recordings');
    expect(screen.getByTestId('fragment-row')).toBeVisible();
  });

  test('is in Hindi on a Hindi phone', async () => {
    await launchFreshInstall({}, 'hi-IN');
    expect(screen.getByRole('heading', { name: 'अनुमतियाँ' })).toBeVisible();
  });

  test('changes language when the operator returns from the language settings', async () => {
    const app = await launchFreshInstall();
    app.services.getLanguageTags = () => ['hi-IN'];
    await runAndRender(() => app.device.emitEvent('foregrounded', {}));
    expect(screen.getByRole('heading', { name: 'अनुमतियाँ' })).toBeVisible();
  });
});

describe('Home', () => {
  test('names the server without the login or path of its URL', async () => {
    await renderScreens(
      await setUpApplication({ serverUrl: 'rtmp://user:secret@ingest.example/live' }),
    );
    expect(screen.getByLabelText('Server: rtmp://ingest.example')).toBeVisible();
  });

  test.each([
    ['Preflight', '/preflight'],
    ['Setup', '/setup'],
    ['Recordings', '/recordings'],
  ])('leads to %s', async (name, pathname) => {
    await renderScreens(await setUpApplication());
    await pressButton(name);
    expect(screen).toHavePathname(pathname);
  });

  test('reports the fragments recovered after a crash', async () => {
    await launchAfterCrash();
    expect(
      screen.getByText('Previous session ended unexpectedly — 1 fragment recovered'),
    ).toBeVisible();
  });

  test('resumes the broadcast with one tap after a crash', async () => {
    await launchAfterCrash();
    await pressButton('Resume broadcast');
    expect(screen.getByText('CONNECTING')).toBeVisible();
  });

  test('opens the summary of the last session', async () => {
    await launchAfterCrash();
    await pressButton(/23 Apr 2026, 07:00:00/);
    expect(screen.getByText('Interrupted')).toBeVisible();
  });
});
