import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ClockReading, Device } from '../../modules/webcast';
import type { Credentials } from '../link/login';
import type { CommandExecutor } from './command-executor';
import type { SessionEvent } from './events';
import type { SessionModel } from './model';
import { reduceSession } from './reduce-session';

/** The event loop of one session: reduce an event, start its commands, feed their results back. */
export class SessionRunner {
  readonly store: StoreApi<SessionModel>;
  private readonly eventQueue: { event: SessionEvent; eventTime: ClockReading }[] = [];

  constructor(
    initialModel: SessionModel,
    /** What `connect` uses. Kept out of the model because of its secrets. */
    public credentials: Credentials,
    private readonly executor: CommandExecutor,
    private readonly device: Device,
  ) {
    this.store = createStore(() => initialModel);
  }

  /** Never throws. An event dispatched by a listener or a command waits for the current one. */
  dispatchEvent(event: SessionEvent, { wallTimeMs, monotonicMs } = this.device.readClock()): void {
    this.eventQueue.push({ event, eventTime: { wallTimeMs, monotonicMs } });
    if (this.eventQueue.length > 1) return;

    for (const queued of this.eventQueue) {
      try {
        this.processEvent(queued.event, queued.eventTime);
      } catch (error) {
        console.error(`Session event ${queued.event.type} failed`, error);
      }
    }
    this.eventQueue.length = 0;
  }

  waitUntil(condition: (session: SessionModel) => boolean): Promise<void> {
    if (condition(this.store.getState())) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe((session) => {
        if (!condition(session)) return;
        unsubscribe();
        resolve();
      });
    });
  }

  private processEvent(event: SessionEvent, eventTime: ClockReading): void {
    const { session, commands } = reduceSession(this.store.getState(), event, eventTime);
    // Commands start first, so that a listener of the store finds the database up to date.
    for (const command of commands) {
      void this.executor
        .executeCommand(command, session, this.credentials)
        .then((result) => this.dispatchEvent(result));
    }
    this.store.setState(session, true);
  }
}
