require('react-native-gesture-handler/jestSetup');
require('@shopify/react-native-skia/jestSetup.js');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => {
  const { hash, randomBytes, randomFillSync } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text) => hash('sha256', text, 'base64'),
  };
});
require('./audioMocks');
// React Native defines these globals, and its Jest preset does not.
Object.assign(globalThis, { requestIdleCallback: jest.fn(), cancelIdleCallback: jest.fn() });

// The router's testing library registers a Reanimated mock that bottom sheets cannot run on.
require('expo-router/testing-library').configure({ asyncUtilTimeout: 15_000 });
jest.dontMock('react-native-reanimated');
const { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } = require('react-native-reanimated');
setUpTests();
configureReanimatedLogger({ level: ReanimatedLogLevel.error, strict: false });
