import { expect, type FrameLocator } from '@playwright/test';

import type { IngestDetails } from '../../../dev/ingest/ingest';
import type { DevPage } from './dev-page';

/** The app in the phone's frame, operated as a user would. */
export class App {
  readonly screen: FrameLocator;

  constructor(
    private readonly devPage: DevPage,
    private readonly ingest: IngestDetails,
  ) {
    this.screen = devPage.getPhoneFrame();
  }

  getHeading(name: string) {
    return this.screen.getByRole('heading', { name, exact: true });
  }

  getButton(name: string | RegExp) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.screen.getByRole('textbox', { name });
  }

  /** Ignores the hidden screens below the top of the navigation stack. */
  getText(text: string | RegExp) {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  getBanner(text: string) {
    return this.screen.getByRole('alert').filter({ hasText: text });
  }

  /** Launches the app again at `route`. */
  async openDeepLink(route: string) {
    const { page } = this.devPage;
    await page.mainFrame().childFrames()[0].goto(new URL(route, page.url()).href);
  }

  async openSetup() {
    await this.devPage.pressButton('Grant all');
    await this.getButton('Continue').click();
    await expect(this.getHeading('Setup')).toBeVisible();
  }

  /** Fills Setup for AC 45, PS 112 and the stand-in ingest. `overrides` is keyed by field label. */
  async fillSetup(overrides: Record<string, string> = {}) {
    const values = {
      'Server URL': this.ingest.rtmpUrl,
      'Stream key': this.ingest.streamKey,
      State: 'Kerala',
      District: 'Wayanad',
      'AC number': '45',
      'PS number': '112',
      ...overrides,
    };
    for (const [label, value] of Object.entries(values)) await this.getField(label).fill(value);
  }

  async saveSetup() {
    await this.getButton('Save').click();
    await expect(this.getHeading('Preflight')).toBeVisible();
  }

  /** Goes from a fresh install to Preflight. */
  async completeSetup(overrides: Record<string, string> = {}) {
    await this.openSetup();
    await this.fillSetup(overrides);
    await this.saveSetup();
  }

  /** Goes from Preflight to LIVE. */
  async startBroadcast() {
    await this.getButton('Start broadcast').click();
    await expect(this.getText('LIVE')).toBeVisible();
  }

  /** Goes from a fresh install to LIVE. */
  async startLiveSession() {
    await this.completeSetup();
    await this.startBroadcast();
  }

  /** Goes from Broadcast to Session summary. */
  async stopBroadcast() {
    await this.getButton('Stop').click();
    await this.getButton('Stop broadcast').hover();
    await this.devPage.page.mouse.down();
    await expect(this.getHeading('Session summary')).toBeVisible();
    await this.devPage.page.mouse.up();
  }
}
