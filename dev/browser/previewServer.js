const { execFile } = require('node:child_process');
const { once } = require('node:events');
const { createReadStream, statSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');
const { promisify } = require('node:util');

const PREVIEW_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PREVIEW_ROOT, '.data/preview');
const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
};

/** Exports in development mode, which keeps React's warnings. */
async function exportPreview() {
  const options = ['--platform', 'web', '--dev', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  await promisify(execFile)('npx', ['expo', 'export', ...options], { cwd: PREVIEW_ROOT });
}

function serveFile(request, response) {
  const { pathname } = new URL(request.url, 'http://preview');
  const requestedPath = path.join(OUTPUT_DIRECTORY, path.normalize(decodeURIComponent(pathname)));
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(OUTPUT_DIRECTORY, 'index.html');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
}

/** Serves the exported preview, and its `index.html` for every app route. */
async function startPreviewServer() {
  const server = createServer(serveFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}

module.exports = { exportPreview, startPreviewServer };
