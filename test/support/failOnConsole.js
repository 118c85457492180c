import { format } from 'node:util';

const messages = [];

// Throwing from the console call would be swallowed by React, so messages are checked afterwards.
console.error = (...args) => messages.push(`console.error: ${format(...args)}`);
console.warn = (...args) => messages.push(`console.warn: ${format(...args)}`);

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(unexpectedMessages.join('\n\n'));
  }
});
