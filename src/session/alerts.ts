import { HOT_THERMAL_STATUS, LOW_BATTERY_PCT, REFUSAL_ALERT_COUNT } from './constants';
import type { SessionModel } from './model';
import type { Alert } from './types';

/** The alerts of a running session, most severe first. */
export function listAlerts(session: SessionModel): Alert[] {
  const { state, config, link, storage, recorder, capture, device } = session;
  const { readings } = device;
  const videoLost = capture.video.state === 'lost';
  const audioLost = capture.audio.state === 'lost';
  const streamDown = state === 'reconnecting' || state === 'recordingOnly';
  const recordingDown = storage.critical || recorder.failed;
  const publicDirectories = storage.volumes.map((volume) => volume.publicDirectory);

  const conditions: Record<Alert, boolean> = {
    nothingCaptured: (streamDown && recordingDown) || (videoLost && audioLost),
    credentialsRejected: state === 'recordingOnly' && config.settings.streamingEnabled,
    serverRefusing: link.refusalCount >= REFUSAL_ALERT_COUNT,
    storageCritical: storage.critical,
    // With no picture and no storage fault, the recorder merely has nothing to write.
    recordingFailed: recorder.failed && (recorder.fault !== null || !videoLost),
    videoLost,
    notLive: state === 'reconnecting',
    audioLost,
    batteryLow: readings !== null && readings.batteryPct < LOW_BATTERY_PCT && !readings.charging,
    chargerUnplugged: device.wasPluggedIn && readings?.pluggedIn === false,
    deviceHot: readings !== null && readings.thermalStatus >= HOT_THERMAL_STATUS,
    encoderShared: capture.status.encoderShared,
    appDirectoryUsed:
      recorder.request !== null && !publicDirectories.includes(recorder.request.directory),
    doNotDisturbMissing: device.doNotDisturb !== 'enabled',
  };
  return (Object.keys(conditions) as Alert[]).filter((alert) => conditions[alert]);
}
