const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts']

const DEV_IMPORTS = { group: ['@dev/*', '**/dev/*'], message: 'In src/, only tests import dev/.' }
const ADAPTER_IMPORTS = {
  group: ['@/platform/*'],
  allowTypeImports: true,
  message: 'Adapters come from useServices(), so that an entry point can hand in others.',
}
const UI_IMPORTS = {
  regex: '^(react($|-)|expo($|-)|@expo|@react-native|@tanstack/|@/hooks/)|/components/',
  allowTypeImports: true,
  message: 'Rules, services, repositories and the sync engine also run in Node.',
}

const HERMES_MESSAGE = 'Node and the preview have it, but Hermes on a phone does not.'
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'CompressionStream', 'crypto', 'DecompressionStream', 'Worker'].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'throwIfAborted' },
      { property: 'toSorted' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
    ].map((api) => ({ ...api, message: HERMES_MESSAGE })),
  ],
}

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] }
}

module.exports = defineConfig([
  {
    ignores: [
      'output/',
      'server/',
      'android/',
      'ios/',
      '**/.expo/',
      '**/generated/',
      'src/db/migrations/',
    ],
  },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // TypeScript checks these.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
      // A Playwright fixture without dependencies must destructure an empty object.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['src/**/*.{ts,tsx}'], ignores: TESTS, rules: HERMES_RULES },
  { files: ['src/platform/**/*.{ts,tsx}'], ignores: TESTS, rules: restrictImports(DEV_IMPORTS) },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/platform/**'],
    rules: restrictImports(DEV_IMPORTS, ADAPTER_IMPORTS),
  },
  {
    files: ['src/{api,db,features,i18n,lib}/**/*.ts'],
    ignores: [...TESTS, '**/components/**', 'src/i18n/use-translate.ts'],
    rules: restrictImports(DEV_IMPORTS, ADAPTER_IMPORTS, UI_IMPORTS),
  },
])
