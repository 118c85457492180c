const { TestEnvironment } = require('jest-environment-node');

const { startTestBackend } = require('../../dev/services/testBackend');

/** Gives each test file a server and a database of its own, started outside Jest's sandbox. */
module.exports = class BackendEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.backend = await startTestBackend();
    this.global.testBackend = this.backend;
  }

  async teardown() {
    await this.backend?.stop();
    await super.teardown();
  }
};
