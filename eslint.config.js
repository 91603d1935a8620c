import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/test/**'];

/** Imports run one way. Each entry names what the files of one layer must not reach. */
function layer(files, forbidden) {
  const patterns = ['@yedina/dev', '**/dev/**', ...forbidden];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const backendLayer = (folders, forbidden) =>
  layer([`backend/src/${folders}/**`], ['@yedina/mobile', ...forbidden]);
const mobileLayer = (folders, forbidden) =>
  layer([`mobile/src/${folders}/**`], ['@yedina/backend', ...forbidden]);
const http = ['express', '**/routes/*', '**/middlewares/*'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', '**/expo-env.d.ts']),
  {
    files: ['mobile/**', 'dev/preview/**'],
    extends: [expo],
    settings: { react: { version: '19' } },
  },
  typescript.configs.recommended,
  {
    files: ['{contract,backend,mobile,dev}/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // `async` is how a function with nothing to await meets an interface that promises.
      '@typescript-eslint/require-await': 'off',
      // Our interfaces hold plain functions, none of which uses `this`.
      '@typescript-eslint/unbound-method': 'off',
      'max-lines-per-function': ['error', { max: 90, skipBlankLines: true }],
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/i18n/texts/**', '**/locales/**'],
    rules: { 'max-lines': 'off', 'no-irregular-whitespace': 'off' },
  },

  {
    files: ['backend/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'database', property: 'transaction', message: 'Use inTransaction.' },
      ],
    },
  },

  layer(['contract/src/**'], ['@yedina/backend', '@yedina/mobile', 'node:*']),
  layer(['backend/src/**'], ['@yedina/mobile']),
  backendLayer('routes', ['drizzle-orm']),
  backendLayer('{services,jobs}', [...http, 'drizzle-orm']),
  backendLayer('{rules,views}', [...http, 'drizzle-orm', '**/services/*']),
  backendLayer('{repositories,db}', [...http, '**/services/*', '**/rules/*', '**/views/*']),
  layer(['mobile/index.tsx', 'mobile/src/**'], ['@yedina/backend']),
  mobileLayer('components', ['**/screens/**', 'axios']),
  mobileLayer('screens', ['axios']),
  mobileLayer('{hooks,flows}', ['**/screens/**', '**/components/**']),
  mobileLayer('{services,stores,device}', [
    '**/screens/**',
    '**/components/**',
    '**/hooks/*',
    '**/flows/*',
  ]),
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/device/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/device/*'],
              allowTypeImports: true,
              message: 'Take it from useDevice().',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['mobile/src/screens/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/device/*', '**/services/*'],
              allowTypeImports: true,
              message: 'Go through a hook.',
            },
          ],
        },
      ],
    },
  },
);
