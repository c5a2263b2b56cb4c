import { nanoid } from 'nanoid';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createLinkPlan } from '../link/link-plan';
import { hasRequiredPermissions } from '../permissions/permissions-controller';
import { listSessionFragments } from '../recordings/fragment-repository';
import { areCredentialsEqual, CommandExecutor } from './command-executor';
import { createSessionModel } from './create-model';
import type { SessionDependencies } from './dependencies';
import type { SessionModel } from './model';
import { getRecoveryStatus } from './recovery';
import { IDLE_STATUS, selectStatus } from './selectors';
import { getLatestSession, getSession } from './session-repository';
import { SessionRunner } from './session-runner';
import { subscribeToEvents } from './subscriptions';
import type { Session, SessionController, SessionSummary } from './types';

const hasEnded = ({ state }: SessionModel): boolean => state === 'ended';

const hasFinishedStartup = (session: SessionModel): boolean =>
  hasEnded(session) || session.capture.phase === 'started' || session.capture.phase === 'failed';

export function createSessionController(dependencies: SessionDependencies): SessionController {
  const { services, setup, permissions, catalog } = dependencies;
  const { database, device } = services;
  const executor = new CommandExecutor(dependencies);
  const store = createStore(() => ({ ...IDLE_STATUS, recovery: getRecoveryStatus(database) }));
  let runner: SessionRunner | null = null;

  // The scan, or the return of an SD card, can recover more fragments after launch.
  catalog.store.subscribe(() => {
    if (runner) return;
    const recovery = getRecoveryStatus(database);
    if (!shallow(recovery, store.getState().recovery)) store.setState({ recovery });
  });

  function createRunner(): SessionRunner {
    const { profile, election, settings } = setup.store.getState();
    if (!profile || !election) throw new Error('Cannot start a session: Setup has not been saved');
    if (!hasRequiredPermissions(permissions.store.getState())) {
      throw new Error('Cannot start a session: the camera or microphone permission is missing');
    }
    const { targetBitrateKbps, resolution } = profile;
    const config = { sessionId: nanoid(), election, settings, targetBitrateKbps, resolution };
    const plan = createLinkPlan(profile);
    const model = createSessionModel(config, plan, device.readClock(), catalog.volumes);
    return new SessionRunner(model, profile, executor, device);
  }

  function startRunner(newRunner: SessionRunner): void {
    const subscriptions = subscribeToEvents(dependencies, newRunner.dispatchEvent.bind(newRunner));
    void newRunner
      .waitUntil(hasEnded)
      .then(() => subscriptions.forEach((subscription) => subscription.remove()));
    newRunner.store.subscribe(publishStatus);
    newRunner.dispatchEvent(
      { type: 'startRequested', permissions: permissions.store.getState() },
      newRunner.store.getState().startTime,
    );
  }

  function publishStatus(session: SessionModel): void {
    try {
      store.setState((previous) => selectStatus(session, previous), true);
    } catch (error) {
      console.error('A listener of the session status failed', error);
    }
  }

  function summarizeSession(session: Session | null): SessionSummary | null {
    if (!session) return null;
    const fragments = listSessionFragments(database, session.id);
    return {
      ...session,
      fragmentIds: fragments.map((fragment) => fragment.id),
      totalSizeBytes: fragments.reduce((total, fragment) => total + fragment.sizeBytes, 0),
    };
  }

  return {
    store,

    async startSession() {
      if (store.getState().state === 'stopping') await runner?.waitUntil(hasEnded);
      if (!runner || hasEnded(runner.store.getState())) {
        runner = createRunner();
        startRunner(runner);
      }
      await runner.waitUntil(hasFinishedStartup);
      if (store.getState().endReason === 'startFailed') {
        throw new Error('The engine rejected startSession');
      }
    },

    async stopSession() {
      runner?.dispatchEvent({ type: 'stopRequested' });
      await runner?.waitUntil(hasEnded);
    },

    retryConnection() {
      const { profile } = setup.store.getState();
      if (!runner || !profile) return;
      const credentialsChanged = !areCredentialsEqual(runner.credentials, profile);
      const plan = createLinkPlan(profile);
      runner.credentials = profile;
      runner.dispatchEvent({ type: 'retryRequested', plan, credentialsChanged });
    },

    addNoticeListener: (listener) => executor.notices.addListener('notice', listener),
    getSummary: (sessionId) => summarizeSession(getSession(database, sessionId)),
    getLatestSummary: () => summarizeSession(getLatestSession(database)),
  };
}
