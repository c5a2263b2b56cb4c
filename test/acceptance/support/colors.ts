import type { Locator } from '@playwright/test';

/** True if red dominates the element's background, which rules out amber, green and grey. */
export async function hasRedBackground(locator: Locator) {
  const color = await locator.evaluate((element) => getComputedStyle(element).backgroundColor);
  const [red, green, blue] = color.match(/\d+/g)!.map(Number);
  return red > 128 && red > 2.5 * Math.max(green, blue);
}
