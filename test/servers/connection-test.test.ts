import path from 'node:path';

import { DEFAULT_SETUP, startBooth } from '../../dev/booth/booth';
import { openClip } from '../../dev/booth/clip';
import type { Application } from '../../src/application';
import type { CredentialsInput } from '../../src/setup/types';
import { waitUntil } from '../support/wait-until';
import { getSourceClip } from './support/source-clip';
import { RTMP_TARGETS, type Target, TARGETS, withServer } from './support/targets';
import { REFUSAL_CASES, replaceSecret } from './support/wrong-credentials';

const TLS_TARGETS = TARGETS.filter((target) => target.protocol === 'rtmps');

test.concurrent.each(TARGETS)('Test connection passes on $name', (target) =>
  withApplication(target, async ({ setup }, credentials) => {
    expect(await setup.testConnection(credentials)).toBeNull();
  }),
);

test.concurrent.each(REFUSAL_CASES)(
  'Test connection fails on $name with a wrong $secret',
  (refusal) =>
    withApplication(refusal, async ({ setup }, credentials) => {
      const failure = await setup.testConnection(replaceSecret(credentials, refusal.secret));

      expect(failure?.cause).toBe(refusal.cause);
    }),
);

test.concurrent.each(TLS_TARGETS)(
  'Test connection fails on $name with a trusted certificate for another host',
  (target) =>
    withApplication(target, async ({ setup }, credentials) => {
      const serverUrl = credentials.serverUrl.replace('127.0.0.1', 'localhost');

      const failure = await setup.testConnection({ ...credentials, serverUrl });

      expect(failure?.cause).toBe('certificate');
    }),
);

test.concurrent.each(RTMP_TARGETS)(
  'the query login that Test connection finds on $name goes live at the first attempt',
  (target) =>
    withApplication(target, async ({ setup, session }, credentials, linkErrors) => {
      await setup.testConnection(credentials);
      await setup.saveSetup({ ...DEFAULT_SETUP, ...credentials, streamingEnabled: true });

      await session.startSession();

      await waitUntil('the session is live', () => session.store.getState().state === 'live', 5000);
      expect(linkErrors).toEqual([]);
    }),
);

test.concurrent.each(RTMP_TARGETS)('a session finds and saves the query login of $name', (target) =>
  withApplication(target, async ({ setup, session }, credentials) => {
    await setup.saveSetup({ ...DEFAULT_SETUP, ...credentials, streamingEnabled: true });

    await session.startSession();
    await waitUntil('the session is live', () => session.store.getState().state === 'live');

    expect(setup.store.getState().profile?.loginForm).toBe('query');
  }),
);

async function withApplication(
  target: Target,
  action: (
    application: Application,
    credentials: CredentialsInput,
    linkErrors: object[],
  ) => Promise<void>,
) {
  const { clipPath } = await getSourceClip();
  await withServer(target, async (server, directory) => {
    const booth = await startBooth({
      clips: [openClip(clipPath)],
      dataDirectory: path.join(directory, 'booth'),
      caPath: server.caPath,
    });
    const linkErrors: object[] = [];
    booth.host.addListener('error', (error) => linkErrors.push(error));
    try {
      await action(booth.application, server.getCredentials(), linkErrors);
    } finally {
      await booth.kill();
    }
  });
}
