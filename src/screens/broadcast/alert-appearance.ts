import type { Alert, SessionStatus } from '../../session/types';
import * as icons from '../../ui/icons';
import type { Tone } from '../../ui/theme';

export const ALERT_APPEARANCE: Record<Alert, { tone: Tone; icon: icons.Icon }> = {
  nothingCaptured: { tone: 'danger', icon: icons.OctagonAlert },
  credentialsRejected: { tone: 'danger', icon: icons.KeyRound },
  serverRefusing: { tone: 'danger', icon: icons.KeyRound },
  storageCritical: { tone: 'danger', icon: icons.HardDrive },
  recordingFailed: { tone: 'danger', icon: icons.HardDrive },
  videoLost: { tone: 'danger', icon: icons.VideoOff },
  notLive: { tone: 'warning', icon: icons.WifiOff },
  audioLost: { tone: 'warning', icon: icons.MicOff },
  batteryLow: { tone: 'warning', icon: icons.BatteryLow },
  chargerUnplugged: { tone: 'warning', icon: icons.Unplug },
  deviceHot: { tone: 'warning', icon: icons.Thermometer },
  encoderShared: { tone: 'neutral', icon: icons.Info },
  appDirectoryUsed: { tone: 'neutral', icon: icons.Folder },
  doNotDisturbMissing: { tone: 'neutral', icon: icons.BellOff },
};

/** What continues in spite of `alert`, as a key of `alerts.unaffected`. */
export function getUnaffectedOutput(
  alert: Alert,
  { state, recording, alerts }: SessionStatus,
): 'recording' | 'stream' | 'video' | 'audio' | null {
  const live = state === 'live';
  if (ALERT_APPEARANCE[alert].tone === 'neutral') return null;
  if (!live && !recording) return null;
  switch (alert) {
    case 'videoLost':
      return alerts.includes('audioLost') ? null : 'audio';
    case 'audioLost':
      return alerts.includes('videoLost') ? null : 'video';
    case 'storageCritical':
    case 'recordingFailed':
      return live ? 'stream' : null;
    default:
      return recording ? 'recording' : 'stream';
  }
}
