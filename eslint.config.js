import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = [
  '**/*.test.{ts,tsx}',
  '**/{testing,test,__tests__}/**',
  'e2e/**',
  'vitest.config.ts',
];

/** Forbids imports that match `regex` in `files`, tests aside. */
function forbid(files, regex, message) {
  return {
    files,
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

const serverCode =
  '^(joi|node:.*|@caesura/server.*|@caesura/contract/schemas|@caesura/domain/local-day)$';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'data',
    '.cache',
    'apps/mobile/{ios,android}',
  ]),
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: ['apps/mobile/tsconfig.json'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and better.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [
      {
        rules: Object.assign(
          {},
          ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules),
        ),
      },
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { process: 'readonly', __dirname: 'readonly' } },
  },

  {
    ignores: ['apps/mobile/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },

  // Imports point one way.
  forbid(['packages/domain/**'], '^(@caesura/|joi$|node:)|/apps/', 'The domain is pure rules.'),
  forbid(
    ['packages/contract/**'],
    '^@caesura/(server|mobile)|/apps/',
    'Packages do not know the apps.',
  ),
  forbid(['apps/server/**'], '@caesura/mobile|/mobile/', 'The apps share only packages/.'),
  forbid(
    ['apps/server/src/{platform,language}/**'],
    '/features/|/compose$',
    'Features use this code, never the reverse.',
  ),
  forbid(
    ['apps/mobile/{app,src}/**'],
    `${serverCode}|/server/`,
    'The app ships no joi and no server code.',
  ),
  forbid(
    ['apps/mobile/src/{ui,device,api,i18n}/**'],
    `${serverCode}|/server/|/features/`,
    'Features use this code, never the reverse, and the app ships no server code.',
  ),
);
