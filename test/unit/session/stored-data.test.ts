import { readFileSync } from 'node:fs';

import { launchApplication, startLiveSession } from '../../support/fake-application';
import { createFakeServices } from '../../support/fake-services';
import { dumpDatabase, listAllFragments, silenceWarnings, summarizeJournal } from './support';

silenceWarnings();

test.each([
  'rtmp://ingest.example/live',
  'rtmp://ingest.example/live/SECRET-key',
  'rtmps://booth:SECRET-login@ingest.example/live?token=SECRET-token',
  'srt://ingest.example:9000?passphrase=SECRET-passphrase&streamid=SECRET-id',
])('no database row holds a secret after a session with %s', async (serverUrl) => {
  const credentials = { serverUrl, streamKey: 'SECRET-key', username: 'booth', password: 'SECRET' };
  const app = await startLiveSession(credentials);
  app.engine.failConnection('credentialsRejected', { message: 'Unknown key SECRET-key' });
  await app.session.stopSession();

  const rows = JSON.stringify(dumpDatabase(app.services.database));
  expect(rows).toContain('ingest.example');
  expect(rows).not.toContain('SECRET');
});

/**
 * `release-1.0.sqlite` was written by release 1.0: a session with an outage and a hand-over, then a
 * session that was killed. Never regenerate it; a later release adds a file of its own.
 */
describe('what release 1.0 stored', () => {
  const ENDED_SESSION_ID = 'lXZ71jKWFy_PprX377lov';
  const STORED_SECRETS = {
    'FvJKL6rtfX-Ugp50xDJaO': {
      serverUrl: 'rtmp://ingest.example/live',
      streamKey: 'booth-key',
      password: 'example-password',
    },
  };

  async function launchOnStoredData() {
    const bytes = readFileSync(require.resolve('./release-1.0.sqlite'));
    const services = await createFakeServices(bytes);
    services.secretValues.set('stream-profiles', JSON.stringify(STORED_SECRETS));
    return launchApplication(services);
  }

  test('gives the same setup', async () => {
    const app = await launchOnStoredData();
    expect(app.setup.store.getState()).toMatchObject({
      profile: {
        streamKey: 'booth-key',
        username: 'booth',
        password: 'example-password',
        targetBitrateKbps: 4000,
        resolution: '1080p',
        loginForm: 'challenge',
      },
      election: { district: 'വയനാട്', psNumber: '112', psSuffix: 'A' },
      settings: { camera: 'front', antiFlicker: '50' },
    });
  });

  test('gives the same session summary', async () => {
    const app = await launchOnStoredData();
    expect(app.session.getSummary(ENDED_SESSION_ID)).toMatchObject({
      startedAt: '2026-04-23T01:30:00.000Z',
      endedAt: '2026-04-23T01:30:14.000Z',
      liveSeconds: 10,
      reconnectCount: 1,
      totalSizeBytes: 3_500_000,
    });
  });

  test('lists both fragments', async () => {
    expect(listAllFragments(await launchOnStoredData())).toHaveLength(2);
  });

  test('gives the same hand-over fingerprint', async () => {
    const app = await launchOnStoredData();
    expect(app.handOver.listHandOvers(ENDED_SESSION_ID)).toMatchObject([
      { fingerprint: 'af75dc17073a0c8b44743cb9b02718e05f91e843d2ac78f4c1d17f157e002847' },
    ]);
  });

  test('has its killed session recovered', async () => {
    const app = await launchOnStoredData();
    expect(summarizeJournal(app, 'session')).toEqual(['0 sessionStarted', '6000 sessionCrashed']);
  });
});
