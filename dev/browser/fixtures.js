import { test as base, expect } from '@playwright/test';

import { createApiClient, registerAccount } from '../seed/api';
import { runServerJob } from '../services/apiServer';
import { runQuery } from '../services/database';
import { createAppDriver } from './appDriver';

// The browser, Metro's client and third-party web shims log these; a phone never does.
const IGNORED_CONSOLE_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to .*\/(hot|message)' failed/,
  /GL Driver Message|software WebGL/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /could not find scrollable ref/i,
  /Reduced motion setting is enabled/,
];

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    const isIgnored = IGNORED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (isProblem && !isIgnored) problems.push(message.text().slice(0, 600));
  });
  return problems;
}

function connectAccount(apiUrl, account) {
  return { ...account, api: createApiClient(apiUrl, account.token) };
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  environment: ({}, provide) => provide(JSON.parse(process.env.BROWSER_TEST_ENVIRONMENT)),

  baseURL: ({ environment }, provide) => provide(environment.previewUrl),

  /** The server behind the preview. Each account has `token`, `user` and an `api` client. */
  backend: ({ environment }, provide) => {
    const { apiUrl, settings } = environment;
    return provide({
      /** @param {{ role: 'adventurer' | 'organizer' }} fields Any fields of the registration. */
      register: (fields) => registerAccount(apiUrl, fields),
      runJob: (jobName) => runServerJob(settings, jobName),
      runQuery: (sql, parameters) => runQuery(settings.DATABASE_URL, sql, parameters),
    });
  },

  /** What `seedDatabase` returned. Every test shares this data, so write as a new account. */
  seed: ({ environment }, provide) => {
    const { apiUrl, seed } = environment;
    return provide({
      ...seed,
      adventurer: connectAccount(apiUrl, seed.adventurer),
      organizer: connectAccount(apiUrl, seed.organizer),
    });
  },

  /** Turn it off for a test that makes the app throw on purpose. */
  isConsoleChecked: [true, { option: true }],

  app: async ({ environment, page, isConsoleChecked }, provide) => {
    const problems = collectConsoleProblems(page);
    const app = createAppDriver(page, environment.apiUrl);
    await provide(app);
    await app.network.reset();
    if (isConsoleChecked) expect([...new Set(problems)], 'console warnings and errors').toEqual([]);
  },
});
