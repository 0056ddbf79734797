const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const ESM_PACKAGES = 'lucide-react-native|uuid|@shopify/flash-list|@hookform';

function createScreenProject(displayName, preset) {
  const { watchPlugins: _watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    displayName,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(.pnpm|', `(?!(.pnpm|${ESM_PACKAGES}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupScreenTests.tsx'],
  };
}

function createNodeProject(displayName, directory) {
  return {
    displayName,
    roots: [`<rootDir>/${directory}`],
    testMatch: ['**/*.test.ts'],
    transform: { '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createNodeProject('logic', 'src'),
    createNodeProject('simulation', 'simulation'),
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
  ],
};
