import { sql } from 'drizzle-orm';

import { streamProfiles } from '../../../src/database/schema';
import {
  flushPromises,
  relaunchAfterKill,
  SETUP_INPUT,
  setUpApplication,
} from '../../support/fake-application';

const NEW_INPUT = { ...SETUP_INPUT, streamKey: 'new-key', psNumber: '7' };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('everything saved is read back after a restart', async () => {
  const app = await setUpApplication({ username: 'booth', password: 's3cret' });
  app.setup.saveCameraSettings({ camera: 'front', antiFlicker: '50' });
  app.setup.saveResolution('1080p');
  app.setup.saveLoginForm('query');

  const { setup } = await relaunchAfterKill(app);
  expect(setup.store.getState()).toEqual(app.setup.store.getState());
});

test.each([
  'rtmp://SECRET:SECRET@ingest.example/live/SECRET?token=SECRET',
  'srt://ingest.example:1?streamid=SECRET&passphrase=SECRET-SECRET',
])('the database holds no secret of %s', async (serverUrl) => {
  const { services } = await setUpApplication({
    serverUrl,
    streamKey: 'SECRET',
    password: 'SECRET',
  });
  const rows = services.database.select().from(streamProfiles).all();
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(/secret/i);
});

test('a replaced key is removed from secure storage', async () => {
  const { setup, services } = await setUpApplication();
  await setup.saveCredentials(NEW_INPUT);
  expect([...services.secretValues.values()].join()).not.toContain(SETUP_INPUT.streamKey);
});

test('invalid input saves nothing, and the error does not quote it', async () => {
  const { setup } = await setUpApplication();
  const savedState = setup.store.getState();
  await expect(setup.saveSetup({ ...NEW_INPUT, serverUrl: 'http://u:p@x' })).rejects.toThrow(
    /^(serverUrl: )?urlScheme$/,
  );
  expect(setup.store.getState()).toBe(savedState);
});

test('a failure of secure storage keeps the previous setup', async () => {
  const app = await setUpApplication();
  const savedState = app.setup.store.getState();
  jest.spyOn(app.services.secrets, 'setSecret').mockRejectedValue(new Error('Keystore failed'));

  await expect(app.setup.saveSetup(NEW_INPUT)).rejects.toThrow('Keystore failed');
  expect((await relaunchAfterKill(app)).setup.store.getState()).toEqual(savedState);
});

test('a failure of the last database write keeps the previous setup with its secrets', async () => {
  const app = await setUpApplication();
  const savedState = app.setup.store.getState();
  app.services.database.run(
    sql`CREATE TRIGGER fail BEFORE INSERT ON settings BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
  );

  await expect(app.setup.saveSetup(NEW_INPUT)).rejects.toThrow();
  expect((await relaunchAfterKill(app)).setup.store.getState()).toEqual(savedState);
});

test('a kill between secure storage and the database keeps the previous setup', async () => {
  const app = await setUpApplication();
  const savedState = app.setup.store.getState();
  jest.spyOn(app.services.secrets, 'setSecret').mockImplementation((key, value) => {
    app.services.secretValues.set(key, value);
    return new Promise(() => {});
  });

  void app.setup.saveSetup(NEW_INPUT);
  await flushPromises();
  expect((await relaunchAfterKill(app)).setup.store.getState()).toEqual(savedState);
});

test('of two overlapping saves, the later one is stored', async () => {
  const app = await setUpApplication();
  await Promise.all([app.setup.saveSetup(SETUP_INPUT), app.setup.saveSetup(NEW_INPUT)]);
  expect((await relaunchAfterKill(app)).setup.store.getState()).toMatchObject({
    profile: { streamKey: 'new-key' },
    election: { psNumber: '7' },
  });
});

test('unreadable secrets cost only the profile', async () => {
  const app = await setUpApplication();
  jest.spyOn(app.services.secrets, 'getSecret').mockRejectedValue(new Error('Keystore failed'));
  const { setup } = await relaunchAfterKill(app);
  expect(setup.store.getState()).toEqual({ ...app.setup.store.getState(), profile: null });
});

test('the login form is kept when the secrets are lost', async () => {
  const app = await setUpApplication();
  app.setup.saveLoginForm('query');
  app.services.secretValues.clear();

  const { setup } = await relaunchAfterKill(app);
  await setup.saveSetup(SETUP_INPUT);
  expect(setup.store.getState().profile!.loginForm).toBe('query');
});

test.each([
  ['challenge', { password: 'corrected' }, 'challenge'],
  ['challenge', { serverUrl: 'rtmp://other.example/live' }, null],
  ['none', { username: 'booth', password: 's3cret' }, null],
] as const)('the login form %s after saving %j is %s', async (loginForm, changes, expected) => {
  const { setup } = await setUpApplication();
  setup.saveLoginForm(loginForm);
  await setup.saveCredentials({ ...SETUP_INPUT, ...changes });
  expect(setup.store.getState().profile!.loginForm).toBe(expected);
});
