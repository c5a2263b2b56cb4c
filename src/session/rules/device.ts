import type { PermissionStatuses } from '../../permissions/types';
import type { SessionCommand } from '../commands';
import type { SessionEvent } from '../events';
import type { SessionModel } from '../model';

/** Both belong to an activity, and Android creates a new one when the app is reopened. */
const SCREEN_COMMANDS: SessionCommand[] = [
  { type: 'setKeepScreenOn', enabled: true },
  { type: 'setScreenPinned', enabled: true },
];

/** The screen, Do Not Disturb and the phone's readings. */
export function applyDeviceRules(session: SessionModel, event: SessionEvent): SessionCommand[] {
  const { device, capture } = session;
  switch (event.type) {
    case 'startRequested':
      return [
        { type: 'readDevice' },
        ...SCREEN_COMMANDS,
        ...updateDoNotDisturb(session, event.permissions),
      ];
    case 'foregrounded':
      return SCREEN_COMMANDS;
    case 'permissionsChanged':
      return updateDoNotDisturb(session, event.permissions);
    case 'commandSettled':
      if (event.command.type === 'setDoNotDisturb' && event.failed) device.doNotDisturb = 'failed';
      return [];
    case 'tick':
      // Android sends no event for a revoked permission; its only indication is a lost track.
      return capture.video.state === 'lost' || capture.audio.state === 'lost'
        ? [{ type: 'readDevice' }, { type: 'refreshPermissions' }]
        : [{ type: 'readDevice' }];
    case 'readingsReceived':
      device.readings = event.readings;
      device.wasPluggedIn ||= event.readings.pluggedIn;
      return [];
    default:
      return [];
  }
}

function updateDoNotDisturb(
  { device }: SessionModel,
  permissions: PermissionStatuses,
): SessionCommand[] {
  if (permissions.doNotDisturb !== 'granted') {
    device.doNotDisturb = 'noAccess';
    return [];
  }
  if (device.doNotDisturb === 'enabled') return [];
  device.doNotDisturb = 'enabled';
  return [{ type: 'setDoNotDisturb', enabled: true }];
}
