const { seedDatabase } = require('../seed');
const { buildApiServer } = require('../services/apiServer');
const { startTestBackend } = require('../services/testBackend');
const { exportPreview, startPreviewServer } = require('./previewServer');

/** Starts a seeded server and the preview for this run, and returns the teardown function. */
module.exports = async function setUpEnvironment() {
  buildApiServer();
  const preview = await startPreviewServer();
  const backend = await startTestBackend({ CORS_ALLOWED_ORIGINS: preview.url });

  async function tearDown() {
    preview.stop();
    await backend.stop();
  }

  try {
    const { apiUrl, settings } = backend;
    const seeding = process.env.SKIP_SEED ? null : seedDatabase(backend);
    const [seed] = await Promise.all([seeding, exportPreview()]);
    const environment = { previewUrl: preview.url, apiUrl, settings, seed };
    process.env.BROWSER_TEST_ENVIRONMENT = JSON.stringify(environment);
  } catch (error) {
    await tearDown();
    throw error;
  }
  return tearDown;
};
