jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet-stand-in'));

// React captures a stack for every element, and Jest's default of 100 frames makes that slow.
Error.stackTraceLimit = 10;
