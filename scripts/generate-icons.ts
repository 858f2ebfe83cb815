// Draws the app icons and splash images as SVG and renders them to assets/.
// Usage: npx tsx scripts/generate-icons.ts
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/find-chromium';
import { dark, light, srmColorStops } from '../src/theme/tokens.json';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const CANVAS_SIZE = 1024;

// The glass is centred on the origin and is 720 units high, including its foam.
const GLASS_PATH =
  'M-206-262H206C214-170 208-96 184-10C160 76 138 170 138 250V318Q138 360 96 360H-96Q-138 360-138 318V250C-138 170-160 76-184-10C-208-96-214-170-206-262Z';
const BEER_PATH =
  'M-186-250H186C193-166 187-98 164-15C140 71 118 168 118 250V270Q118 302 84 304Q0 310-84 304Q-118 302-118 270V250C-118 168-140 71-164-15C-187-98-193-166-186-250Z';
const FOAM_PATH =
  'M-188-172C-244-176-252-272-186-290C-176-340-112-356-76-328C-46-372 38-372 68-330C110-356 176-338 186-290C252-272 246-180 190-172C160-168 140-178 122-178C104-178 102-164 102-146V-122C102-82 46-82 46-122V-140C46-170 20-176-4-168C-70-146-120-168-188-172Z';
const HIGHLIGHT_PATH = 'M-142-104C-132-30-92 70-80 226';
const BUBBLES = [
  { x: 104, y: -22, radius: 13 },
  { x: 18, y: 6, radius: 19 },
  { x: 66, y: 92, radius: 15 },
  { x: 4, y: 156, radius: 11 },
  { x: 52, y: 226, radius: 9 },
];

const BACKGROUND = `
  <radialGradient id="glow" cx="50%" cy="46%" r="72%">
    <stop offset="0" stop-color="${srmColorStops[20]}" />
    <stop offset="0.55" stop-color="${srmColorStops[30]}" />
    <stop offset="1" stop-color="${dark.background}" />
  </radialGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#glow)" />`;

function drawBubbles(fill: string): string {
  return BUBBLES.map(
    ({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" />`,
  ).join('');
}

/** `outlineColor` separates the foam and the glass from a light background. */
function drawPint(scale: number, outlineColor = 'none'): string {
  return `
    <linearGradient id="beer" x1="0.3" y1="0" x2="0.7" y2="1">
      <stop offset="0.1" stop-color="${srmColorStops[2]}" />
      <stop offset="0.4" stop-color="${srmColorStops[4]}" />
      <stop offset="0.75" stop-color="${srmColorStops[6]}" />
      <stop offset="1" stop-color="${srmColorStops[10]}" />
    </linearGradient>
    <linearGradient id="foam" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0.2" stop-color="${light.surface}" />
      <stop offset="1" stop-color="${dark.text}" />
    </linearGradient>
    <clipPath id="beer-outline"><path d="${BEER_PATH}" /></clipPath>
    <g transform="scale(${scale})">
      <path d="${GLASS_PATH}" fill="${srmColorStops[1]}" fill-opacity="0.62" stroke="${outlineColor}" stroke-width="9" />
      <path d="${FOAM_PATH}" fill="none" stroke="${outlineColor}" stroke-width="18" stroke-linejoin="round" />
      <path d="${BEER_PATH}" fill="url(#beer)" />
      <g clip-path="url(#beer-outline)">
        <path d="${FOAM_PATH}" transform="translate(0 20)" fill="${srmColorStops[6]}" opacity="0.55" />
      </g>
      <path d="${HIGHLIGHT_PATH}" fill="none" stroke="white" stroke-opacity="0.5" stroke-width="26" stroke-linecap="round" />
      <g opacity="0.7">${drawBubbles(light.surface)}</g>
      <path d="${FOAM_PATH}" fill="url(#foam)" />
    </g>`;
}

/** Android uses only the alpha channel of a themed icon or a notification icon. */
function drawSilhouette(scale: number): string {
  return `
    <mask id="silhouette" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
      <g transform="scale(${scale})">
        <path d="${GLASS_PATH}" fill="white" />
        <path d="${HIGHLIGHT_PATH}" transform="translate(0 24) scale(0.94)" fill="none" stroke="black" stroke-width="30" stroke-linecap="round" />
        ${drawBubbles('black')}
        <path d="${FOAM_PATH}" fill="white" stroke="black" stroke-width="56" paint-order="stroke" />
      </g>
    </mask>
    <rect x="-512" y="-512" width="1024" height="1024" fill="white" mask="url(#silhouette)" />`;
}

// A launcher can crop an adaptive icon to the central circle of 66/108 of its width.
const ADAPTIVE_SCALE = 0.7;
// Android crops the splash image to a circle as well.
const SPLASH_SCALE = 1.15;

const IMAGES = [
  { fileName: 'icon.png', content: BACKGROUND + drawPint(1.04) },
  { fileName: 'adaptive-icon-background.png', content: BACKGROUND },
  { fileName: 'adaptive-icon-foreground.png', content: drawPint(ADAPTIVE_SCALE) },
  { fileName: 'adaptive-icon-monochrome.png', content: drawSilhouette(ADAPTIVE_SCALE) },
  { fileName: 'notification-icon.png', content: drawSilhouette(1.3), sizePixels: 96 },
  { fileName: 'splash.png', content: drawPint(SPLASH_SCALE, dark.textMuted) },
  { fileName: 'splash-dark.png', content: drawPint(SPLASH_SCALE) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { fileName, content, sizePixels = CANVAS_SIZE } of IMAGES) {
      await page.setViewportSize({ width: sizePixels, height: sizePixels });
      await page.setContent(
        `<body style="margin: 0"><svg style="display: block" viewBox="-512 -512 1024 1024">${content}</svg></body>`,
      );
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
