// Crashes and restarts a scratch PostgreSQL cluster. It needs `pg_config` and the server programs,
// which refuse to run as root, so root runs them as the user `postgres`.
const { execFile, execFileSync } = require('node:child_process');
const { chmod, mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');
const { promisify } = require('node:util');
const { findFreePort } = require('../../dev/services/ports');
const { assertRunIsConsistent, runBookings } = require('./support/bookings');
const { startDeployment } = require('./support/servers');

function getOutput(command, ...commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

async function createCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), 'wildweek-postgres-'));
  const port = await findFreePort();
  const user = process.getuid() === 0 ? { uid: Number(getOutput('id', '-u', 'postgres')) } : {};
  await chmod(directory, 0o777);
  const env = { ...process.env, PGDATA: path.join(directory, 'data'), PGPORT: String(port) };
  const program = path.join(getOutput('pg_config', '--bindir'), 'pg_ctl');
  const runPgCtl = (...pgCtlArguments) =>
    promisify(execFile)(program, ['--log=postgres.log', ...pgCtlArguments], {
      cwd: directory,
      env,
      ...user,
    });

  await runPgCtl('init', '--options=--username=postgres --auth=trust --encoding=UTF8');
  await runPgCtl('start', `--options=-k ${directory}`);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: (mode) => runPgCtl('restart', `--mode=${mode}`),
    stop: () => runPgCtl('stop').then(() => rm(directory, { recursive: true })),
  };
}

describe('a PostgreSQL restart during a booking run', () => {
  let cluster;
  let deployment;

  before(async () => {
    cluster = await createCluster();
    process.env.DATABASE_URL = cluster.url;
    deployment = await startDeployment();
  });
  after(async () => {
    await deployment?.stop();
    await cluster.stop();
  });

  // `immediate` skips the checkpoint, so the start recovers from the write-ahead log.
  for (const mode of ['fast', 'immediate']) {
    test(`in ${mode} mode loses and doubles no booking`, async () => {
      const run = await runBookings(deployment, [deployment], () => cluster.restart(mode));

      await assertRunIsConsistent(deployment, run);
    });
  }
});
