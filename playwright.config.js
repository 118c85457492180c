const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

// Each test's window would otherwise preload the address bar's pop-ups, at 2 s of CPU time.
const CHROMIUM_ARGUMENTS = ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'];

module.exports = defineConfig({
  globalSetup: './dev/browser/globalSetup.js',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath, args: CHROMIUM_ARGUMENTS },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    reducedMotion: 'reduce',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: './test/browser' },
    {
      name: 'screenshots',
      testDir: './dev/screenshots/scenes',
      testMatch: '*.js',
      fullyParallel: true,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
