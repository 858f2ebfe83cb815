import tokens from '@/theme/tokens.json';

import { createElement } from './dom';

type ColorName = 'surface' | 'surfaceMuted' | 'border' | 'text' | 'textMuted' | 'danger';

const FONT_STACK = "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif";
const INTER_FACES = { 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' };

function getColor(name: ColorName): string {
  return `light-dark(${tokens.light[name]}, ${tokens.dark[name]})`;
}

/** Roboto is in react-native-web's system font stack; a local Inter takes its position. */
const fontRules = Object.entries(INTER_FACES).map(
  ([weight, face]) =>
    `@font-face { font-family: Roboto; font-weight: ${weight}; src: local('Inter-${face}'); }`,
);

const overlayRules = `
  :root { color-scheme: light dark; }
  /* The navigator asks for system-ui, which cannot be aliased. */
  [style*='system-ui'] { font-family: ${FONT_STACK} !important; }
  .stand-in-dialog, .stand-in-menu, .stand-in-toast, .stand-in-date-picker {
    box-sizing: border-box; outline: none; pointer-events: auto;
    font: 16px/1.35 ${FONT_STACK};
    color: ${getColor('text')}; background: ${getColor('surface')};
    border: 1px solid ${getColor('border')};
  }
  .stand-in-dialog, .stand-in-menu, .stand-in-toast { box-shadow: 0 10px 36px #0003; }
  :is(.stand-in-dialog, .stand-in-menu) button {
    min-height: 44px; border: 0; font: inherit; color: inherit; cursor: pointer;
    &.destructive { color: ${getColor('danger')}; }
  }
  .stand-in-dialog {
    width: 310px; padding: 22px 18px 16px; border-radius: 26px; overflow-wrap: anywhere;
    &::backdrop { background: #0007; }
    h2 { margin: 0 4px; font-size: 17px; font-weight: 600; }
    p { margin: 6px 4px 18px; font-size: 15px; white-space: pre-wrap; color: ${getColor('textMuted')}; }
    div { display: flex; flex-wrap: wrap; gap: 8px; }
    button {
      flex: 1 0 40%; min-width: fit-content; padding: 0 16px; border-radius: 22px;
      font-weight: 600; background: ${getColor('surfaceMuted')};
    }
  }
  .stand-in-menu {
    margin: 0; padding: 0; border-radius: 16px;
    &::backdrop { background: none; }
    button {
      display: flex; width: 100%; align-items: center; justify-content: space-between;
      padding: 0 16px; text-align: start; background: none;
      &:hover { background: ${getColor('surfaceMuted')}; }
      &[aria-current]::after { content: '✓' / ''; }
      & + button { border-top: 1px solid ${getColor('border')}; }
    }
  }
  .stand-in-toast {
    margin: 12px auto auto; padding: 11px 20px; border-radius: 24px; pointer-events: none;
    font-size: 15px; font-weight: 600;
    &.error { color: ${getColor('danger')}; }
  }
  .stand-in-date-picker { width: 100%; min-height: 48px; padding: 0 14px; border-radius: 12px; }
`;

export function installStylesheet(): void {
  const textContent = [...fontRules, overlayRules].join('\n');
  document.head.append(createElement('style', { textContent }));
}
