// A warning or an error on the console fails the test that caused it.
import { format } from 'node:util';

// @react-navigation/stack causes this when it loads.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

let messages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...args) => {
    const message = format(...args);
    if (!LIBRARY_WARNING_PATTERN.test(message)) {
      messages.push(message);
    }
  };
}

// Autosave, export and page images finish on real timers, so not every update can be inside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
