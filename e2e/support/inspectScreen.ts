import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** React Native gives any control a spoken value through this attribute; a browser only a range. */
function isOnlyAboutValueText({ all }) {
  return String(all[0]?.data).match(/^aria-valuetext="[^"]*"$/);
}

/** Returns axe's serious and critical violations, one line per element. */
export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.filter(node => !isOnlyAboutValueText(node)).map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
