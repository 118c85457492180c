const { once } = require('node:events');
const { connect, createServer } = require('node:net');

/**
 * Starts a loopback proxy in front of `targetUrl`, and returns it with the `url` to use instead.
 *
 * - `disconnect` closes every connection, like a stopped service.
 * - `stall` keeps connections open and drops their bytes, like a frozen service.
 * - `restore` forwards new connections again. Stalled ones never recover.
 * - `reset` closes every connection and forwards new ones, like a restarted service.
 */
async function startTcpProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let handleConnection = forwardConnection;

  function trackSocket(socket) {
    sockets.add(socket);
    // Resets are expected here, and `close` follows each of them.
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function forwardConnection(client) {
    const upstream = trackSocket(connect({ host: hostname, port, noDelay: true }));
    client.pipe(upstream).pipe(client);
  }

  function disconnect() {
    handleConnection = (client) => client.destroy();
    sockets.forEach(handleConnection);
  }

  function restore() {
    handleConnection = forwardConnection;
  }

  const server = createServer({ noDelay: true }, (client) => handleConnection(trackSocket(client)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    disconnect,
    stall() {
      handleConnection = (socket) => socket.unpipe().resume();
      sockets.forEach(handleConnection);
    },
    restore,
    reset() {
      disconnect();
      restore();
    },
    async stop() {
      disconnect();
      await once(server.close(), 'close');
    },
  };
}

module.exports = { startTcpProxy };
