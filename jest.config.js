const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'uuid',
  // The Markdown writer and parser, with their dependencies.
  'mdast-util-',
  'micromark',
  'unist-util-',
  'character-entities',
  'decode-named-character-reference',
  'longest-streak',
  'zwitch',
];

const sharedOptions = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

module.exports = {
  // A cold Babel cache transforms react-native lazily inside the first test.
  testTimeout: 180_000,
  projects: [
    { ...sharedOptions, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    {
      ...sharedOptions,
      displayName: 'screens',
      testMatch: ['**/*.test.tsx'],
      resolver: '<rootDir>/test/setup/resolver.js',
      globalSetup: '<rootDir>/test/setup/compileStyles.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/screens.js'],
    },
  ],
};
