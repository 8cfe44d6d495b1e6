const expoPreset = require('jest-expo/jest-preset');

const COMMON_OPTIONS = {
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: expoPreset.transformIgnorePatterns,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The prebuilt file contains untransformed worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

function createScreenProject(platform) {
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.tsx'],
    setupFiles: ['<rootDir>/tests/support/remove-node-only-globals.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/set-up-screen-tests.ts'],
  };
}

// A `.test.tsx` file renders, and runs on both platform presets. A `.test.ts` file runs once.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...COMMON_OPTIONS,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/browser/'],
      setupFiles: ['<rootDir>/tests/support/remove-node-only-globals.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
