import { screen } from 'expo-router/testing-library';

import { tones } from '../../src/ui/theme';
import { startLiveSession, startRecordingSession } from '../support/fake-application';
import { INTERNAL_VOLUME, SD_VOLUME } from '../support/fake-services';
import { countRedrawsOfMetricsTick } from './support/count-redraws';
import {
  advanceTimers,
  fillFields,
  pressButton,
  pressHardwareBack,
  renderScreens,
  runAndRender,
} from './support/render-screens';

const REJECTION_TEXT = 'Server rejected credentials — contact your authority';

async function openRejectedSession() {
  const app = await renderScreens(await startRecordingSession());
  await runAndRender(() => app.engine.failConnection('credentialsRejected'));
  return app;
}

async function openSessionWithFreeBytes(freeBytes: number) {
  const app = await renderScreens(await startLiveSession());
  app.device.updateReadings({ volumes: [{ ...INTERNAL_VOLUME, freeBytes }] });
  await runAndRender(() => app.advanceTime(4000));
  return app;
}

describe('status bar', () => {
  test('shows LIVE only once the server has accepted the stream', async () => {
    const app = await renderScreens(await startRecordingSession());
    expect(screen.queryByText('LIVE')).toBeNull();
    await runAndRender(() => app.engine.acceptConnection());
    expect(screen.getByText('LIVE')).toBeVisible();
  });

  test('shows the elapsed time beside REC', async () => {
    const app = await renderScreens(await startLiveSession());
    app.clock.advanceTime(3_725_000);
    await advanceTimers(1000);
    expect(screen.getByText('01:02:05')).toBeVisible();
  });

  test('counts down to the next attempt while reconnecting', async () => {
    const app = await renderScreens(await startLiveSession());
    await runAndRender(() => app.engine.failConnection('connectionLost'));
    expect(screen.getByText('Attempt 1 in 2 s')).toBeVisible();
    app.clock.advanceTime(1000);
    await advanceTimers(1000);
    expect(screen.getByText('Attempt 1 in 1 s')).toBeVisible();
  });

  test.each([
    [1900, 'Good', tones.success],
    [1200, 'Fair', tones.warning],
    [800, 'Poor', tones.danger],
  ])('rates %d of 2000 kbps as %s, in word and colour', async (uploadKbps, label, tone) => {
    const app = await renderScreens(await startLiveSession());
    await runAndRender(() => app.advanceTime(2000, { uploadKbps, congested: true }));
    expect(screen.getByText(label)).toHaveStyle({ backgroundColor: tone.fill });
  });

  test('is all that a metrics tick redraws', async () => {
    const app = await openRejectedSession();
    const { statusBarCount, otherCount } = await countRedrawsOfMetricsTick(app);
    expect(statusBarCount).toBeGreaterThan(0);
    expect(otherCount).toBe(0);
  });
});

describe('alerts and notices', () => {
  test('an outage states its length and that recording continues', async () => {
    const app = await renderScreens(await startLiveSession());
    await runAndRender(() => app.engine.failConnection('connectionLost'));
    app.clock.advanceTime(4 * 60_000);
    await advanceTimers(1000);
    expect(screen.getByText('Not live for 4 min.')).toBeVisible();
    expect(screen.getByText(/^Still recording\./)).toBeVisible();
  });

  test('an outage is stated in Hindi on a Hindi phone', async () => {
    const app = await startLiveSession({}, (services) => (services.getLanguageTags = () => ['hi']));
    await renderScreens(app);
    await runAndRender(() => app.engine.failConnection('connectionLost'));
    expect(screen.getByText('कुछ सेकंड से लाइव नहीं है।')).toBeVisible();
  });

  test('low storage shows a toast with the free space', async () => {
    await openSessionWithFreeBytes(1.5e9);
    expect(screen.getByText('Storage is low: 1.5 GB left')).toBeOnTheScreen();
  });

  test('critical storage removes REC and says that streaming continues', async () => {
    await openSessionWithFreeBytes(0.4e9);
    expect(screen.queryByText('REC')).toBeNull();
    expect(screen.getByText(/^Still streaming\./)).toBeVisible();
  });

  test('nothing is called safe when neither stream nor recording runs', async () => {
    const app = await openSessionWithFreeBytes(0.4e9);
    await runAndRender(() => app.engine.failConnection('connectionLost'));
    expect(screen.getByText('Nothing is being streamed or recorded')).toBeVisible();
    expect(screen.queryByText(/Still/)).toBeNull();
  });

  test('LIVE is not shown while the connection carries neither picture nor sound', async () => {
    const app = await renderScreens(await startLiveSession());
    await runAndRender(() => app.engine.updateStatus({ videoActive: false, audioActive: false }));
    expect(screen.queryByText('LIVE')).toBeNull();
    expect(screen.getByText('NOT LIVE')).toBeVisible();
  });

  test('removing the SD card shows a notice', async () => {
    const app = await startLiveSession({ storageTarget: 'sd' }, ({ device }) =>
      device.changeVolumes([INTERNAL_VOLUME, SD_VOLUME]),
    );
    await renderScreens(app);
    await runAndRender(() => app.device.changeVolumes([INTERNAL_VOLUME]));
    expect(screen.getByText('SD card removed')).toBeOnTheScreen();
  });
});

describe('after the server rejects the credentials', () => {
  test('the banner shows while REC stays on', async () => {
    await openRejectedSession();
    expect(screen.getByText(REJECTION_TEXT)).toBeVisible();
    expect(screen.getByText('REC')).toBeVisible();
  });

  test('Try again connects once more', async () => {
    const app = await openRejectedSession();
    await pressButton('Try again');
    expect(app.engine.getCommands('connect')).toHaveLength(2);
  });

  test('Fix credentials connects with the new key without stopping the recording', async () => {
    const app = await openRejectedSession();
    await pressButton('Fix credentials');
    await fillFields({ 'Stream key': 'corrected-key' });
    await pressButton('Save and connect');
    expect(app.engine.getCommands('connect').at(-1).endpoint.streamName).toBe('corrected-key');
    expect(app.engine.getCommands('stopRecording')).toEqual([]);
  });

  test('hardware Back asks before discarding typed credentials', async () => {
    await openRejectedSession();
    await pressButton('Fix credentials');
    await fillFields({ 'Stream key': 'corrected-key' });
    await pressHardwareBack();
    await pressButton('Discard');
    expect(screen.getByText(REJECTION_TEXT)).toBeVisible();
  });
});
