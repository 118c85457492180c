import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import path from 'node:path';

import { test } from '../browser/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const WIDE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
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
 * Declares a scene: a Playwright test whose `capture(state?, { isTall, isWide }?)` fixture scans the screen
 * for accessibility violations and saves it at each phone size. `isTall` adds an image that shows a
 * long screen whole, and `isWide` one of the largest phones.
 */
export const scene = test.extend({
  capture: async ({ app, page }, provide, { file, title }) => {
    const devTools = await page.context().newCDPSession(page);

    async function emulatePhone({ width, height, insets }) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
    }

    function saveImage(name, { width, height }) {
      const fileName = `${name}.${width}x${height}.png`;
      return page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, path.parse(file).name, fileName),
      });
    }

    await emulatePhone(LARGE_PHONE);
    await provide(async (state, { isTall, isWide } = {}) => {
      const name = toFileName(state ? `${title} ${state}` : title);
      await app.waitUntilSettled();
      await saveImage(name, LARGE_PHONE);
      expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);

      for (const phone of [SMALL_PHONE, isWide && WIDE_PHONE, isTall && TALL_PHONE].filter(
        Boolean,
      )) {
        await emulatePhone(phone);
        await app.waitUntilSettled();
        await saveImage(name, phone);
      }
      await emulatePhone(LARGE_PHONE);
      await app.waitUntilSettled();
    });
  },
});
