import { act, render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { formatFingerprint } from '../../src/hand-over/files/fingerprint';
import { ApplicationContext } from '../../src/screens/application-context';
import { DayTimeline } from '../../src/screens/day/day-timeline';
import type { FakeApplication } from '../support/fake-application';
import { INTERNAL_VOLUME } from '../support/fake-services';
import {
  getLatestDay,
  listLatestFragments,
  prepareLatestDay,
  recordDay,
  recordTwoVolumeDay,
} from '../unit/hand-over/day-fixtures';

function renderLatestDay(app: FakeApplication) {
  render(
    <ApplicationContext value={app}>
      <I18nextProvider i18n={app.i18n}>
        <DayTimeline sessionId={getLatestDay(app).id} />
      </I18nextProvider>
    </ApplicationContext>,
  );
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

test('the directory to copy is shown as a computer shows it', async () => {
  const publicDirectory = '/storage/emulated/0/Documents/Election Webcast/Recordings';
  const volumes = [{ ...INTERNAL_VOLUME, publicDirectory }];
  renderLatestDay(await recordDay({}, ({ device }) => device.updateReadings({ volumes })));

  await pressButton('Prepare hand-over');
  expect(await screen.findByText('2026-04-23')).toBeVisible();
  expect(
    screen.getByText('Internal storage › Documents › Election Webcast › Recordings ›'),
  ).toBeVisible();
});

test('a deletion after preparing marks the hand-over as outdated', async () => {
  const app = await recordDay();
  await prepareLatestDay(app);
  renderLatestDay(app);
  expect(screen.queryByText(/The journal has new entries/)).toBeNull();

  await act(() => app.recordings.deleteFragment(listLatestFragments(app)[0].id));
  expect(screen.getByText(/The journal has new entries/)).toBeVisible();
});

test('preparing a changed day warns that the fingerprint has changed', async () => {
  const app = await recordDay();
  await prepareLatestDay(app);
  await app.recordings.deleteFragment(listLatestFragments(app)[0].id);
  renderLatestDay(app);

  await pressButton('Prepare again');
  expect(await screen.findByText(/The fingerprint has changed/)).toBeVisible();
});

test('the current fingerprint precedes the superseded one', async () => {
  const app = await recordDay();
  await prepareLatestDay(app);
  await app.recordings.deleteFragment(listLatestFragments(app)[0].id);
  const { fingerprint } = await app.handOver.prepareHandOver(getLatestDay(app).id);
  renderLatestDay(app);

  const [firstText, secondText] = screen.getAllByText(/([\dA-F]{4} ){7}[\dA-F]{4}/);
  expect(firstText).toHaveTextContent(formatFingerprint(fingerprint));
  expect(secondText).toHaveTextContent(/^Earlier version 1/);
});

test('footage on a removed card gives a warning before preparing', async () => {
  const app = await recordTwoVolumeDay();
  app.device.changeVolumes([INTERNAL_VOLUME]);
  await app.recordings.waitUntilIdle();
  renderLatestDay(app);
  expect(screen.getByText(/Put the card back/)).toBeVisible();
});

test('Next fragment steps through the fragments without a tap on the chart', async () => {
  renderLatestDay(await recordDay());
  await pressButton('Next fragment');
  await pressButton('Next fragment');
  expect(screen.getByText('AC45_PS112_20260423-071000.mp4, at 0 s')).toBeVisible();
});
