import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import { createPermissionService } from '../../../src/phone/permission-service';

const GRANTED = { granted: true, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

const nativeModule = {
  getRuntimePermission: jest.fn(),
  requestRuntimePermission: jest.fn(),
  hasSpecialPermission: jest.fn(),
  requestSpecialPermission: jest.fn(),
};
const service = createPermissionService(nativeModule);

function requestCamera({ before, after }) {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(before);
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(after);
  return service.requestPermission('camera');
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [GRANTED, 'granted'],
  [DENIED, 'denied'],
  [BLOCKED, 'blocked'],
])('the response %j has the status %s', async (response, expectedStatus) => {
  nativeModule.getRuntimePermission.mockResolvedValue(response);
  expect(await service.getStatus('notifications')).toBe(expectedStatus);
});

test("a request for a blocked permission opens the app's settings", async () => {
  await requestCamera({ before: BLOCKED, after: BLOCKED });
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the denial that blocks a permission does not open the settings', async () => {
  await requestCamera({ before: DENIED, after: BLOCKED });
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test('a dismissed prompt is shown again, although Expo reports it as blocked', async () => {
  await requestCamera({ before: BLOCKED, after: GRANTED });
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalled();
});

test('a request for Do Not Disturb access goes to the native module', async () => {
  await service.requestPermission('doNotDisturb');
  expect(nativeModule.requestSpecialPermission).toHaveBeenCalledWith('doNotDisturb');
});
