import * as fc from 'fast-check';

import { findInterval } from '../../../src/hand-over/timeline/intervals';
import { flushPromises, startLiveSession } from '../../support/fake-application';
import { advanceSession, getLatestDay, MINUTE_MS, resumeAfterKill } from './day-fixtures';

const actions = fc.array(fc.constantFrom('toggleLink', 'kill', 'setClockForward', 'setClockBack'));

test('the timeline gives the true state of every minute under any outages, kills and clock changes', async () => {
  const property = fc.asyncProperty(actions, async (actionNames) => {
    let app = await startLiveSession();
    const expectedStates = [];
    for (const action of actionNames) {
      if (action === 'kill') {
        app = await resumeAfterKill(app, MINUTE_MS);
        expectedStates.push('nothingCaptured');
      } else if (action === 'toggleLink') {
        if (app.engine.status.linkState === 'live') app.engine.failConnection('connectionLost');
        else app.engine.acceptConnection();
      } else {
        app.clock.wallTimeMs += (action === 'setClockForward' ? 20 : -20) * MINUTE_MS;
      }
      await flushPromises();
      expectedStates.push(app.engine.status.linkState === 'live' ? 'live' : 'recordingOnly');
      await advanceSession(app, MINUTE_MS);
    }
    await app.session.stopSession();

    const { segments, end } = getLatestDay(app);
    const states = expectedStates.map(
      (_, index) => findInterval(segments, index * MINUTE_MS)?.state,
    );
    expect(states).toEqual(expectedStates);
    expect(end.offsetMs).toBe(expectedStates.length * MINUTE_MS);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
