import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import {
  launchApplication,
  relaunchAfterKill,
  setUpApplication,
  startLiveSession,
} from '../support/fake-application';
import { createFakeServices } from '../support/fake-services';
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
