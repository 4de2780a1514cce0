import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_FONT_SCALE = 1.3;
/** Covers sheet motion and image fades, which report no end to the page. */
const SETTLE_DELAY_MS = 400;

/** A phone has no document, keyboard focus order or browser zoom, so these rules do not apply to it. */
const BROWSER_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

async function saveScreenshot(page, variant, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant, `${name}.png`), caret: 'hide' });
}

async function checkAccessibility(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
  expect.soft(problems, `Accessibility of ${name}`).toEqual([]);
}

/** Multiplies every font size and line height, as a phone's font scale does. Resolves to a function that undoes it. */
async function scaleFonts(page) {
  const originals = await page.evaluateHandle((scale) => {
    const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')];
    const textStyles = elements.map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      return { element, fontSize, lineHeight, fontFamily, cssText: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of textStyles.filter(
      ({ fontFamily }) => !/ionicons/i.test(fontFamily),
    )) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return textStyles;
  }, LARGE_FONT_SCALE);
  return () =>
    originals.evaluate((textStyles) => textStyles.forEach(({ element, cssText }) => (element.style.cssText = cssText)));
}

const changeLanguage = (page, language) => page.evaluate((code) => globalThis.dhuriDev.changeLanguage(code), language);

/** Saves screenshots/standard/<name>.png and checks the page's accessibility. */
export async function captureState(page, name) {
  await saveScreenshot(page, 'standard', name);
  await checkAccessibility(page, name);
}

/** For a screen's content state: also captures it with large text, in Hindi and on a small phone. */
export async function captureContent(page, name) {
  await captureState(page, name);

  const restoreFonts = await scaleFonts(page);
  await saveScreenshot(page, 'large-text', name);
  await restoreFonts();

  await changeLanguage(page, 'hi');
  await saveScreenshot(page, 'hindi', name);
  await changeLanguage(page, 'en');

  const standardPhone = page.viewportSize();
  await page.setViewportSize(SMALL_PHONE);
  await saveScreenshot(page, 'small', name);
  await page.setViewportSize(standardPhone);
}
