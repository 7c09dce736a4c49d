const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{js,ts,tsx}', '**/testing/**'];
const LOWER_LAYERS = ['components', 'db', 'sync', 'api', 'services', 'i18n', 'theme'].map(
  (name) => `${APP}/${name}`,
);

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', `${APP}/api/schema.d.ts`, `${APP}/db/migrations/`]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    // TypeScript checks these, and much faster.
    rules: {
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./apps', './packages'], from: './dev', message: 'Only tests import dev/.' },
            { target: './packages', from: './apps' },
            { target: './packages/catalog', from: './packages/core' },
            { target: LOWER_LAYERS, from: `${APP}/features` },
            { target: [...LOWER_LAYERS, `${APP}/features`, `${APP}/hooks`], from: `${APP}/app` },
            {
              target: [`${APP}/features`, `${APP}/app`],
              from: `${APP}/services/native`,
              message: 'Use useServices().',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'node:*'] }] },
  },
  {
    files: ['apps/mobile/src/{app,features}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only', words: { exclude: [/^\P{L}+$/u] } }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Pressable', 'Text', 'TouchableOpacity'],
              message: 'Use the primitive in components/ui.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import one icon: the index bundles them all.',
            },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
]);
