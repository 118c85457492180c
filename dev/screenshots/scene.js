import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import path from 'node:path';

import { test } from '../browser/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const TALL_PHONE = { ...LARGE_PHONE, height: 1800 };

const BLOCKING_IMPACTS = ['serious', 'critical'];
// Keyboard scrolling of a region applies to web pages, not to a phone's scroll views.
const WEB_ONLY_RULES = ['scrollable-region-focusable'];

function toFileName(text) {
  return text.toLowerCase().replaceAll(/[^a-z0-9]+/g, '-');
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .map(({ id, help, nodes }) => `${id} (${nodes.length}): ${help}: ${nodes[0].html}`);
}

/**
 * Declares a scene: a Playwright test whose `capture(state?, { isTall }?)` fixture scans the screen
 * for accessibility violations and saves it at each phone size. `isTall` adds an image that shows a
 * long screen whole.
 */
export const scene = test.extend({
  capture: async ({ app, page }, provide, { file, title }) => {
    const devTools = await page.context().newCDPSession(page);

    async function emulatePhone({ width, height, insets }) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
    }

    await emulatePhone(LARGE_PHONE);
    await provide(async (state, { isTall = false } = {}) => {
      const name = toFileName(state ? `${title} ${state}` : title);
      for (const phone of [LARGE_PHONE, SMALL_PHONE, ...(isTall ? [TALL_PHONE] : [])]) {
        await emulatePhone(phone);
        await app.waitUntilSettled();
        const fileName = `${name}.${phone.width}x${phone.height}.png`;
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, path.parse(file).name, fileName),
        });
      }
      await emulatePhone(LARGE_PHONE);
      await app.waitUntilSettled();
      expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});
