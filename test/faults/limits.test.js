const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const { afterEach, beforeEach, describe, test } = require('node:test');
const { registerAdventurers } = require('./support/builders');
const { buildPng } = require('./support/png');
const { sendRequest } = require('./support/requests');
const { startDeployment } = require('./support/servers');

const MIB = 1024 * 1024;
const MEMORY_CAP_MIB = 150;
const LARGEST_PHOTO_MIB = 184;

describe('input limits', { skip: process.platform !== 'linux' && 'reads /proc' }, () => {
  let deployment;
  let token;

  beforeEach(async () => {
    deployment = await startDeployment();
    [{ token }] = await registerAdventurers(deployment, 1);
  });
  afterEach(() => deployment.stop());

  function sendUpload(content) {
    const body = new FormData();
    body.append('file', new Blob([content]), 'photo.png');
    return sendRequest(deployment, '/uploads', { token, body });
  }

  async function assertConcurrentStatus(count, send, expectedStatus) {
    const responses = await Promise.all(Array.from({ length: count }, send));
    assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([expectedStatus]));
  }

  function assertPeakMemoryBelow(capMib) {
    const status = readFileSync(`/proc/${deployment.serverPid}/status`, 'utf8');
    const peakMib = status.match(/VmHWM:\s*(\d+) kB/)[1] / 1024;
    assert.ok(peakMib < capMib, `peak memory of ${peakMib} MiB exceeds ${capMib} MiB`);
  }

  test('bodies and dimensions past their limits are refused under the memory cap', async () => {
    const body = { email: 'a'.repeat(64 * 1024), password: '' };
    const file = Buffer.alloc(10 * MIB + 1);
    const png = buildPng({ edgePx: 1, declaredEdgePx: 50_000 });

    await assertConcurrentStatus(16, () => sendRequest(deployment, '/auth/login', { body }), 413);
    await assertConcurrentStatus(2, () => sendUpload(file), 413);
    await assertConcurrentStatus(16, () => sendUpload(png), 422);

    assertPeakMemoryBelow(MEMORY_CAP_MIB);
  });

  test('a colour profile that inflates to 200 MiB is skipped under the memory cap', async () => {
    const response = await sendUpload(buildPng({ edgePx: 1, profileBytes: 200 * MIB }));

    assert.equal(response.status, 201);
    assertPeakMemoryBelow(MEMORY_CAP_MIB);
  });

  test('64-megapixel photos are decoded one at a time', async () => {
    const png = buildPng({ edgePx: 8000 });

    await assertConcurrentStatus(2, () => sendUpload(png), 201);

    assertPeakMemoryBelow(MEMORY_CAP_MIB + LARGEST_PHOTO_MIB);
  });
});
