import type { Volume } from '../../modules/webcast';
import { EventEmitter } from '../event-emitter';
import type { Credentials } from '../link/login';
import { findWritableDirectory } from '../recordings/writable-directory';
import { TaskQueue } from '../task-queue';
import type { SessionCommand } from './commands';
import type { SessionDependencies } from './dependencies';
import { enableDoNotDisturb, restoreDoNotDisturb } from './do-not-disturb';
import type { SessionEvent } from './events';
import type { SessionModel } from './model';
import {
  buildCaptureConfig,
  buildConnectParameters,
  buildNotificationText,
  buildRecordingParameters,
  ENGINE_SESSION_PARAMETERS,
} from './parameters';
import { selectSessionRow } from './selectors';
import { SessionWriter } from './session-writer';
import type { Notice } from './types';

const CREDENTIAL_FIELDS = ['serverUrl', 'streamKey', 'username', 'password'] as const;

export function areCredentialsEqual(first: Credentials, second: Credentials | null): boolean {
  return CREDENTIAL_FIELDS.every((field) => first[field] === second?.[field]);
}

/** Performs the commands of every session of this process. It decides nothing. */
export class CommandExecutor {
  readonly notices = new EventEmitter<{ notice: Notice }>();
  private readonly writer: SessionWriter;

  // One queue per resource: a stop never overtakes its start, and a stalled call blocks no other.
  private readonly captureQueue = new TaskQueue();
  private readonly serviceQueue = new TaskQueue();
  private readonly pinningQueue = new TaskQueue();
  private readonly screenQueue = new TaskQueue();
  private readonly doNotDisturbQueue = new TaskQueue();

  constructor(private readonly dependencies: SessionDependencies) {
    this.writer = new SessionWriter(dependencies.services.database);
  }

  /** Never rejects. Resolves to the event that reports the result. */
  async executeCommand(
    command: SessionCommand,
    session: SessionModel,
    credentials: Credentials,
  ): Promise<SessionEvent> {
    try {
      if (command.type === 'readDevice') return await this.readDevice();
      if (command.type === 'probeVolume') return await this.probeVolume(command.volume);
      await this.performEffect(command, session, credentials);
      return { type: 'commandSettled', command, failed: false };
    } catch (error) {
      console.warn(`Session command ${command.type} failed`, error);
      return { type: 'commandSettled', command, failed: true };
    }
  }

  private async readDevice(): Promise<SessionEvent> {
    const readings = await this.dependencies.services.device.getReadings();
    return { type: 'readingsReceived', readings };
  }

  private async probeVolume(volume: Volume): Promise<SessionEvent> {
    const writableDirectory = await findWritableDirectory(
      this.dependencies.services.engine,
      volume,
    );
    return { type: 'volumeProbed', target: volume.target, writableDirectory };
  }

  private performEffect(
    command: Exclude<SessionCommand, { type: 'readDevice' | 'probeVolume' }>,
    session: SessionModel,
    credentials: Credentials,
  ): Promise<unknown> | void {
    const { services, i18n, permissions, setup, catalog } = this.dependencies;
    const { engine, device } = services;

    switch (command.type) {
      case 'startEngine':
        catalog.trackRecorderStart();
        return engine.executeCommand('startSession', ENGINE_SESSION_PARAMETERS);
      case 'stopEngine':
        return catalog.trackRecorderStop(engine.executeCommand('stopSession', {}));
      case 'connect':
        return engine.executeCommand(
          'connect',
          buildConnectParameters(session, credentials, command),
        );
      case 'disconnect':
      case 'stopRecording':
        return engine.executeCommand(command.type, {});
      case 'startRecording':
        return engine.executeCommand(
          'startRecording',
          buildRecordingParameters(session, command.directories),
        );
      case 'releaseDirectory':
        return engine.executeCommand('releaseDirectory', { directory: command.directory });

      case 'startCapture':
        return this.captureQueue.enqueueTask(() =>
          device.startCapture(buildCaptureConfig(session)),
        );
      case 'updateCamera':
        return this.captureQueue.enqueueTask(() =>
          device.updateCamera(session.capture.cameraSettings),
        );
      case 'finishCapture':
        return this.captureQueue
          .enqueueTask(() => device.stopCapture())
          .finally(() => engine.executeCommand('stopRecording', {}));
      case 'setForegroundService':
        return this.serviceQueue.enqueueTask(() =>
          command.enabled
            ? device.startForegroundService(buildNotificationText(i18n))
            : device.stopForegroundService(),
        );
      case 'setScreenPinned':
        return this.pinningQueue.enqueueTask(() => device.setScreenPinned(command.enabled));
      case 'setKeepScreenOn':
        return this.screenQueue.enqueueTask(() => device.setKeepScreenOn(command.enabled));
      case 'setDoNotDisturb':
        return this.doNotDisturbQueue.enqueueTask(() =>
          command.enabled ? enableDoNotDisturb(services) : restoreDoNotDisturb(services),
        );

      case 'refreshPermissions':
        return permissions.refreshStatuses();
      case 'appendJournalEntry':
        return this.writer.queueEntry(command.entry);
      case 'saveSession':
        return this.writer.writeSession(selectSessionRow(session));
      case 'addFragment':
        return catalog.addFragment(command.fragment);
      case 'saveLoginForm':
        // The saved profile may already name another server.
        if (!areCredentialsEqual(credentials, setup.store.getState().profile)) return;
        return setup.saveLoginForm(command.loginForm);
      case 'showNotice':
        return this.notices.emitEvent('notice', command.notice);
    }
  }
}
