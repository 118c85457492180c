const { randomBytes } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { networkInterfaces } = require('node:os');
const path = require('node:path');

const DATA_DIRECTORY = path.join(__dirname, '.data');

/** Each key is also the environment variable that overrides the port. */
const DEFAULT_PORTS = { API_PORT: 8080, METRO_PORT: 8081, PREVIEW_PORT: 8082, SMTP_PORT: 2525 };

function getPorts() {
  const entries = Object.entries(DEFAULT_PORTS);
  return Object.fromEntries(
    entries.map(([name, port]) => [name, Number(process.env[name] ?? port)]),
  );
}

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_HOST ?? lanAddress?.address ?? 'localhost';
}

/** The server listens on the network, so its secret is random. It is kept so that logins last. */
function getJwtSecret() {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

function buildServerSettings({ databaseUrl, smtpUrl, ports, lanHost }) {
  const previewOrigins = ['localhost', '127.0.0.1', lanHost].map(
    (host) => `http://${host}:${ports.PREVIEW_PORT}`,
  );
  return {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: getJwtSecret(),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Wildweek <hello@wildweek.test>',
    BIND_ADDRESS: `0.0.0.0:${ports.API_PORT}`,
    PUBLIC_URL: `http://${lanHost}:${ports.API_PORT}`,
    UPLOAD_DIRECTORY: path.join(DATA_DIRECTORY, 'uploads'),
    CORS_ALLOWED_ORIGINS: previewOrigins.join(','),
    AUTH_RATE_LIMIT_PER_MINUTE: '100',
    BCRYPT_COST: '10',
    // Every minute, so that new availability shows on the Demand screen while trying the app.
    DEMAND_SCHEDULE: '0 * * * * *',
    REQUEST_TIMEOUT_SECONDS: '120',
    RUST_LOG: process.env.RUST_LOG ?? 'warn',
  };
}

module.exports = { buildServerSettings, getLanHost, getPorts };
