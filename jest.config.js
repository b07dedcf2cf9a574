const expo = require('jest-expo/jest-preset');

// Packages that ship only as ES modules, so Jest has to transform them.
const ES_MODULES =
  '@exodus|htmlparser2|dom(?:handler|utils|elementtype|-serializer)|entities|@noble|@scure|@formatjs|age-encryption|uuid';
const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
};

module.exports = {
  // The first screen test of a cold run waits for the whole app to be transformed.
  testTimeout: 180_000,
  projects: [
    {
      ...common,
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      // Far quicker than Babel, which only the screens' React Native code needs.
      transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
    },
    {
      ...common,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      // Without this resolver Reanimated is mocked as {} and the bottom sheet fails to load.
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/testing/setup-screens.ts',
        '<rootDir>/testing/setup-text-decoder.ts',
      ],
      transformIgnorePatterns: expo.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULES}|@shopify|@gorhom|`),
      ),
    },
  ],
};
