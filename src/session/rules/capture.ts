import { shallow } from 'zustand/vanilla/shallow';

import type { CameraSettings } from '../../../modules/webcast';
import type { SessionCommand } from '../commands';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';
import { createJournalCommand } from './journal';

export function applyCaptureRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  const { capture } = session;
  if (capture.phase === 'idle' && isReadyForCapture(session, event)) return startCapture(session);

  switch (event.type) {
    case 'commandSettled':
      if (event.command.type === 'startCapture')
        capture.phase = event.failed ? 'failed' : 'started';
      return [];
    case 'tick':
      return capture.phase === 'failed' ? startCapture(session) : [];
    case 'captureChanged':
      capture.status = event.status;
      return [];
    case 'cameraSettingsSaved':
      return updateCamera(session, event.cameraSettings);
    default:
      return [];
  }
}

/**
 * Capture follows `startRecording`, so that the first frame is recorded. It waits no longer than
 * the first tick, so that a stalled disk does not block the stream.
 */
function isReadyForCapture(session: SessionModel, event: SessionEvent): boolean {
  const recorderReady = event.type === 'commandSettled' && event.command.type === 'startRecording';
  return recorderReady || session.storage.critical || event.type === 'tick';
}

function startCapture(session: SessionModel): SessionCommand[] {
  session.capture.phase = 'starting';
  if (!session.config.settings.streamingEnabled) session.state = 'recordingOnly';
  return [{ type: 'startCapture' }];
}

function updateCamera(session: SessionModel, cameraSettings: CameraSettings): SessionCommand[] {
  const { capture } = session;
  const previousSettings = capture.cameraSettings;
  if (shallow(previousSettings, cameraSettings)) return [];

  capture.cameraSettings = cameraSettings;
  const commands: SessionCommand[] = capture.phase === 'idle' ? [] : [{ type: 'updateCamera' }];
  if (previousSettings.camera !== cameraSettings.camera) {
    commands.push(
      createJournalCommand(session, 'cameraSwitched', { detail: cameraSettings.camera }),
    );
  }
  return commands;
}
