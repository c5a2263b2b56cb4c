import type {
  CameraSettings,
  CaptureStatus,
  ClosedFragment,
  DeviceReadings,
  EngineEvents,
  EngineMetrics,
  EngineStatus,
  LinkError,
  StorageError,
  StorageTarget,
  Volume,
} from '../../modules/webcast';
import type { LinkPlan } from '../link/link-plan';
import type { PermissionStatuses } from '../permissions/types';
import type { SessionCommand } from './commands';

/** Everything that can happen to a session. `random` is uniform in [0, 1), for retry jitter. */
export type SessionEvent =
  // From the operator.
  | { type: 'startRequested'; permissions: PermissionStatuses }
  | { type: 'stopRequested' }
  | { type: 'retryRequested'; plan: LinkPlan; credentialsChanged: boolean }
  | { type: 'cameraSettingsSaved'; cameraSettings: CameraSettings }
  // From the engine.
  | { type: 'tick'; status: EngineStatus & EngineMetrics; random: number }
  | { type: 'statusChanged'; status: EngineStatus }
  | { type: 'linkFailed'; error: LinkError; random: number }
  | { type: 'storageFailed'; error: StorageError }
  | { type: 'fragmentOpened'; fragment: EngineEvents['fragmentOpened'] }
  | { type: 'fragmentClosed'; fragment: ClosedFragment }
  // From the phone.
  | { type: 'networkChanged' }
  | { type: 'volumesChanged'; volumes: Volume[] }
  | { type: 'captureChanged'; status: CaptureStatus }
  | { type: 'permissionsChanged'; permissions: PermissionStatuses }
  | { type: 'foregrounded' }
  // Results of commands.
  | { type: 'readingsReceived'; readings: DeviceReadings }
  | { type: 'volumeProbed'; target: StorageTarget; writableDirectory: string | null }
  | { type: 'commandSettled'; command: SessionCommand; failed: boolean };
