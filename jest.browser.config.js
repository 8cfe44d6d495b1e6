module.exports = {
  displayName: 'browser',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/browser/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
  testTimeout: 180_000,
  maxWorkers: 2,
  maxConcurrency: require('node:os').availableParallelism(),
  // Functions that run in the page must not depend on Babel's helpers.
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
};
