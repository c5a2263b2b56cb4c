import { fireEvent, screen } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { startLiveSession } from '../support/fake-application';
import {
  advanceTimers,
  completeHold,
  pressButton,
  pressHardwareBack,
  renderScreens,
  runAndRender,
  suppressLog,
} from './support/render-screens';

const CONFIRMATION_TITLE = 'Stop the broadcast?';

let app;
beforeEach(async () => {
  app = await startLiveSession();
});

describe('stopping', () => {
  beforeEach(() => renderScreens(app));

  test('hardware Back opens the confirmation, however often it is pressed', async () => {
    await pressHardwareBack();
    await pressHardwareBack();
    expect(screen.getByText(CONFIRMATION_TITLE)).toBeVisible();
    expect(screen).toHavePathname('/broadcast');
  });

  test('the hold must last 2 s', async () => {
    await pressButton('Stop');
    expect(getByGestureTestId('hold').config.minDurationMs).toBe(2000);
  });

  test('a completed hold leads to the figures of Session summary', async () => {
    await runAndRender(() => app.advanceTime(90_000));
    await pressButton('Stop');
    await completeHold();
    expect(screen.getByLabelText('Total live time: 1 min 30 s')).toBeVisible();
    expect(screen.getByLabelText('Fragments: 1')).toBeVisible();
  });

  test('Broadcast stays until a slow stop has finished', async () => {
    let finishStop;
    app.device.stopCapture = () => new Promise((resolve) => (finishStop = resolve));
    await pressButton('Stop');
    await completeHold();
    expect(screen.getByText('Saving the recording…')).toBeVisible();
    await runAndRender(() => finishStop());
    expect(screen.getByRole('heading', { name: 'Session summary' })).toBeVisible();
  });

  test('the long-press action of TalkBack stops the session', async () => {
    await pressButton('Stop');
    const button = screen.getByRole('button', { name: 'Stop broadcast' });
    await runAndRender(() =>
      fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } }),
    );
    expect(app.getStatus().state).toBe('ended');
  });

  test('the confirmation closes itself when left alone', async () => {
    await pressButton('Stop');
    await advanceTimers(20_000);
    expect(screen.queryByText(CONFIRMATION_TITLE)).toBeNull();
  });

  test('hardware Back leads from Session summary to Home', async () => {
    await pressButton('Stop');
    await completeHold();
    await pressHardwareBack();
    expect(screen.getByRole('heading', { name: 'Last session' })).toBeVisible();
  });
});

describe('a running session', () => {
  test('disables the Recordings button', async () => {
    await renderScreens(app);
    expect(screen.getByRole('button', { name: 'Recordings' })).toBeDisabled();
  });

  test.each(['/recordings', '/setup', '/preflight', '/unknown'])(
    'is shown when a link to %s opens the app',
    async (pathname) => {
      await renderScreens(app, pathname);
      expect(screen).toHavePathname('/broadcast');
    },
  );

  test('ignores a link that arrives while the app is open', async () => {
    const addListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    await renderScreens(app);
    const [, listener] = addListener.mock.lastCall;
    await runAndRender(() => listener({ url: 'electionwebcast://preflight' }));
    expect(screen.getAllByText('LIVE', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('reconnects and rotates with every screen unmounted and timers frozen', async () => {
    await renderScreens(app);
    screen.unmount();

    app.engine.failConnection('timeout');
    await app.advanceTime(4000);
    expect(app.engine.getCommands('connect')).toHaveLength(2);
    app.engine.acceptConnection();
    await app.advanceTime(600_000);
    app.engine.openFragment();
    await app.advanceTime();

    expect(app.session.getLatestSummary()).toMatchObject({
      state: 'live',
      reconnectCount: 1,
      fragmentIds: [expect.any(String), expect.any(String)],
    });
  });

  test('is shown again when the app is reopened', async () => {
    await renderScreens(app);
    screen.unmount();
    await renderScreens(app);
    expect(screen.getByText('LIVE')).toBeVisible();
  });

  test('survives a rendering error', async () => {
    suppressLog('error');
    let previewFails = true;
    function BroadcastPreview() {
      if (previewFails) throw new Error('preview failed');
      return null;
    }
    await renderScreens(app, '/', { BroadcastPreview });
    expect(screen.getByText(/This has not stopped the broadcast/)).toBeVisible();

    previewFails = false;
    await pressButton('Show the screen again');
    expect(screen.getByText('LIVE')).toBeVisible();
  });
});
