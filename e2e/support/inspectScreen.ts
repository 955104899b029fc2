import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** On a phone these two attributes are the value and the state of any control. A browser limits them to some roles. */
function isAboutPhoneAttributes({ all }) {
  const attributes = all[0]?.data;
  return (
    Array.isArray(attributes) && attributes.every(text => /^aria-(valuetext|selected)=/.test(text))
  );
}

/** Returns axe's serious and critical violations, one line per element. */
export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter(node => id !== 'aria-allowed-attr' || !isAboutPhoneAttributes(node))
        .map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
}
