import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const PROGRAMS = ['app', 'server', 'agent'];
const REACT_NATIVE = ['app/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'];

/** A shipped workspace imports `protocol`, but no other program and nothing from dev/ or test/. */
function boundary(workspace) {
  const others = PROGRAMS.filter((name) => name !== workspace).join('|');
  return {
    regex: `^@pomona/(${others}|dev-app)(/|$)|^(\\.\\./)+((${others})/src|dev|test)/`,
    message: 'Programs share only `protocol`, and nothing shipped imports dev/ or test/.',
  };
}

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'test-results',
    'app/{android,ios}',
    '**/expo-env.d.ts',
  ]),
  { files: REACT_NATIVE, extends: [expo], settings: { 'import/ignore': ['node_modules'] } },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The type check resolves every import already.
      'import/no-unresolved': 'off',
    },
  },
  {
    // A promise that nobody handles ends a Node process.
    files: ['{server,agent}/src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['test/**', '**/{app,metro}.config.js'],
    languageOptions: { globals: { ...globals.browser, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
  ...[...PROGRAMS, 'protocol'].map((workspace) => ({
    files: [`${workspace}/**`],
    rules: { ...forbidImports(boundary(workspace)), 'no-restricted-globals': ['error', '__DEV__'] },
  })),
  {
    files: ['app/**'],
    ignores: ['app/src/components/commands/ConfirmButton.tsx'],
    rules: forbidImports(boundary('app'), {
      regex: '(^\\.|/commands)/confirm$',
      message: 'Only the Confirm button confirms a command.',
    }),
  },
  {
    files: [
      'app/src/notifications/**',
      'app/src/components/notifications/**',
      'app/src/app/+native-intent.*',
    ],
    rules: forbidImports(boundary('app'), {
      regex: '(^|/)commands(/|$)',
      message: 'A notification or a link opens a screen. It never reaches command code.',
    }),
  },
  {
    files: ['app/**'],
    ignores: ['app/src/commands/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^POST .commands/]',
          message: 'Only app/src/commands proposes, confirms or cancels a command.',
        },
      ],
    },
  },
);
