// Draws the icon, splash and favicon from assets/images/mark.svg.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium';

const FOLDER = join(__dirname, '../assets/images');
const GROUND = 'background:linear-gradient(160deg,#8B5CF6,#4C1D95)';
const ROUNDED = `${GROUND};border-radius:24%`;
// Android crops an adaptive icon to its middle two thirds.
const IMAGES = [
  { name: 'icon', size: 1024, style: GROUND, markWidth: '86%' },
  { name: 'icon-foreground', size: 1024, style: '', markWidth: '60%' },
  { name: 'splash', size: 512, style: ROUNDED, markWidth: '86%' },
  { name: 'favicon', size: 96, style: ROUNDED, markWidth: '100%' },
];

async function main(): Promise<void> {
  const mark = readFileSync(join(FOLDER, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, style, markWidth } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>svg{width:${markWidth}}</style><div style="position:fixed;inset:0;display:grid;place-items:center;${style}">${mark}</div>`,
    );
    await page.screenshot({ path: join(FOLDER, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void main();
