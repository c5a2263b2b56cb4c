import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { type Ingest, startIngest } from '../../../dev/ingest/ingest';
import { type DevServer, startDevServer } from '../../../dev/server/dev-server';
import { withTemporaryDirectory } from '../../support/temporary-directory';
import { App } from './app';
import { DevPage } from './dev-page';

interface Fixtures {
  dataDirectory: string;
  ingest: Ingest;
  devServer: DevServer;
  devPage: DevPage;
  app: App;
}

/** Each test gets a freshly installed app, with its own engine, storage and ingest server. */
export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
  async dataDirectory({}, provideFixture) {
    await withTemporaryDirectory(provideFixture);
  },

  async ingest({ dataDirectory }, provideFixture) {
    const ingest = await startIngest({ outputDirectory: path.join(dataDirectory, 'received') });
    await provideFixture(ingest);
    await ingest.close();
  },

  async devServer({ dataDirectory, ingest }, provideFixture) {
    const bundlerUrl = process.env.BUNDLER_URL!;
    const devServer = await startDevServer({ port: 0, dataDirectory, bundlerUrl, ingest });
    await provideFixture(devServer);
    await devServer.close();
  },

  async devPage({ page, devServer }, provideFixture) {
    const uncaughtErrors: Error[] = [];
    const requestedOrigins = new Set<string>();
    page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.goto(devServer.url);
    await provideFixture(new DevPage(page));
    expect(uncaughtErrors).toEqual([]);
    expect([...requestedOrigins]).toEqual([devServer.url]);
  },

  async app({ devPage, ingest }, provideFixture) {
    const app = new App(devPage, ingest.details);
    await app.getHeading('Permissions').waitFor({ timeout: 60_000 });
    await provideFixture(app);
  },
});

export { expect };
