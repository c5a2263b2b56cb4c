import { readFileSync } from 'node:fs';
import path from 'node:path';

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
