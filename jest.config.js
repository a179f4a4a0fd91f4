const { availableParallelism } = require('node:os');

/** Each worker holds the whole app, and with an empty cache each repeats the transforms. */
const MAX_WORKER_COUNT = 4;
const SCRIPT_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = 'lucide-react-native';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch: ['**/*.test.tsx'],
    transform: { '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/mock-native-modules.ts',
      '<rootDir>/test/support/fail-on-console-error.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default reserves a core for the main process, which leaves one worker on a two-core machine.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // The first test of a file also loads every route. With an empty cache, Babel first transforms
  // React Native and the router for each platform.
  testTimeout: 180_000,
};
