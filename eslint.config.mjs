import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_DIRECTORIES = [
  'src/components',
  'src/hooks',
  'src/navigation',
  'src/screens',
];

/** Each `target` must not import `from`. */
const FORBIDDEN_IMPORTS = [
  {
    target: ['src', 'contracts', 'functions', 'scripts'],
    from: ['dev', 'tests', 'benchmarks'],
  },
  { target: ['src', 'contracts'], from: 'functions' },
  { target: ['functions', 'contracts'], from: 'src' },
  { target: ['src/stores', 'src/walk', 'src/services'], from: UI_DIRECTORIES },
  { target: ['src/walk', 'src/services', 'src/native'], from: 'src/stores' },
  { target: 'src/components', from: 'src/screens' },
  { target: ['src/!(native)/**', 'src/*.tsx'], from: 'src/native' },
  {
    target: [
      'functions/src/core',
      'functions/src/providers',
      'functions/src/media',
    ],
    from: 'functions/src',
    except: ['./core', './providers', './media'],
  },
];

const DEVICE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-voice/*',
  '@sentry/*',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-track-player',
  'react-native-vision-camera',
];

/** Chromium and Node have these, so only a lint rule can catch their use. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  ...[
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

export default [
  { ignores: ['.dev', 'android', 'build', 'functions/dist', 'ios', 'vendor'] },
  js.configs.recommended,
  ...typescriptEslint.configs.recommended,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          'newlines-between': 'never',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'import-x/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
    },
  },
  {
    files: ['{src,contracts}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: DEVICE_LIBRARIES }],
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
];
