import { mkdir, writeFile } from 'node:fs/promises';
import { test } from '@playwright/test';
import { listSeriousViolations } from '../support/inspectScreen';
import type { Phone } from '../support/Phone';
import { variants } from './variants';

const ANIMATION_DURATION_MS = 700;
const LAYOUT_DURATION_MS = 400;
const EXTRA_CAPTURE_TIMEOUT_MS = 10_000;

/** The names of `variants`, and `axe`, to capture as well. */
const extraNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? [];

/** Writes `screenshots/<name>.png` once transitions have ended, and `<variant>/<name>.png`. */
export async function captureScreen({ page }: Phone, name: string) {
  test.setTimeout(test.info().timeout + extraNames.length * EXTRA_CAPTURE_TIMEOUT_MS);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });

  if (extraNames.includes('axe')) {
    await mkdir('screenshots/axe', { recursive: true });
    await writeFile(`screenshots/axe/${name}.txt`, (await listSeriousViolations(page)).join('\n'));
  }
  for (const [variantName, applyVariant] of Object.entries(variants)) {
    if (extraNames.includes(variantName)) {
      const revertVariant = await applyVariant(page);
      await page.waitForTimeout(LAYOUT_DURATION_MS);
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      await revertVariant();
    }
  }
}
