const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` and returns its first truthy result. */
async function waitUntil(description, getValue, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}

module.exports = { waitUntil };
