const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  'nativewind',
  '@shopify',
  '@gorhom',
  '@gluestack-ui',
  'lucide-react-native',
  'uuid',
];

function createProject(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/{src,modules}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    // Jest reads "main" where Metro reads "react-native", and the CommonJS build breaks worklet closures.
    moduleNameMapper: { ...preset.moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/react-native-reanimated/plugin/',
      '/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map(createProject),
};
