// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '.*react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  'immer',
  'react-redux',
  'reanimated-color-picker',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@(components|config|domain|hooks|i18n|navigation|rendering|screens|services|storage|store|styles)/(.*)$':
      '<rootDir>/src/$1/$2',
    '^@(dev|tests)/(.*)$': '<rootDir>/$1/$2',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'pure',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/unit/{config,domain,rendering}/**/*.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.ts'],
      testMatch: ['<rootDir>/tests/unit/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/tests/unit/(config|domain|rendering)/'],
    },
  ],
};
