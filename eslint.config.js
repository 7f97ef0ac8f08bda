import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Forbids `files` to import anything that matches `regex`. A later entry replaces an earlier one. */
const mayNotImport = (files, regex, message, allowTypeImports = false) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ regex, message, allowTypeImports }] },
    ],
  },
});
const serverOrLayers = (...layers) =>
  `^@hiring/server|/(server|demo)/|^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`;

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'playwright-report']),
  typescript.configs.recommended,
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } },
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Expo's and Jest's configuration is CommonJS, and Jest's mock factories cannot use imports.
  { files: ['mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['mobile/**/*.js', 'mobile/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

  // Imports run one way: screen → hook → service → HTTP → route → query, and all may import the domain.
  mayNotImport(
    ['domain/src/**'],
    '^(@hiring/|node:|react|expo|fastify|drizzle)|/(mobile|server)/',
    'The domain is pure rules.',
  ),
  mayNotImport(['server/src/**'], '^@hiring/mobile|/mobile/src/', 'The server knows nothing of the app.'),
  mayNotImport(
    ['server/src/**/*routes.ts'],
    '^drizzle-orm|/db/schema|/mobile/src/',
    'A route calls a query; it holds no SQL.',
  ),
  mayNotImport(
    ['server/src/**/*queries.ts', 'server/src/db/**'],
    '^fastify|routes$|/mobile/src/',
    'A query knows nothing of HTTP.',
  ),
  mayNotImport(
    ['mobile/src/**'],
    '^@hiring/server|/(server|demo)/',
    'The app reaches the server over HTTP, and knows no demo.',
  ),
  mayNotImport(
    ['mobile/src/screens/**'],
    serverOrLayers('services'),
    'A screen calls hooks, not services.',
    true,
  ),
  mayNotImport(
    ['mobile/src/components/**'],
    serverOrLayers('services', 'screens'),
    'A component calls hooks.',
    true,
  ),
  mayNotImport(
    ['mobile/src/components/ui/**'],
    `${serverOrLayers('services', 'screens', 'components')}|^\\.\\./`,
    'The kit knows nothing of the features.',
    true,
  ),
  mayNotImport(['mobile/src/hooks/**'], serverOrLayers('components', 'screens'), 'A hook draws nothing.'),
  mayNotImport(
    ['mobile/src/services/**'],
    serverOrLayers('hooks', 'components', 'screens', 'navigation'),
    'A service knows nothing of screens or hooks.',
  ),
  mayNotImport(
    ['mobile/src/{state,constants,locales}/**'],
    serverOrLayers('hooks', 'components', 'screens', 'navigation', 'services/(?!device)[^/]+'),
    'State, constants and strings sit below the rest.',
  ),
);
