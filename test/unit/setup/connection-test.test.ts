import type { LinkFailureCause, RtmpEndpoint } from '../../../modules/webcast';
import { SETUP_INPUT, setUpApplication } from '../../support/fake-application';

const INPUT = { ...SETUP_INPUT, username: 'booth', password: 's3cret' };

/** The server fails every attempt with `cause`, except one with the right login in its query. */
async function setUpWithQueryServer(savedInput = {}, cause: LinkFailureCause = 'refused') {
  const app = await setUpApplication(savedInput);
  app.engine.handlers.testConnection = ({ endpoint }) => {
    const accepted = (endpoint as RtmpEndpoint).streamName === 'booth-key?user=booth&pass=s3cret';
    return {
      failure: accepted ? null : { cause, message: '', challenged: false },
      challenged: false,
    };
  };
  return app;
}

test('a save keeps the login form that the test found', async () => {
  const { setup } = await setUpWithQueryServer();
  expect(await setup.testConnection(INPUT)).toBeNull();
  await setup.saveSetup(INPUT);
  expect(setup.store.getState().profile!.loginForm).toBe('query');
});

test('testing the saved credentials stores the login form without a save', async () => {
  const { setup } = await setUpWithQueryServer(INPUT);
  await setup.testConnection(INPUT);
  expect(setup.store.getState().profile!.loginForm).toBe('query');
});

test('testing other credentials leaves the saved profile unchanged', async () => {
  const { setup } = await setUpWithQueryServer();
  const savedState = setup.store.getState();
  await setup.testConnection(INPUT);
  expect(setup.store.getState()).toBe(savedState);
});

test('a wrong password is reported after both forms were tried', async () => {
  const { setup, engine } = await setUpWithQueryServer();
  expect(await setup.testConnection({ ...INPUT, password: 'x' })).toMatchObject({
    cause: 'refused',
  });
  expect(engine.getCommands('testConnection')).toHaveLength(2);
});

test('a certificate error is reported without a second attempt', async () => {
  const { setup, engine } = await setUpWithQueryServer({}, 'certificate');
  expect(await setup.testConnection(INPUT)).toMatchObject({ cause: 'certificate' });
  expect(engine.getCommands('testConnection')).toHaveLength(1);
});
