import {
  createPermissionsController,
  hasRequiredPermissions,
} from '../../../src/permissions/permissions-controller';
import { flushPromises } from '../../support/fake-application';
import { createFakeServices } from '../../support/fake-services';

test.each([
  [{ camera: 'denied' }, false],
  [{ microphone: 'blocked' }, false],
  [{ storage: 'denied', doNotDisturb: 'denied', batteryExemption: 'denied' }, true],
] as const)('with %j, hasRequiredPermissions is %s', async (changes, expected) => {
  const { permissionStatuses } = await createFakeServices();
  expect(hasRequiredPermissions({ ...permissionStatuses, ...changes })).toBe(expected);
});

test('a request updates the status', async () => {
  const services = await createFakeServices();
  services.permissionStatuses.camera = 'denied';
  const permissions = await createPermissionsController(services);
  await permissions.requestPermission('camera');
  expect(permissions.store.getState().camera).toBe('granted');
});

test('a change in the system settings is read when the app comes to the foreground', async () => {
  const services = await createFakeServices();
  const permissions = await createPermissionsController(services);
  services.permissionStatuses.doNotDisturb = 'denied';
  services.device.emitEvent('foregrounded', {});
  await flushPromises();
  expect(permissions.store.getState().doNotDisturb).toBe('denied');
});
