import { millisecondsInMinute } from 'date-fns/constants';
import * as fc from 'fast-check';

import { findInterval } from '../../../src/hand-over/timeline/intervals';
import { flushPromises, startLiveSession } from '../../support/fake-application';
import { advanceSession, getLatestDay, resumeAfterKill } from './day-fixtures';

const actions = fc.array(fc.constantFrom('toggleLink', 'kill', 'setClockForward', 'setClockBack'));

test('the timeline gives the true state of every minute under any outages, kills and clock changes', async () => {
  const property = fc.asyncProperty(actions, async (actionNames) => {
    let app = await startLiveSession();
    const expectedStates = [];
    for (const action of actionNames) {
      if (action === 'kill') {
        app = await resumeAfterKill(app, millisecondsInMinute);
        expectedStates.push('nothingCaptured');
      } else if (action === 'toggleLink') {
        if (app.engine.status.linkState === 'live') app.engine.failConnection('connectionLost');
        else app.engine.acceptConnection();
      } else {
        app.clock.wallTimeMs += (action === 'setClockForward' ? 20 : -20) * millisecondsInMinute;
      }
      await flushPromises();
      expectedStates.push(app.engine.status.linkState === 'live' ? 'live' : 'recordingOnly');
      await advanceSession(app, millisecondsInMinute);
    }
    await app.session.stopSession();

    const { segments, end } = getLatestDay(app);
    const states = expectedStates.map(
      (_, index) => findInterval(segments, index * millisecondsInMinute)?.state,
    );
    expect(states).toEqual(expectedStates);
    expect(end.offsetMs).toBe(expectedStates.length * millisecondsInMinute);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
