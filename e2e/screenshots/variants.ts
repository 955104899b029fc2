import type { Page } from '@playwright/test';

const REFERENCE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };

/** Calls the app's i18next instance, because the language picker would leave the screen. */
function setLanguage(page: Page, languageTag: string) {
  return page.evaluate(tag => {
    const root = document.getElementById('root');
    const fiberKey = Object.keys(root).find(key => key.startsWith('__reactContainer'));
    const findInstance = fiber =>
      fiber &&
      (fiber.memoizedProps?.i18n ?? findInstance(fiber.child) ?? findInstance(fiber.sibling));
    return findInstance(root[fiberKey].stateNode.current)
      .changeLanguage(tag)
      .then(() => {});
  }, languageTag);
}

/** Sets `fontScale` in the state of each `useWindowDimensions`. A browser always reports 1. */
function setWindowFontScale(page: Page, scale: number) {
  return page.evaluate(fontScale => {
    const root = document.getElementById('root');
    const fiberKey = Object.keys(root).find(key => key.startsWith('__reactContainer'));
    const fibers = [root[fiberKey].stateNode.current];
    for (const fiber of fibers) {
      fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.queue?.dispatch && hook.memoizedState?.fontScale) {
          hook.queue.dispatch({ ...hook.memoizedState, fontScale });
        }
      }
    }
  }, scale);
}

/** Imitates the system's text size. The limits of a text are React props, which the DOM lacks. */
function setTextScale(page: Page, scale: number) {
  return page.evaluate(systemFactor => {
    const findMaxFactor = fiber => {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      const maxFactor = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      return maxFactor ?? (fiber.return ? findMaxFactor(fiber.return) : Infinity);
    };
    // react-native-web gives the root of each text and each input a `dir` attribute.
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] *')].filter(
      element => !getComputedStyle(element).fontFamily.includes('Material'),
    );
    for (const element of texts) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.baseFont ??= `${fontSize} ${lineHeight}`;
    }
    for (const element of texts) {
      const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
      const factor = Math.min(systemFactor, findMaxFactor(element[fiberKey]));
      const [size, lineHeight] = element.dataset.baseFont.split(' ').map(parseFloat);
      element.style.fontSize = `${size * factor}px`;
      element.style.lineHeight = lineHeight ? `${lineHeight * factor}px` : '';
    }
  }, scale);
}

function createLanguageVariant(languageTag: string) {
  return async (page: Page) => {
    await page.setViewportSize(SMALL_VIEWPORT);
    await setLanguage(page, languageTag);
    return async () => {
      await setLanguage(page, 'en-US');
      await page.setViewportSize(REFERENCE_VIEWPORT);
    };
  };
}

/** Each variant changes the current screen and returns the function that changes it back. */
export const variants = {
  small: createLanguageVariant('en-US'),
  de: createLanguageVariant('de'),
  ar: createLanguageVariant('ar'),
  'large-text': async (page: Page) => {
    await setWindowFontScale(page, 2);
    await setTextScale(page, 2);
    return async () => {
      await setWindowFontScale(page, 1);
      await setTextScale(page, 1);
    };
  },
};
