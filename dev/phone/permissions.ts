import { shallow } from 'zustand/shallow';

import type { PermissionName } from '../../src/permissions/types';
import type { PermissionService } from '../../src/services';
import { restartProcess } from './app-process';
import { deviceEvents } from './device';
import { showSystemDialog } from './system-dialog';
import { useSystemState } from './system-state';
import { setPermissionStatus, useSwitches } from './switches';

/** Android kills an app's process when it revokes a runtime permission. */
const RUNTIME_PERMISSIONS: PermissionName[] = ['camera', 'microphone', 'storage', 'notifications'];

const PROMPTS: Record<PermissionName, string> = {
  camera: 'take pictures and record video',
  microphone: 'record audio',
  storage: 'access files on this device',
  doNotDisturb: 'turn Do Not Disturb on and off',
  batteryExemption: 'always run in the background',
  notifications: 'send you notifications',
};

export function createPermissionService(): PermissionService {
  useSwitches.subscribe(({ permissions }, { permissions: previous }) => {
    const isRevoked = (name: PermissionName): boolean =>
      previous[name] === 'granted' && permissions[name] !== 'granted';

    if (RUNTIME_PERMISSIONS.some(isRevoked)) {
      useSystemState.setState({ exitReason: 'permissionChange' });
      restartProcess();
    } else if (!shallow(permissions, previous)) {
      // On a phone, the user would now come back from the Settings app.
      deviceEvents.emitEvent('foregrounded', {});
    }
  });

  return {
    getStatus: async (name) => useSwitches.getState().permissions[name],
    async requestPermission(name) {
      const answer = await showSystemDialog({
        title: `Allow Election Webcast to ${PROMPTS[name]}?`,
        buttons: ['Don’t allow', 'Allow'],
      });
      if (answer === 'Allow') setPermissionStatus(name, 'granted');
    },
  };
}
