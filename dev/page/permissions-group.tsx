import type { ReactNode } from 'react';

import type { PermissionName } from '../../src/permissions/types';
import { createPermissionStatuses, setPermissionStatus, useSwitches } from '../phone/switches';
import { Group, Select } from './controls';

const STATUSES = { Granted: 'granted', Denied: 'denied', Blocked: 'blocked' } as const;

const PERMISSIONS_BY_LABEL: Record<string, PermissionName> = {
  Camera: 'camera',
  Microphone: 'microphone',
  Storage: 'storage',
  'Do Not Disturb': 'doNotDisturb',
  'Battery exemption': 'batteryExemption',
  Notifications: 'notifications',
};

export function PermissionsGroup(): ReactNode {
  const permissions = useSwitches((switches) => switches.permissions);
  return (
    <Group title="Permissions">
      {Object.entries(PERMISSIONS_BY_LABEL).map(([label, name]) => (
        <Select
          key={name}
          label={label}
          options={STATUSES}
          value={permissions[name]}
          onChange={(status) => setPermissionStatus(name, status)}
        />
      ))}
      <div className="buttons">
        <button onClick={grantAllPermissions}>Grant all</button>
      </div>
    </Group>
  );
}

function grantAllPermissions(): void {
  useSwitches.setState({ permissions: createPermissionStatuses('granted') });
}
