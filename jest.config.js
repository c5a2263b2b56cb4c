const androidPreset = require('jest-expo/android/jest-preset');

const ES_MODULE_PACKAGES = 'arktype|immer|lucide-react-native|nanoid|sonner-native';

const createNodeProject = (name, options) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}|expo/virtual))`],
  ...options,
});

const engineOptions = { globalSetup: '<rootDir>/test/support/build-engine.ts' };

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('integration', engineOptions),
    createNodeProject('servers', engineOptions),
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/android/**/*.test.ts?(x)'],
      transformIgnorePatterns: androidPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ),
      transform: { '\\.mjs$': 'babel-jest' },
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/android/setup.ts'],
    },
  ],
};
