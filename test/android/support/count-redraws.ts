import { screen } from 'expo-router/testing-library';

import { SessionStatusBar } from '../../../src/screens/broadcast/session-status-bar';
import type { FakeApplication } from '../../support/fake-application';
import { runAndRender } from './render-screens';

/**
 * Emits one `metrics` event with new values, and counts the React elements that it renders again.
 * A render gives every element that it returns a new `props` object.
 */
export async function countRedrawsOfMetricsTick(app: FakeApplication) {
  const listElements = (root = screen.UNSAFE_root) => root.findAll(() => true);
  const previousProps = new Map(listElements().map((element) => [element, element.props]));

  const cpuPct = app.device.readings.cpuPct + 1;
  app.device.updateReadings({ cpuPct });
  await runAndRender(() => app.advanceTime(2000, { uploadKbps: 100 * cpuPct }));

  const statusBarElements = new Set(listElements(screen.UNSAFE_getByType(SessionStatusBar)));
  const redrawn = listElements().filter((element) => element.props !== previousProps.get(element));
  const statusBarCount = redrawn.filter((element) => statusBarElements.has(element)).length;
  return {
    statusBarCount,
    otherCount: redrawn.length - statusBarCount,
    mountedCount: previousProps.size,
  };
}
