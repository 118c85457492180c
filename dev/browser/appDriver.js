import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { waitUntil } from '../services/waitUntil';
import { createNetwork } from './network';

const PHOTO_DIRECTORY = path.join(__dirname, '../seed/photos');
const QUIET_PERIOD_MS = 350;
const PRESSABLE_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'];

/** Runs in the page. */
function isPageRendered() {
  const isVisible = (element) => element.checkVisibility();
  return (
    document.getElementById('root').innerText !== '' &&
    document.fonts.status === 'loaded' &&
    ![...document.querySelectorAll('[data-map-state=rendering]')].some(isVisible)
  );
}

/** Runs on every page load, but stores each login once, so that a logout outlasts a reload. */
function storeCredentials({ loginId, token, user }) {
  if (sessionStorage.getItem(loginId)) return;
  sessionStorage.setItem(loginId, 'stored');
  const state = { token, userId: user.id, role: user.role, companyId: user.companyId };
  localStorage.setItem('auth', JSON.stringify({ state, version: 0 }));
}

/** Drives the browser preview as a user would. Each action waits until the screen has settled. */
export function createAppDriver(page, apiUrl) {
  const network = createNetwork(page, apiUrl);

  async function waitUntilSettled() {
    let busyAt = Date.now();
    await waitUntil('the screen has loaded', async () => {
      if (!network.isIdle() || !(await page.evaluate(isPageRendered))) busyAt = Date.now();
      return Date.now() - busyAt > QUIET_PERIOD_MS;
    });
  }

  function findPressable(name) {
    const [first, ...others] = PRESSABLE_ROLES.map((role) =>
      page.getByRole(role, { name, exact: true }),
    );
    return others.reduce((union, locator) => union.or(locator), first);
  }

  return {
    network,
    waitUntilSettled,

    /**
     * @param {string} route
     * @param {object} [options]
     * @param {{ token: string, user: object }} [options.account] Omit it to open as a guest.
     * @param {object} [options.settings] Overrides the defaults in `dev/preview/platform.js`.
     */
    async open(route, { account, settings } = {}) {
      await page.addInitScript(
        (previewSettings) => Object.assign(globalThis, { previewSettings }),
        { apiUrl, ...settings },
      );
      if (account) {
        const { token, user } = account;
        await page.addInitScript(storeCredentials, { loginId: randomUUID(), token, user });
      }
      await page.goto(route);
      await waitUntilSettled();
    },

    /** Presses the last control with this accessible name, which is the one in the top sheet. */
    async press(name) {
      await findPressable(name).last().click();
      await waitUntilSettled();
    },

    async fill(label, text) {
      await page.getByRole('textbox', { name: label }).last().fill(text);
      await waitUntilSettled();
    },

    /** Sets the open date or time picker to `value` and confirms it. */
    async confirmPicker(value) {
      await page.getByTestId('date-time-picker').fill(value);
      await this.press('Done');
    },

    /** Presses `name` and answers the photo picker with files from `dev/seed/photos`. */
    async pickPhotos(name, fileNames) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), this.press(name)]);
      await chooser.setFiles(fileNames.map((fileName) => path.join(PHOTO_DIRECTORY, fileName)));
      await waitUntilSettled();
    },

    async scrollTo(text) {
      const element = page.getByText(text).filter({ visible: true }).last();
      await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
      await waitUntilSettled();
    },
  };
}
