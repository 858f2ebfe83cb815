import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Multiplies the font size and line height of the text that is on screen now, up to each text's
 * `maxFontSizeMultiplier`; 1 restores them. Unlike a phone, this leaves `fontScale` at 1 and
 * ignores `adjustsFontSizeToFit`.
 */
export function scaleText(page: Page, scale: number): Promise<void> {
  return page.evaluate((scale) => {
    document.querySelector('#text-scale')?.remove();
    if (scale === 1) return;

    // react-native-web does not write these props to the DOM, so they are read from React's tree.
    function getMaxScale(element: HTMLElement): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const elements = document.querySelectorAll<HTMLElement>(
      '[dir=auto], [dir=auto] > span, input, textarea',
    );
    const rules = [...elements].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, getMaxScale(element));
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: ${lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${factor})`} !important;
      }`;
    });
    const style = document.createElement('style');
    document.head.append(Object.assign(style, { id: 'text-scale', textContent: rules.join('') }));
  }, scale);
}
