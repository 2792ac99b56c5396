const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Highest layer first. A layer imports only from its own row and the rows after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['storage'],
  ['services'],
  ['styles', 'i18n'],
  ['rendering'],
  ['domain'],
  ['config'],
];

const importDirectionZones = LAYERS.slice(1).flatMap((layers, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map(higherLayer => ({
      target: layers.map(layer => `./src/${layer}`),
      from: `./src/${higherLayer}`,
      except: higherLayer === 'navigation' ? ['./types.ts'] : [],
    }))
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': `^@(${[...LAYERS.flat(), 'dev', 'tests'].join('|')})/`,
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...importDirectionZones,
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './tests'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/{config,domain,rendering}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo*', '@reduxjs/*'] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
