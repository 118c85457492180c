const { closeSync, mkdtempSync, openSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { startApiServer } = require('../../../dev/services/apiServer');
const { findFreePort } = require('../../../dev/services/ports');
const { startTestBackend } = require('../../../dev/services/testBackend');

/**
 * Starts a test backend whose instances log to one file, which `readLog` returns.
 *
 * `startInstance(overrides, port)` adds a server on the same database and upload directory.
 * `stop` ends every instance.
 */
async function startDeployment(overrides) {
  const logPath = path.join(mkdtempSync(path.join(tmpdir(), 'wildweek-log-')), 'server.log');
  const logDescriptor = openSync(logPath, 'a');
  const backend = await startTestBackend({ RUST_LOG: undefined, ...overrides }, { logDescriptor });
  const instances = [];

  async function startInstance(instanceOverrides, port) {
    port ??= await findFreePort();
    const address = `127.0.0.1:${port}`;
    const settings = { ...backend.settings, BIND_ADDRESS: address, ...instanceOverrides };
    const server = await startApiServer({ port, settings, logDescriptor });
    instances.push(server);
    return { ...server, port, apiUrl: `http://${address}` };
  }

  async function stop() {
    await Promise.all(instances.map((instance) => instance.stop()));
    await backend.stop();
    closeSync(logDescriptor);
    rmSync(path.dirname(logPath), { recursive: true });
  }

  return { ...backend, startInstance, readLog: () => readFileSync(logPath, 'utf8'), stop };
}

module.exports = { startDeployment };
