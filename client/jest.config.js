const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'sonner-native',
  '@shopify/flash-list',
  '@?firebase',
  'react-error-boundary',
  '@hookform',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>', '<rootDir>/../dev/client', '<rootDir>/../e2e/acceptance'],
    // The acceptance checks without JSX run in Chromium, under Vitest.
    testPathIgnorePatterns: ['/node_modules/', '/e2e/.*\\.ts$'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of a test file transforms and loads React Native's modules.
  testTimeout: 120_000,
};
