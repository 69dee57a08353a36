const expoPreset = require('jest-expo/jest-preset');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
};

function createNodeProject(displayName, testMatch, ignoredPatterns = []) {
  return {
    ...sharedOptions,
    displayName,
    testEnvironment: 'node',
    transform: { '\\.tsx?$': '@swc/jest' },
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', ...ignoredPatterns],
  };
}

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@tamagui',
  '@gorhom',
  '@shopify',
  '@?firebase',
  'standard-navigation',
  'lucide',
  'react-error-boundary',
];

function createPhoneProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.ts'],
    testMatch,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', ['**/*.test.ts'], ['/content/tests/', '\\.(emulator|phone)\\.test\\.ts$']),
    createNodeProject('emulator', ['**/*.emulator.test.ts']),
    createNodeProject('content', ['**/content/tests/**/*.test.ts']),
    createPhoneProject('ios', ['**/*.test.tsx', '**/*.phone.test.ts']),
    createPhoneProject('android', ['**/*.phone.test.ts?(x)']),
  ],
};
