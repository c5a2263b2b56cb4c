/** Builds the parameters of engine and device calls from the model and the product's numbers. */
import type { i18n } from 'i18next';

import type { CaptureConfig, EngineParameters, NotificationText } from '../../modules/webcast';
import { buildEndpoint, LINK_TIMEOUTS } from '../link/endpoint';
import type { Credentials } from '../link/login';
import { formatFileNamePrefix, FRAME_SIZES, getOverlayLayout } from '../setup/overlay';
import * as constants from './constants';
import type { RecordingDirectories, SessionModel } from './model';

export const ENGINE_SESSION_PARAMETERS: EngineParameters<'startSession'> = {
  metricsIntervalMs: constants.METRICS_INTERVAL_MS,
  inactivityTimeoutMs: constants.INACTIVITY_TIMEOUT_MS,
};

export function buildConnectParameters(
  { config, link }: SessionModel,
  credentials: Credentials,
  { attemptId, delayMs }: { attemptId: number; delayMs: number },
): EngineParameters<'connect'> {
  return {
    attemptId,
    delayMs,
    endpoint: buildEndpoint(credentials, link.plan),
    timeouts: LINK_TIMEOUTS,
    targetBitrateKbps: config.targetBitrateKbps,
    minBitrateKbps: config.targetBitrateKbps * constants.MIN_BITRATE_RATIO,
    maxBacklogMs: constants.MAX_BACKLOG_MS,
  };
}

export function buildRecordingParameters(
  { config }: SessionModel,
  directories: RecordingDirectories,
): EngineParameters<'startRecording'> {
  return {
    ...directories,
    fileNamePrefix: formatFileNamePrefix(config.election),
    fragmentDurationMs: constants.FRAGMENT_DURATION_MS,
    flushIntervalMs: constants.FLUSH_INTERVAL_MS,
    syncIntervalMs: constants.SYNC_INTERVAL_MS,
  };
}

export function buildCaptureConfig({ config, capture }: SessionModel): CaptureConfig {
  return {
    cameraSettings: capture.cameraSettings,
    ...FRAME_SIZES[config.resolution],
    frameRate: constants.FRAME_RATE,
    keyFrameIntervalSec: constants.KEY_FRAME_INTERVAL_SEC,
    videoBitrateKbps: config.targetBitrateKbps,
    audioBitrateKbps: constants.AUDIO_BITRATE_KBPS,
    streamingEnabled: config.settings.streamingEnabled,
    overlay: getOverlayLayout(config.election, config.resolution),
  };
}

export function buildNotificationText({ t }: i18n): NotificationText {
  return {
    channelName: t('notification.channelName'),
    title: t('notification.title'),
    body: t('notification.body'),
    resumeTitle: t('notification.resumeTitle'),
    resumeBody: t('notification.resumeBody'),
  };
}
