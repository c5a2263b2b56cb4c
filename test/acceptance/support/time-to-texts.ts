import type { Locator } from '@playwright/test';

/**
 * Clicks `button` and returns the time until its document shows each of `texts` as a line. The time
 * is taken in the page, so it excludes Playwright's polling and round trips.
 */
export async function measureTimeToTextsMs(button: Locator, texts: string[]) {
  const measurement = await button.evaluateHandle((element, expectedTexts) => {
    let clickedAtMs = NaN;
    element.addEventListener('pointerup', (event) => (clickedAtMs = event.timeStamp));
    const elapsedMs = new Promise<number>((resolve) => {
      new MutationObserver(() => {
        const lines = document.body.innerText.split('\n');
        if (expectedTexts.every((text) => lines.includes(text)))
          resolve(performance.now() - clickedAtMs);
      }).observe(document.body, { subtree: true, childList: true, characterData: true });
    });
    return { elapsedMs };
  }, texts);

  await button.click();
  return measurement.evaluate(({ elapsedMs }) => elapsedMs);
}
