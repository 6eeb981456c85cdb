const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The layers of `src/`, from the top. A layer imports only from the layers after it. */
const LAYERS = [
  'adapters',
  'createApp.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'routes.ts',
  'services',
  'store',
  'api',
  'database',
  'theme',
  'i18n',
  'platform',
  'domain',
].map((layer) => `./src/${layer}`);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
  message: 'A layer imports only from lower layers; see docs/architecture.md.',
}));

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    rules: {
      // The type checker covers these, and they parse every imported library.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Services are closures without `this`, and fakes implement asynchronous interfaces.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './server', './index.ts'], from: ['./dev', './e2e'] },
            { target: './src', from: './server' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value=/^zod/][source.value!='zod/v3']",
          message:
            "Import zod/v3: Metro bundles zod's other entry points whole, with every locale.",
        },
      ],
      // Hermes lacks these, and Node and Chromium hide that.
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'window', 'document', 'localStorage', '__DEV__'],
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'ListFormat' },
        { property: 'formatToParts' },
        { property: 'toSorted' },
      ],
    },
  },
  {
    files: ['src/{services,store,api,database,i18n,platform,domain}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-)',
              message: 'This layer runs under plain Node; pass the dependency in.',
            },
          ],
        },
      ],
    },
  },
]);
