const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
];

function defineProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch,
    globals: { EXPECTED_PLATFORM: platform },
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [
    defineProject('ios', ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}']),
    defineProject('android', [
      '<rootDir>/test/acceptance/*.test.tsx',
      '<rootDir>/test/phoneEntry.test.tsx',
    ]),
  ],
  // The first test of a file pays for a cold transform cache.
  testTimeout: 120_000,
};
