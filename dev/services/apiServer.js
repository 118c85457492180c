const { execFile, execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { get } = require('node:http');
const path = require('node:path');
const { promisify } = require('node:util');
const { waitUntil } = require('./waitUntil');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const TARGET_DIRECTORY = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');
const BINARY_PATH = path.join(TARGET_DIRECTORY, 'debug/wildweek-server');

function buildApiServer() {
  execFileSync('cargo', ['build', '--locked'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

function checkHealth(port) {
  return new Promise((resolve) => {
    get(`http://127.0.0.1:${port}/health`, { agent: false }, (response) => {
      resolve(response.resume().statusCode === 200);
    }).on('error', () => resolve(false));
  });
}

/**
 * Starts the binary that `buildApiServer` built and waits until it has migrated and listens.
 *
 * @param {{ port: number, settings: Record<string, string> }} options `settings` holds the
 *   server's environment variables.
 */
async function startApiServer({ port, settings }) {
  const child = spawn(BINARY_PATH, ['serve'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');

  await waitUntil(`the server answers on port ${port}`, () => {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return checkHealth(port);
  });

  return {
    exited,
    async stop() {
      child.kill('SIGINT');
      await exited;
    },
  };
}

/** @param {'demand' | 'complete-sessions'} jobName */
async function runServerJob(settings, jobName) {
  const env = { ...process.env, ...settings };
  await promisify(execFile)(BINARY_PATH, ['run-job', jobName], { env });
}

module.exports = { buildApiServer, runServerJob, startApiServer };
