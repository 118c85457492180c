const path = require('node:path');
const concurrently = require('concurrently');
const { seedDatabase } = require('./seed');
const { ADVENTURER_EMAIL, ORGANIZER_EMAIL, TEST_PASSWORD } = require('./seed/data/logins');
const { buildApiServer, runServerJob, startApiServer } = require('./services/apiServer');
const { createDatabaseIfMissing, getDatabaseUrl, runQuery } = require('./services/database');
const { startMailCatcher } = require('./services/mailCatcher');
const { probePort } = require('./services/ports');
const { buildServerSettings, getLanHost, getPorts } = require('./settings');

async function checkPortsAreFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    await probePort(port).catch(({ code }) => {
      throw new Error(`Cannot listen on port ${port} (${code}). Free it or set ${name}.`);
    });
  }
}

async function prepareDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl).catch(({ message, code }) => {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot use PostgreSQL at ${host} (${message || code}). Start it or set DATABASE_URL.`,
    );
  });
}

/** A database that has any account is left alone, so test logins never join real ones. */
async function seedIfEmpty(apiUrl, settings) {
  const backend = {
    apiUrl,
    runQuery: (sql, parameters) => runQuery(settings.DATABASE_URL, sql, parameters),
    runJob: (jobName) => runServerJob(settings, jobName),
  };
  const users = await backend.runQuery('SELECT 1 FROM users LIMIT 1');
  if (users.length > 0) return;
  console.log('Seeding the database…');
  await seedDatabase(backend).catch(({ message }) => {
    throw new Error(`Seeding failed. Drop the database before the next start. ${message}`);
  });
}

function printMail({ to, subject, text }) {
  console.log(`[mail] To ${to}: ${subject}\n${text}`);
}

function printAddresses({ ports, lanHost, settings }) {
  console.log(`
  Browser preview  http://localhost:${ports.PREVIEW_PORT}
  Metro for phones http://${lanHost}:${ports.METRO_PORT}
  API              ${settings.PUBLIC_URL}
  Mail catcher     ${settings.SMTP_URL} (messages are printed here)

  Log in as ${ADVENTURER_EMAIL} or ${ORGANIZER_EMAIL} with the password ${TEST_PASSWORD}.
  Ctrl-C stops everything.
`);
}

function startBundlers(ports, apiUrl) {
  const env = { EXPO_PUBLIC_API_URL: apiUrl, BROWSER: 'none' };
  const projectRoot = path.dirname(__dirname);
  const commands = [
    {
      name: 'metro',
      command: `expo start --dev-client --port ${ports.METRO_PORT}`,
      cwd: projectRoot,
      env,
    },
    {
      name: 'preview',
      command: `expo start --web --port ${ports.PREVIEW_PORT}`,
      cwd: __dirname,
      env,
    },
  ];
  return concurrently(commands, { killOthersOn: ['success', 'failure'] });
}

async function runDevelopmentStack() {
  if (process.env.NODE_ENV === 'production') {
    throw new Error('npm run dev creates test logins and does not run with NODE_ENV=production.');
  }
  const ports = getPorts();
  const lanHost = getLanHost();
  const databaseUrl = getDatabaseUrl();
  await checkPortsAreFree(ports);
  await prepareDatabase(databaseUrl);
  buildApiServer();

  const { smtpUrl } = await startMailCatcher({ port: ports.SMTP_PORT, onMessage: printMail });
  const settings = buildServerSettings({ databaseUrl, smtpUrl, ports, lanHost });
  const server = await startApiServer({ port: ports.API_PORT, settings });
  try {
    await seedIfEmpty(`http://127.0.0.1:${ports.API_PORT}`, settings);
    printAddresses({ ports, lanHost, settings });
    const bundlers = startBundlers(ports, settings.PUBLIC_URL);
    server.exited.then(() => bundlers.commands.forEach((command) => command.kill()));
    await bundlers.result.catch(() => {
      throw new Error('Stopped, because the server or a bundler exited.');
    });
  } finally {
    await server.stop();
  }
}

runDevelopmentStack().then(
  () => process.exit(0),
  (error) => {
    console.error(error.message);
    process.exit(1);
  },
);
