const reactNativeConfig = require('@react-native/eslint-config/flat');

const NON_RELEASE_DIRECTORIES = ['dev', 'test', 'server'];
const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks', 'context'];
const DATA_DIRECTORIES = ['store', 'sync', 'purchases', 'ai', 'api', 'export', 'questions', 'services'];

/** Forbids `files` to import from `directories`, from `packages`, or from code that does not ship. */
function restrictImports(files, directories, packages = []) {
  const names = [...directories, ...NON_RELEASE_DIRECTORIES].join('|');
  const pattern = { regex: `^\\.{1,2}/(\\.\\./)*(${names})/`, message: 'See the layers in docs/architecture.md.' };
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { paths: packages, patterns: [pattern] }] },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'server/', 'src/api/generated/'] },
  ...reactNativeConfig,
  { rules: { 'react/react-in-jsx-scope': 'off', curly: 'error' } },
  { files: ['test/**'], languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  restrictImports(['App.tsx', 'index.js', 'src/**'], []),
  restrictImports(['src/{components,hooks,context}/**'], ['screens']),
  restrictImports([`src/{${DATA_DIRECTORIES}}/**`], UI_DIRECTORIES),
  restrictImports(['src/domain/**'], [...UI_DIRECTORIES, ...DATA_DIRECTORIES], ['react', 'react-native']),
];
