// Runs Schemathesis against a seeded server, once per role. Arguments are passed on to it.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { seedDatabase } = require('../../dev/seed');
const { getDate } = require('../../dev/seed/dates');
const { buildApiServer } = require('../../dev/services/apiServer');
const { startTestBackend } = require('../../dev/services/testBackend');

const SCHEMA_PATH = path.join(__dirname, '../../server/openapi.json');
const CONFIG_PATH = path.join(__dirname, 'schemathesis.toml');

/** Returns the variables that schemathesis.toml refers to. */
async function buildVariables(seed, role) {
  const { companyId } = seed.organizer.user;
  const reviewsPath = role === 'organizer' ? `/companies/${companyId}/reviews` : '/me/reviews';
  const reviews = await seed[role].api.get(reviewsPath);
  return {
    TOKEN: seed[role].token,
    ACTIVITY_ID: seed.activityIds['Ulriken Sunrise Hike'],
    AVAILABILITY_ID: seed.availabilityIds.matched,
    BOOKING_ID: seed.bookingIds.upcoming,
    COMPANY_ID: companyId,
    DATE: getDate(5),
    DEMAND_KEY: seed.demandKeys.uncovered,
    EMPTY_SESSION_ID: seed.sessionIds.empty,
    FULL_SESSION_ID: seed.sessionIds.full,
    REVIEW_ID: reviews.items[0].id,
    SESSION_ID: seed.sessionIds.nearlyFull,
    UNREVIEWED_BOOKING_ID: seed.bookingIds.unreviewed,
  };
}

async function fuzzAsRole(role) {
  const backend = await startTestBackend();
  try {
    const env = { ...process.env, ...(await buildVariables(await seedDatabase(backend), role)) };
    const runArguments = ['run', SCHEMA_PATH, '--url', backend.apiUrl, ...process.argv.slice(2)];
    const child = spawn('schemathesis', ['--config-file', CONFIG_PATH, ...runArguments], {
      cwd: backend.settings.UPLOAD_DIRECTORY,
      env,
      stdio: 'inherit',
    });
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) process.exitCode = 1;
  } finally {
    await backend.stop();
  }
}

async function fuzzApi() {
  buildApiServer();
  await fuzzAsRole('adventurer');
  await fuzzAsRole('organizer');
}

fuzzApi();
