// Renders assets/source/*.svg to the PNG files in assets/ that the app config names.
import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config.js';

const SIZES = { icon: 1024, 'adaptive-icon': 1024, 'splash-icon': 1024, 'notification-icon': 96 };
const ASSET_DIRECTORY = new URL('../assets/', import.meta.url);

const browser = await chromium.launch(playwrightConfig.use.launchOptions);
for (const [name, size] of Object.entries(SIZES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.goto(new URL(`source/${name}.svg`, ASSET_DIRECTORY).href);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
