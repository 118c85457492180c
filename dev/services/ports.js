const { once } = require('node:events');
const { createServer } = require('node:net');

/** Binds and releases `port`, and returns the bound number. Rejects when the port is taken. */
async function probePort(port, host) {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

function findFreePort() {
  return probePort(0, '127.0.0.1');
}

module.exports = { findFreePort, probePort };
