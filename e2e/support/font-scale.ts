import type { Page } from '@playwright/test';

/**
 * `FONT_SCALE=1.3 npm run screenshots` imitates a phone's large-text setting, which a browser lacks. Unlike a
 * phone, it ignores maxFontSizeMultiplier and adjustsFontSizeToFit, and useWindowDimensions still reports 1.
 */
const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

/** Multiplies the font size and line height of each text and input that is not scaled yet by FONT_SCALE. */
export async function applyFontScale(page: Page): Promise<void> {
  if (FONT_SCALE === 1) return;
  await page.evaluate((scale) => {
    const elements = document.querySelectorAll<HTMLElement>(
      ':is(div[dir], span, h1, input):not([data-scaled])',
    );
    // All sizes are read before any is written, because a nested text inherits from its parent.
    const measurements = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, FONT_SCALE);
}
