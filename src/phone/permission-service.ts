import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type {
  PhonePermissions,
  RuntimePermission,
  SpecialPermissionName,
} from '../../modules/webcast/contract/permissions';
import type { PermissionName, PermissionStatus } from '../permissions/types';
import type { PermissionService } from '../services';

type PromptedPermissionName = Exclude<PermissionName, SpecialPermissionName>;

export function createPermissionService(nativeModule: PhonePermissions): PermissionService {
  function readPermission(name: PromptedPermissionName): Promise<RuntimePermission> {
    if (name === 'camera') return Camera.getCameraPermissionsAsync();
    if (name === 'microphone') return Camera.getMicrophonePermissionsAsync();
    return nativeModule.getRuntimePermission(name);
  }

  function showPrompt(name: PromptedPermissionName): Promise<RuntimePermission> {
    if (name === 'camera') return Camera.requestCameraPermissionsAsync();
    if (name === 'microphone') return Camera.requestMicrophonePermissionsAsync();
    return nativeModule.requestRuntimePermission(name);
  }

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    if (!isSpecialPermission(name)) return convertToStatus(await readPermission(name));
    return (await nativeModule.hasSpecialPermission(name)) ? 'granted' : 'denied';
  }

  async function requestPermission(name: PermissionName): Promise<void> {
    if (isSpecialPermission(name)) return nativeModule.requestSpecialPermission(name);
    // Expo also reports a dismissed prompt as blocked, so the prompt is tried in every case.
    const statusBefore = await getStatus(name);
    const statusAfter = convertToStatus(await showPrompt(name));
    if (statusBefore === 'blocked' && statusAfter === 'blocked') await Linking.openSettings();
  }

  return { getStatus, requestPermission };
}

function isSpecialPermission(name: PermissionName): name is SpecialPermissionName {
  return name === 'doNotDisturb' || name === 'batteryExemption';
}

function convertToStatus({ granted, canAskAgain }: RuntimePermission): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
