/** Renders the app icons and splash images into `assets/icons`. Run: `npx tsx scripts/generateIcons.ts` */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { darkColors, lightColors } from '../src/theme/colors';
import { findChromium } from './findChromium';

const SIZE_PX = 1024;
const outputDirectory = path.join(__dirname, '../assets/icons');

interface MarkColors {
  roof: string;
  warm: string;
  cool: string;
}

/** The mark is centered on the origin, within a circle of radius 420. */
function drawMark({ roof, warm, cool }: MarkColors, scale: number): string {
  const half = 'M-34 -130 L-218 26 V274 H-34 Z';
  const snowflake = [0, 60, 120, 180, 240, 300]
    .map((angle) => `<path d="M0 0 V-70 M-17 -56 L0 -39 L17 -56" transform="rotate(${angle})"/>`)
    .join('');
  const flame =
    'M4 -74 C10 -40 54 -22 54 18 A54 54 0 0 1 -54 18 C-54 0 -46 -14 -34 -26 ' +
    'C-32 -14 -26 -8 -19 -6 C-25 -34 -16 -58 4 -74 Z';
  return `
    <g transform="scale(${scale})" stroke-linejoin="round" stroke-linecap="round">
      <mask id="symbols" maskUnits="userSpaceOnUse" x="-400" y="-400" width="800" height="800">
        <rect x="-400" y="-400" width="800" height="800" fill="white"/>
        <path d="${flame}" transform="translate(-126 136)" fill="black"/>
        <g transform="translate(126 128)" stroke="black" stroke-width="13">${snowflake}</g>
      </mask>
      <path d="M-310 -14 L0 -276 L310 -14" fill="none" stroke="${roof}" stroke-width="60"/>
      <g mask="url(#symbols)" stroke-width="40">
        <path d="${half}" fill="${warm}" stroke="${warm}"/>
        <path d="${half}" fill="${cool}" stroke="${cool}" transform="scale(-1 1)"/>
      </g>
    </g>`;
}

const colorsOnNavy: MarkColors = {
  roof: lightColors.onPanel,
  warm: lightColors.heatingGraphic,
  cool: lightColors.coolingGraphic,
};

const navyBackground = `
  <linearGradient id="navy" x2="0" y2="1">
    <stop stop-color="${darkColors.panel}"/>
    <stop offset="1" stop-color="${lightColors.panel}"/>
  </linearGradient>
  <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#navy)"/>`;

/** Android masks an adaptive icon to a circle of 66/108 of its width. */
const ADAPTIVE_SCALE = 0.66;

const drawings = {
  icon: navyBackground + drawMark(colorsOnNavy, 1.08),
  'adaptive-foreground': drawMark(colorsOnNavy, ADAPTIVE_SCALE),
  'adaptive-monochrome': drawMark({ roof: 'white', warm: 'white', cool: 'white' }, ADAPTIVE_SCALE),
  splash: drawMark({ ...colorsOnNavy, roof: lightColors.title }, 1),
  'splash-dark': drawMark(colorsOnNavy, 1),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
    const viewBox = `${-SIZE_PX / 2} ${-SIZE_PX / 2} ${SIZE_PX} ${SIZE_PX}`;
    for (const [name, drawing] of Object.entries(drawings)) {
      await page.setContent(
        `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${drawing}</svg>`,
      );
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
