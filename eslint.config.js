import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { oneWayFloors } from './scripts/lint-floors.js';
import { wordsInCatalogues } from './scripts/lint-words.js';

const TESTS = ['**/*.test.ts', 'test/**', 'e2e/**', 'bench/**'];

const SERVER = { regex: '/server/|^node:', message: 'The app shares only the rules with the server.' };
const STORAGE = { regex: '^dexie$|^@angular/common/http$|^@auth0/', message: 'Only app/data uses Dexie and HTTP.' };
const CAPACITOR = { regex: '^@capacitor/', message: 'Only app/device uses Capacitor.' };

const zone = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['dist', 'android', 'ios', 'test-results']),
  { files: ['**/*.js'], extends: [js.configs.recommended], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts'],
    extends: [js.configs.recommended, typescript.configs.strict],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.ts'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['src/app/**/*.ts'],
    ignores: TESTS,
    extends: [angular.configs.tsRecommended],
    processor: angular.processInlineTemplates,
    rules: { '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }] },
  },
  {
    files: ['src/app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
  },
  wordsInCatalogues,
  oneWayFloors,

  zone('src/app/**/*.ts', SERVER, STORAGE, CAPACITOR),
  zone('src/app/data/**/*.ts', SERVER, CAPACITOR),
  zone('src/app/device/**/*.ts', SERVER, STORAGE),
  zone('src/server/**/*.ts', { regex: '/app/', message: 'The server shares only the rules with the app.' }),
  zone('src/sheets/**/*.ts', {
    regex: '/(app|server)/|^node:|^@angular/',
    message: 'Spreadsheets serve both the app and the command line.',
  }),
  zone('src/{rules,words}/**/*.ts', {
    regex: '^(?!\\.\\.?/|zod/|uuid$)|/(app|server)/',
    message: 'The rules are pure: they import only zod and uuid.',
  }),
  {
    files: ['src/{rules,words}/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'fetch',
        'process',
        'window',
        'document',
        'localStorage',
        'performance',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The rules have no clock: take the time as an argument.',
        },
      ],
    },
  },
);
