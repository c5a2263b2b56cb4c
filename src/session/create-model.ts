import type { CameraSettings, ClockReading, Volume } from '../../modules/webcast';
import type { LinkPlan } from '../link/link-plan';
import type { Settings } from '../setup/types';
import type { SessionConfig, SessionModel } from './model';

export function getCameraSettings({ camera, torchOn, antiFlicker }: Settings): CameraSettings {
  return { camera, torchOn, antiFlicker };
}

export function createSessionModel(
  config: SessionConfig,
  plan: LinkPlan,
  startTime: ClockReading,
  lastKnownVolumes: Volume[],
): SessionModel {
  return {
    config,
    state: 'starting',
    endReason: null,
    startTime,
    eventTime: startTime,
    tickTime: startTime,
    heartbeatTime: startTime,
    link: {
      plan,
      attemptId: 0,
      connectPending: false,
      backoffCount: 0,
      refusalCount: 0,
      outage: null,
      reconnectCount: 0,
      liveSinceMonotonicMs: null,
      completedLiveMs: 0,
      uploadKbps: 0,
      congested: false,
    },
    storage: {
      target: config.settings.storageTarget,
      volumes: lastKnownVolumes,
      writableDirectories: {},
      probePending: {},
      sdCardFailed: false,
      critical: false,
      nextLowNoticeAtMonotonicMs: startTime.monotonicMs,
    },
    recorder: {
      request: null,
      active: false,
      failed: false,
      fault: null,
      fragment: null,
      journaled: null,
    },
    capture: {
      phase: 'idle',
      cameraSettings: getCameraSettings(config.settings),
      status: { encoderShared: false, torchAvailable: true, microphoneSilenced: false },
      video: { state: 'pending', sinceMonotonicMs: startTime.monotonicMs },
      audio: { state: 'pending', sinceMonotonicMs: startTime.monotonicMs },
    },
    device: { readings: null, wasPluggedIn: false, doNotDisturb: 'noAccess' },
  };
}
