import type { Page } from '@playwright/test';

/**
 * Multiplies the font size and line height of the text that is on screen now; 1 restores them.
 * Unlike a phone, this ignores `maxFontSizeMultiplier` and leaves `fontScale` at 1.
 */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate((scale) => {
    document.querySelector('#text-scale')?.remove();
    if (scale === 1) return;

    const elements = document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea');
    const rules = [...elements].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: ${lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`} !important;
      }`;
    });
    const style = document.createElement('style');
    document.head.append(Object.assign(style, { id: 'text-scale', textContent: rules.join('') }));
  }, scale);
}
