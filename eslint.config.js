const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', 'server/test/**', '**/*.test.{ts,tsx}'];
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['api', 'stores', 'hooks'],
  ['adapters', 'utils', 'constants', 'locales'],
];

/** A layer imports only from itself and the layers after it, and never from dev/, test/ or server/. */
const layerZones = APP_LAYERS.map((directories, index) => ({
  target: directories,
  from: [...APP_LAYERS.slice(0, index).flat(), 'dev', 'test', 'server'],
}));

module.exports = defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'api/schema.ts',
    'server/src/database/schema.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // The compiler checks imported names.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: 'index.ts', from: ['dev', 'test', 'server'] },
            { target: 'server/src', from: ['server/dev', 'server/test', 'server/bench'] },
          ],
        },
      ],
    },
  },
  { files: ['server/src/**'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    files: ['app/**', 'components/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react',
          importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
          message:
            'FlashList changes its layout while it renders, and crashes after a discarded render. Debounce instead.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour of constants/theme.ts.',
        },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Move user-facing text to locales/.' },
        {
          selector: 'JSXAttribute[name.name="maxLength"]',
          message: 'maxLength interrupts IME composition. Use characterLimit and validation.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
