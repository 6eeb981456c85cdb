// A fixed zone with daylight saving, which the worker processes inherit.
process.env.TZ = 'Europe/London';

const NODE_TEST_DIRECTORIES =
  '{src/domain,src/theme,src/i18n,src/database,src/api,src/services,dev}';

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: [
      '<rootDir>/src/{adapters,navigation,screens,components,hooks}/**/*.test.{ts,tsx}',
      '<rootDir>/src/__tests__/*.test.{ts,tsx}',
    ],
    // Metro loads these entry points. Babel finds no gesture worklets in the CommonJS build.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: [
      '<rootDir>/src/__tests__/setUpLibraryMocks.ts',
      '<rootDir>/src/__tests__/setUpConsoleCheck.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker retains each test file's modules, and Jest force-exits one that needs more than
  // 500 ms to free its heap.
  workerIdleMemoryLimit: '512MB',
  projects: [
    // Services and everything they import must load without React Native.
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        `<rootDir>/${NODE_TEST_DIRECTORIES}/**/*.test.ts`,
        '<rootDir>/plugins/**/*.test.ts',
      ],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
