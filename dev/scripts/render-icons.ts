// Renders the PNG files in assets/ from assets/source/: npx tsx dev/scripts/render-icons.ts
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import playwrightConfig from '../../playwright.config';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');

function buildLayer(fileName: string, css = ''): string {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'source', fileName), 'utf8');
  return `<div style="position: fixed; inset: 0; overflow: hidden; ${css}">${svg}</div>`;
}

// Android masks an adaptive icon to the central two thirds of its canvas.
const ADAPTIVE_SCALE = 'scale: 0.68;';
const WHITE_SILHOUETTE = 'filter: brightness(0) invert(1);';

const icons = [
  { name: 'icon', size: 1024, html: buildLayer('background.svg') + buildLayer('mark.svg') },
  { name: 'adaptive-icon', size: 432, html: buildLayer('mark.svg', ADAPTIVE_SCALE) },
  {
    name: 'monochrome-icon',
    size: 432,
    html: buildLayer('mark.svg', ADAPTIVE_SCALE + WHITE_SILHOUETTE),
  },
  {
    name: 'notification-icon',
    size: 96,
    html: buildLayer('mark.svg', `scale: 1.5; ${WHITE_SILHOUETTE}`),
  },
  {
    name: 'splash-icon',
    size: 448,
    html: buildLayer('background.svg', 'border-radius: 24%') + buildLayer('mark.svg'),
  },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const { name, size, html } of icons) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(html);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
