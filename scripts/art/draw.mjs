// Draws the icons and the splash into assets/images/: `node scripts/art/draw.mjs`. Needs `chromium` on PATH.
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';
import { launchOptions } from '../lib/chromium.mjs';
import { emblem } from './emblem.mjs';

const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.92, backdrop: true },
  // Android may mask all but a central circle, 66/108 of the width across.
  { name: 'adaptive-icon', size: 1024, scale: 0.64 },
  { name: 'splash', size: 1024, scale: 0.72 },
  { name: 'favicon', size: 64, scale: 1.12 },
];
const RGB = 2;
const RGBA = 6;

const browser = await chromium.launch(launchOptions());
for (const image of IMAGES) {
  const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
  await page.setContent(`<body style="margin:0">${emblem(image)}</body>`);
  const picture = PNG.sync.read(await page.screenshot({ omitBackground: true }));
  // The App Store refuses an icon with an alpha channel.
  const png = PNG.sync.write(picture, { colorType: image.backdrop ? RGB : RGBA });
  writeFileSync(new URL(`../../assets/images/${image.name}.png`, import.meta.url), png);
}
await browser.close();
