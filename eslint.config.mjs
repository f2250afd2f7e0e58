import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/test/**', 'e2e/**', 'bench/**'];

/** Each layer of the app, and the layers that it may not import. */
const APP_LAYERS = {
  app: ['sync', 'api'],
  components: ['app', 'sync', 'api'],
  stores: ['app', 'components', 'styles'],
  sync: ['app', 'components', 'stores', 'styles'],
  api: ['app', 'components', 'stores', 'sync', 'styles'],
  device: ['app', 'components', 'stores', 'sync', 'api'],
  styles: ['app', 'components', 'stores', 'sync', 'api', 'device'],
};

/** The server's folders, lowest first. Each may import only those before it. */
const SERVER_LAYERS = [
  ...['settings', 'db', 'storage', 'http', 'rows', 'mail'],
  ...['directory', 'scores', 'auth', 'records', 'attachments', 'invoices', 'claims'],
  ...['sync', 'billing', 'legal', 'account', 'backup'],
];

for (const entry of readdirSync(new URL('server/src', import.meta.url), { withFileTypes: true })) {
  if (entry.isDirectory() && !SERVER_LAYERS.includes(entry.name))
    throw new Error(`Give server/src/${entry.name} its place in SERVER_LAYERS.`);
}

const MISSING_ON_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'NumberFormat' },
].map((entry) => ({ ...entry, message: 'Hermes lacks this, wholly or on iOS, and Node tests would not notice.' }));

/** The ways around `AccountView`, by which a screen could reach the database, outbox, records or client. */
const PAST_THE_STORES = ['account', 'openDatabase', 'vault'].map((property) => ({
  property,
  message: 'Screens use `useAccount()` and its stores.',
}));

const OWN_CLOCK = 'Take the time from the injected clock.';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'mobile/ios/', 'mobile/android/', 'test-results/']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...Object.entries(APP_LAYERS).map(([layer, barred]) => ({
              target: `mobile/${layer}`,
              from: barred.map((name) => `mobile/${name}`),
            })),
            ...SERVER_LAYERS.map((layer, index) => ({
              target: `server/src/${layer}`,
              from: 'server/src/*/**',
              except: SERVER_LAYERS.slice(0, index + 1).map((name) => `**/server/src/${name}/**`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['core/src/**', 'mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES] },
  },
  {
    files: ['mobile/components/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES, ...PAST_THE_STORES],
      'no-restricted-imports': ['error', { name: '@/stores/hooks', importNames: ['AccountContext'] }],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*', 'expo*'] }],
      'no-restricted-syntax': [
        'error',
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: OWN_CLOCK },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: OWN_CLOCK },
      ],
    },
  },
  {
    files: ['mobile/{app,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in styles/.' },
      ],
    },
  },
  { files: ['scripts/**', '*.mjs', 'mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
