// A warning or an error on the console fails the test that caused it.
import { format } from 'node:util';

// @react-navigation/stack causes this warning when it loads.
const LIBRARY_WARNING = 'InteractionManager has been deprecated';

let messages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...args) => messages.push(format(...args));
}

afterEach(() => {
  const unexpectedMessages = messages.filter(message => !message.startsWith(LIBRARY_WARNING));
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
