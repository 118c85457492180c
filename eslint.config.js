const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];

const IMPORT_ZONES = [
  {
    target: ['./src/api', './src/components', './src/lib', './src/platform', './src/theme'],
    from: './src/features',
    message: 'Shared code must not import a feature.',
  },
  { target: './src', from: './app', message: 'Routes import features, never the reverse.' },
  {
    target: ['./app', './src', './index.js'],
    from: ['./dev', './test'],
    message: 'The release must build without dev/ and test/.',
  },
  {
    target: ['./app', './src/api', './src/components', './src/features', './src/lib'],
    from: './src/platform/native',
    message: 'Only index.js imports the native adapters. Call usePlatform().',
  },
];

const WEB_BRANCHES = [
  "BinaryExpression[left.property.name='OS'][right.value='web']",
  "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
].map((selector) => ({ selector, message: 'Hand a stand-in in from dev/ instead.' }));

const LITERAL_COLORS = [
  'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
  'TemplateElement[value.raw=/(#[0-9a-f]{6}|rgba?\\(|hsla?\\()/i]',
].map((selector) => ({ selector, message: 'Use a color token from src/theme.' }));

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'dist', 'dev/.data', 'dev/public', 'server', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['index.js', 'app/**/*.js', 'src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-syntax': ['error', ...WEB_BRANCHES, ...LITERAL_COLORS],
    },
  },
  {
    files: ['src/theme/**/*.js'],
    rules: { 'no-restricted-syntax': ['error', ...WEB_BRANCHES] },
  },
  {
    files: ['src/**/*.js'],
    rules: { 'import/no-default-export': 'error' },
  },
  {
    files: ['*.config.js', 'benchmark/**', 'dev/**', 'plugins/**', 'scripts/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // Factories of jest.mock() are hoisted above imports, so they have to call require().
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
