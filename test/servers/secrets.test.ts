import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LIVE, RECONNECTING, withBroadcast } from './support/broadcast';
import { PASSPHRASE, PASSWORD, STREAM_KEY } from './support/server-program';
import { TARGETS } from './support/targets';

const SECRETS = [STREAM_KEY, PASSWORD, encodeURIComponent(PASSWORD), PASSPHRASE];

test.concurrent.each(TARGETS)('no secret for $name is in the output or the database', (target) =>
  withBroadcast(target, async ({ server, dataDirectory, startBooth }) => {
    const booth = startBooth();
    await booth.waitForEvent(LIVE);
    await server.stop();
    await booth.waitForEvent(RECONNECTING);
    const { events, stderr } = await booth.stop();

    const database = readFileSync(path.join(dataDirectory, 'database.sqlite'), 'utf8');
    const text = [JSON.stringify(events), stderr, database].join('\n');
    expect(SECRETS.filter((secret) => text.includes(secret))).toEqual([]);
  }),
);
