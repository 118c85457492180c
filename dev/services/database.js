const { randomBytes } = require('node:crypto');
const { userInfo } = require('node:os');
const { Client } = require('pg');

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/wildweek';

/** Returns DATABASE_URL or the local default, always with a user name, as `psql` would choose it. */
function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on its own connection and returns the rows. */
async function runQuery(databaseUrl, sql, parameters) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(databaseUrl, sql, parameters) {
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql, parameters);
}

function quoteDatabaseName(databaseUrl) {
  return Client.prototype.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function createDatabaseIfMissing(databaseUrl) {
  const existing = await runMaintenanceQuery(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (existing.length === 0) {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`);
  }
}

/** Creates a uniquely named database beside the one that DATABASE_URL names and returns its URL. */
async function createTemporaryDatabase() {
  const name = `wildweek_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

async function dropDatabase(databaseUrl) {
  const sql = `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`;
  await runMaintenanceQuery(databaseUrl, sql);
}

module.exports = {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
  runQuery,
};
