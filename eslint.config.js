const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const importSort = require('eslint-plugin-simple-import-sort');
const unusedImports = require('eslint-plugin-unused-imports');
const globals = require('globals');

const LAYERS = ['app', 'wiring', 'features', 'calculation', 'roadway', 'core'];
const FEATURES = ['yield', 'distance', 'turnout', 'home', 'settings'];

const YIELD_LAYERS = [
  'presentation/yield-screen',
  'presentation/job',
  'presentation/entry-bar',
  'presentation/commands',
  'paste/presentation',
  'domain/tool.ts',
  'domain/hand-over',
  'domain/kinds',
  'domain/wording',
  'domain/analysis',
  'domain/road',
  'paste/domain',
  'domain/record',
];

const downward = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: `Imports point down: ${layers.join(' > ')}.`,
  }));

const importsPointDown = [
  ...downward('./src', LAYERS),
  ...downward('./src/features/yield', YIELD_LAYERS),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'A feature never imports another.',
  })),
];

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', 'android', 'ios'] },
  expo,
  prettier,
  {
    plugins: {
      'simple-import-sort': importSort,
      'unused-imports': unusedImports,
    },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'simple-import-sort/imports': 'error',
      'unused-imports/no-unused-imports': 'error',
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importsPointDown }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ObjectExpression > SpreadElement > ObjectExpression',
          message: 'List the properties themselves.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
        { property: 'groupBy', message: 'Hermes has no groupBy.' },
      ],
    },
  },
  {
    files: ['src/{app,wiring,features,calculation}/**/*.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Pressable', 'Button', 'Alert'],
          message: 'Use the component from @/core/components.',
        },
      ],
    },
  },
  {
    files: ['src/roadway/**', 'src/**/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|zustand)|/(presentation|data|components)/',
              message: 'A domain is plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'tests/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/{unit,native,support}/**'],
    languageOptions: { globals: globals.jest },
  },
]);
