import type { Phone } from '../support/Phone';

const ANIMATION_DURATION_MS = 700;

/** Writes `screenshots/<name>.png` once transitions have ended. */
export async function captureScreen({ page }: Phone, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}
