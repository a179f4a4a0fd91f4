const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The layers under src/ that each layer may import, besides itself. */
const ALLOWED_LAYERS = {
  app: ['features'],
  features: ['application', 'domain', 'design-system', 'content'],
  application: ['domain', 'content'],
  domain: ['content'],
  'design-system': ['domain'],
  infrastructure: ['application', 'domain'],
  content: [],
};
const PURE_LAYERS = ['application', 'domain'];

const SOURCE_IMPORT_PATTERNS = [
  { regex: '^(@dev|@test)/', message: 'src/ must not import dev/ or test/.' },
  { regex: '^node:', message: 'Node modules do not exist on a phone.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel doubles the bundle size.',
  },
  { regex: '^expo/fetch$', message: 'The app makes no network request.' },
];
const UI_IMPORT_PATTERN = {
  regex: '^(react|expo|@expo|@react-native)($|[-/])|^zustand$',
  message: 'This layer is plain TypeScript: use a port, or zustand/vanilla for a store.',
};

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_LAYERS).filter(
    (other) => other !== layer && !allowedLayers.includes(other),
  );
  const patterns = [
    ...SOURCE_IMPORT_PATTERNS,
    ...(PURE_LAYERS.includes(layer) ? [UI_IMPORT_PATTERN] : []),
    {
      regex: `^(@/|(\\.\\./)+)(${[...forbiddenLayers, 'dev', 'test'].join('|')})/`,
      message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
    },
  ];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this on both platforms.';
const HERMES_RESTRICTIONS = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      // Keeps Expo's setting, which allows require() of assets.
      '@typescript-eslint/no-require-imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'scripts/check-*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name="it"]', message: 'Declare tests with test().' },
      ],
    },
  },
  {
    // These rules parse every dependency to repeat checks that tsc makes.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-imports': ['error', { patterns: SOURCE_IMPORT_PATTERNS }],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
        ...['__DEV__', 'window', 'document', 'navigator'].map((name) => ({
          name,
          message: 'src/ has no development or browser branches; pass a service from dev/.',
        })),
      ],
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
      ],
    },
  },
  Object.entries(ALLOWED_LAYERS).map(createLayerConfig),
]);
