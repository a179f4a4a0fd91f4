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
  // The first test of a file also transforms and loads every route.
  testTimeout: 180_000,
};
