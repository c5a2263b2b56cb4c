import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseSync } from 'expo-sqlite';

import { createFakeServices } from '../../support/fake-services';
import { createFakeConnection } from './fake-sqlite';

// With a cold cache, the first test transforms the whole app.
jest.setTimeout(300_000);

const mockNativeModule = {};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name === 'Webcast' ? mockNativeModule : expo.requireNativeModule(name),
  };
});
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-camera', () => {
  const getPermission = async () => ({ granted: false, canAskAgain: true });
  return {
    Camera: {
      getCameraPermissionsAsync: getPermission,
      getMicrophonePermissionsAsync: getPermission,
    },
  };
});
jest.mock('../../../src/root', () => jest.requireActual('./jest-root'));

const defaultErrorHandler = jest.fn();

beforeAll(async () => {
  const { device, engine } = await createFakeServices();
  Object.assign(mockNativeModule, device, {
    addListener: device.addListener.bind(device),
    executeCommand: engine.executeCommand.bind(engine),
    getRuntimePermission: async () => ({ granted: true, canAskAgain: true }),
    hasSpecialPermission: async () => false,
  });
  jest.mocked(openDatabaseSync).mockReturnValue(await createFakeConnection());
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
  jest.requireActual('../../../index');
});

async function mountRoot() {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.calls[0];
  await renderAsync(<RootComponent />);
}

test('a fresh install opens on the Permissions gate', async () => {
  await mountRoot();
  expect(await screen.findByRole('button', { name: 'Grant Camera' })).toBeOnTheScreen();
});

test('a recreated activity does not start the application again', async () => {
  await mountRoot();
  await screen.unmountAsync();
  await mountRoot();
  expect(openDatabaseSync).toHaveBeenCalledTimes(1);
});

test('a fatal JavaScript error reaches React Native as non-fatal', () => {
  const error = new Error('Uncaught');
  ErrorUtils.reportFatalError(error);
  expect(defaultErrorHandler).toHaveBeenCalledWith(error, false);
});
