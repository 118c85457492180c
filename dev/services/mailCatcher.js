const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

/** @typedef {{ to: string, subject: string, text: string, html: string }} CaughtMail */

/**
 * Starts a loopback SMTP server that keeps every message in `messages` and delivers none.
 *
 * @param {{ port?: number, onMessage?: (message: CaughtMail) => void }} [options]
 */
async function startMailCatcher({ port = 0, onMessage } = {}) {
  const messages = [];

  async function storeMessage(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const message = { to: session.envelope.rcptTo[0].address, subject, text, html };
    messages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => storeMessage(stream, session).then(callback, callback),
  });
  // A stopped API server resets its pooled connections, which is not a failure of the catcher.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

module.exports = { startMailCatcher };
