// A warning or an error on the console fails the test that caused it.
import { format } from 'node:util';

const LIBRARY_WARNING_PATTERNS = [
  // @react-navigation/stack causes this when it loads.
  /^InteractionManager has been deprecated/,
  // These components set their own timers, which can fire while a test awaits a file.
  /^An update to (VirtualizedList|StackView|CardStack|Animated\(\w+\)) inside a test was not wrapped/,
  // Page images finish rendering in the background, also between a test's steps.
  /^An update to (ItemThumbnail|PageImage) inside a test was not wrapped/,
];

let messages = [];

for (const method of ['warn', 'error']) {
  console[method] = (...args) => {
    const message = format(...args);
    if (!LIBRARY_WARNING_PATTERNS.some(pattern => pattern.test(message))) {
      messages.push(message);
    }
  };
}

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
