const assert = require('node:assert/strict');
const { describe, test } = require('node:test');
const { startMailCatcher } = require('../../dev/services/mailCatcher');
const { waitUntil } = require('../../dev/services/waitUntil');
const { registerAdventurers } = require('./support/builders');
const { getHealthStatus, requestResetCode } = require('./support/requests');
const { startDeployment } = require('./support/servers');
const { startTcpProxy } = require('./support/tcpProxy');

async function startWithProxiedMail(context) {
  const mailCatcher = await startMailCatcher();
  const proxy = await startTcpProxy(mailCatcher.smtpUrl);
  context.after(() => proxy.stop().then(mailCatcher.stop));
  const deployment = await startDeployment({ SMTP_URL: proxy.url });
  context.after(deployment.stop);
  return { deployment, proxy, messages: mailCatcher.messages };
}

describe('SMTP faults', { concurrency: true }, () => {
  for (const fault of ['disconnect', 'stall']) {
    test(`after a ${fault}, requests succeed and mail leaves when SMTP is back`, async (context) => {
      const { deployment, proxy, messages } = await startWithProxiedMail(context);
      const [adventurer] = await registerAdventurers(deployment, 1);
      // The first message leaves an established connection in the mailer's pool.
      await requestResetCode(deployment, adventurer);
      await waitUntil('the first message arrives', () => messages.length === 1);

      proxy[fault]();
      const response = await requestResetCode(deployment, adventurer);
      await waitUntil('a delivery fails', () => deployment.readLog().includes('delivery failed'));

      assert.deepEqual([response.status, await getHealthStatus(deployment)], [200, 200]);
      proxy.restore();
      await waitUntil('the second message arrives', () => messages.length >= 2);
    });
  }
});
