const { execFile, execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { get } = require('node:http');
const path = require('node:path');
const { promisify } = require('node:util');
const { waitUntil } = require('./waitUntil');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const TARGET_DIRECTORY = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');

function getBinaryPath(isRelease) {
  return path.join(TARGET_DIRECTORY, isRelease ? 'release' : 'debug', 'wildweek-server');
}

function buildApiServer({ isRelease } = {}) {
  execFileSync('cargo', ['build', '--locked', '--profile', isRelease ? 'release' : 'dev'], {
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
 * @param {object} options
 * @param {number} options.port
 * @param {Record<string, string>} options.settings The server's environment variables.
 * @param {boolean} [options.isRelease]
 * @param {number} [options.logDescriptor] The file that receives the log instead of the terminal.
 */
async function startApiServer({ port, settings, isRelease, logDescriptor }) {
  const child = spawn(getBinaryPath(isRelease), ['serve'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'inherit', logDescriptor ?? 'inherit'],
  });
  const exited = once(child, 'exit');

  await waitUntil(`the server answers on port ${port}`, () => {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return checkHealth(port);
  });

  return {
    pid: child.pid,
    exited,
    async stop() {
      child.kill('SIGINT');
      await exited;
    },
  };
}

async function runServerCommand(settings, commandArguments, { isRelease } = {}) {
  const env = { ...process.env, ...settings };
  await promisify(execFile)(getBinaryPath(isRelease), commandArguments, { env });
}

function runServerJob(settings, jobName, options) {
  return runServerCommand(settings, ['run-job', jobName], options);
}

module.exports = { buildApiServer, runServerCommand, runServerJob, startApiServer };
