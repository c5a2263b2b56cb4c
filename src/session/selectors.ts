/** What screens and the database see of the model. */
import { shallow } from 'zustand/vanilla/shallow';

import { listAlerts } from './alerts';
import { FAIR_UPLOAD_RATIO, GOOD_UPLOAD_RATIO } from './constants';
import type { SessionModel } from './model';
import { isRunning } from './reduce-session';
import { getVolume } from './rules/directories';
import { getElapsedMs } from './rules/journal';
import { getLiveMs } from './rules/outage';
import type { Metrics, Session, SessionStatus, UploadQuality } from './types';

export const IDLE_STATUS: SessionStatus = {
  state: 'idle',
  sessionId: null,
  endReason: null,
  startedAtMonotonicMs: null,
  recording: false,
  outage: null,
  torchAvailable: true,
  alerts: [],
  metrics: null,
  recovery: null,
};

/** Returns `previous`, and each of its fields, wherever the value is unchanged. */
export function selectStatus(session: SessionModel, previous: SessionStatus): SessionStatus {
  const running = isRunning(session);
  return reuseIfEqual(previous, {
    state: session.state,
    sessionId: session.config.sessionId,
    endReason: session.state === 'ended' ? session.endReason : null,
    startedAtMonotonicMs: session.startTime.monotonicMs,
    recording: running && session.recorder.active,
    outage: running ? session.link.outage : null,
    torchAvailable: session.capture.status.torchAvailable,
    alerts: reuseIfEqual(previous.alerts, running ? listAlerts(session) : []),
    metrics: reuseIfEqual(previous.metrics, selectMetrics(session)),
    recovery: null,
  });
}

export function selectSessionRow(session: SessionModel): Session {
  const { config, state, link, startTime, heartbeatTime } = session;
  const heartbeatAt = new Date(heartbeatTime.wallTimeMs).toISOString();
  return {
    id: config.sessionId,
    startedAt: new Date(startTime.wallTimeMs).toISOString(),
    endedAt: state === 'ended' ? heartbeatAt : null,
    state,
    reconnectCount: link.reconnectCount,
    liveSeconds: Math.round(getLiveMs(link, heartbeatTime.monotonicMs) / 1000),
    electionSnapshot: config.election,
    streamingEnabled: config.settings.streamingEnabled,
    heartbeatAt,
    elapsedMs: getElapsedMs(session, heartbeatTime.monotonicMs),
  };
}

function selectMetrics(session: SessionModel): Metrics | null {
  if (!session.device.readings) return null;
  const { networkType, signalBars, cpuPct, memMb, batteryPct, charging } = session.device.readings;
  return {
    uploadKbps: session.state === 'live' ? session.link.uploadKbps : 0,
    quality: getUploadQuality(session),
    networkType,
    signalBars,
    cpuPct,
    memMb,
    freeDiskBytes: getVolume(session, session.storage.target)?.freeBytes ?? 0,
    batteryPct,
    charging,
  };
}

function getUploadQuality({ state, link, config }: SessionModel): UploadQuality {
  if (state !== 'live') return 'none';
  const uploadRatio = link.uploadKbps / config.targetBitrateKbps;
  // A static scene encodes to far less than the target, which is no fault of the link.
  if (!link.congested || uploadRatio >= GOOD_UPLOAD_RATIO) return 'good';
  return uploadRatio >= FAIR_UPLOAD_RATIO ? 'fair' : 'poor';
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}
