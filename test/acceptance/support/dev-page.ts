import { expect, type Page } from '@playwright/test';

import type { PhoneCommand } from '../../../dev/phone/phone-commands';

const FAST_FORWARD_TIMEOUT_MS_PER_MINUTE = 20_000;

/** The controls around the phone, by their visible labels. */
export class DevPage {
  constructor(readonly page: Page) {}

  getPhoneFrame() {
    return this.page.getByTitle('Phone').contentFrame();
  }

  getReceivedVideo() {
    return this.page.getByLabel('Received stream');
  }

  getIndicator(label: string) {
    return this.page.getByRole('status', { name: label });
  }

  async setSwitch(label: string, checked: boolean) {
    await this.page.getByRole('switch', { name: label }).setChecked(checked);
  }

  async selectOption(label: string, option: string) {
    await this.page.getByRole('combobox', { name: label, exact: true }).selectOption(option);
  }

  async pressButton(label: string) {
    await this.page.getByRole('button', { name: label, exact: true }).click();
  }

  /** Resolves when the session clock runs in real time again. */
  async advanceClock(minutes: 1 | 10 | 25) {
    const expectedOffsetMs = (await this.getClockOffsetMs()) + 1000;
    await this.pressButton(`Fast-forward ${minutes} min`);
    await expect.poll(() => this.getClockOffsetMs()).toBeGreaterThan(expectedOffsetMs);
    await expect(this.getIndicator('Fast-forward')).toHaveText('Off', {
      timeout: minutes * FAST_FORWARD_TIMEOUT_MS_PER_MINUTE,
    });
  }

  async setPhoneClock(time: Date) {
    const offsetMs = time.getTime() - Date.now() - (await this.getClockOffsetMs());
    const command: PhoneCommand = { name: 'shiftClock', offsetMs };
    await this.page.evaluate((message) => window.frames[0].postMessage(message), command);
  }

  private getClockOffsetMs(): Promise<number> {
    return this.page.evaluate(() => JSON.parse(localStorage.system).state.clockOffsetMs);
  }
}
