import { screen } from 'expo-router/testing-library';

import { SETUP_INPUT, setUpApplication } from '../support/fake-application';
import { INTERNAL_VOLUME, SD_VOLUME } from '../support/fake-services';
import {
  advanceTimers,
  fillFields,
  pressButton,
  pressControl,
  pressHardwareBack,
  renderScreens,
  runAndRender,
  suppressLog,
} from './support/render-screens';

const SCHEME_ERROR = 'The server URL must start with rtmp://, rtmps:// or srt://.';

let app;
beforeEach(async () => {
  app = await renderScreens(await setUpApplication(), '/setup');
});

describe('Save', () => {
  test('refuses an http URL with an inline error', async () => {
    await fillFields({ 'Server URL': 'http://x' });
    await pressButton('Save');
    expect(screen.getByText(SCHEME_ERROR)).toBeVisible();
    expect(app.setup.store.getState().profile.serverUrl).toBe(SETUP_INPUT.serverUrl);
  });

  test('gives the character count of a name that is too long', async () => {
    await fillFields({ State: 'कि'.repeat(41) });
    await pressButton('Save');
    expect(screen.getByText('This has 41 characters. Shorten it to 40 or fewer.')).toBeVisible();
  });

  test('stores the normalized input and leads to Preflight', async () => {
    await fillFields({ 'PS number': '०१०७', 'PS suffix': 'a' });
    await pressButton('Save');
    expect(screen.getByText('Kerala · Wayanad · AC 45 · PS 107A')).toBeVisible();
  });

  test('accepts an empty URL and key when recording only', async () => {
    await fillFields({ 'Server URL': '', 'Stream key': '' });
    await pressControl('switch', 'Record only');
    await pressButton('Save');
    expect(app.setup.store.getState().settings.streamingEnabled).toBe(false);
  });

  test('reports a failure and keeps the typed text', async () => {
    suppressLog('warn');
    app.services.secrets.setSecret = () => Promise.reject(new Error('Keystore unavailable'));
    await fillFields({ District: 'Idukki' });
    await pressButton('Save');
    expect(screen.getByText(/Nothing was saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('District')).toHaveDisplayValue('Idukki');
  });
});

describe('hardware Back', () => {
  test('leaves an unchanged form at once', async () => {
    await pressHardwareBack();
    expect(screen).toHavePathname('/');
  });

  test('keeps typed text after Keep editing', async () => {
    await fillFields({ District: 'Idukki' });
    await pressHardwareBack();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('District')).toHaveDisplayValue('Idukki');
  });

  test('leaves a changed form after Discard', async () => {
    await fillFields({ District: 'Idukki' });
    await pressHardwareBack();
    await pressButton('Discard');
    expect(screen).toHavePathname('/');
  });
});

describe('Test connection', () => {
  test('shows OK when the server accepts the stream', async () => {
    await pressButton('Test connection');
    expect(screen.getByText('OK')).toBeVisible();
  });

  test('withdraws OK when a credential changes', async () => {
    await pressButton('Test connection');
    await fillFields({ 'Stream key': 'another-key' });
    expect(screen.queryByText('OK')).toBeNull();
  });

  test('names the cause of a failure and quotes the error', async () => {
    const failure = { cause: 'certificate', message: 'certificate expired', challenged: false };
    app.engine.handlers.testConnection = () => ({ failure, challenged: false });
    await pressButton('Test connection');
    expect(screen.getByText('The server’s certificate is not trusted')).toBeVisible();
    expect(screen.getByText('For your administrator: certificate expired')).toBeVisible();
  });

  test('shows an error beside an invalid URL until it is corrected', async () => {
    await fillFields({ 'Server URL': 'http://x' });
    await pressButton('Test connection');
    expect(screen.getByText(SCHEME_ERROR)).toBeVisible();
    await fillFields({ 'Server URL': 'rtmp://x/live' });
    expect(screen.queryByText(SCHEME_ERROR)).toBeNull();
  });
});

test('the SD card is offered only while one is mounted', async () => {
  expect(screen.queryByRole('radio', { name: 'SD card' })).toBeNull();
  await runAndRender(() => app.device.changeVolumes([INTERNAL_VOLUME, SD_VOLUME]));
  await advanceTimers(2000);
  expect(screen.getByRole('radio', { name: 'SD card' })).toBeVisible();
});

test.each(['Stream key', 'Password'])('the %s is masked', (label) => {
  expect(screen.getByLabelText(label)).toHaveProp('secureTextEntry', true);
});
