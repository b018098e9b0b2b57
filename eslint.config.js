const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'server/test/**'];
const TOOLING_FILES = ['dev/**', 'benchmarks/**', 'scripts/**', 'plugins/**', '*.config.*'];

// A layer may import the layers after it, never those before it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'transfer',
  'sync',
  'repositories',
  'services',
  'database',
  'lib',
  'domain',
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: ['app', 'components'],
    from: ['transfer', 'sync', 'repositories', 'database'],
    message: 'Screens and components reach data only through hooks.',
  },
  {
    target: LAYERS.filter((layer) => layer !== 'services'),
    from: 'services/device',
    message: 'Only index.ts and dev/ import device adapters.',
  },
  {
    target: [...LAYERS, 'constants', 'locales', 'widgets', 'index.ts'],
    from: ['dev', 'test', 'server'],
    message: 'The app imports nothing from dev/, test/ or server/.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this, although Node does.';
const hermesRestrictions = [
  ...[
    'PluralRules',
    'DisplayNames',
    'Segmenter',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
  { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
  { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
  { property: 'toSorted', message: HERMES_MESSAGE },
  {
    property: 'formatToParts',
    allowObjects: ['dateTimeFormat'],
    message: 'Hermes on iOS implements formatToParts for Intl.DateTimeFormat only.',
  },
];

const restrictedImportPaths = [
  {
    name: 'expo-file-system',
    allowImportNames: ['Directory', 'File', 'FileMode', 'Paths'],
    message: 'The function API throws at run time.',
  },
  { name: 'expo-file-system/legacy', message: 'Use File, Directory and Paths.' },
  { name: 'dayjs/plugin/timezone', message: 'It returns wrong dates on Hermes.' },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import each icon by file; the root import bundles all of them.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', '**/*.generated.ts']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    // TypeScript performs these checks.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    languageOptions: {
      parser: tseslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...TOOLING_FILES, 'server/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImportPaths,
          patterns: [{ group: ['@gluestack-*/*'], message: 'Use the controls in components/ui/.' }],
        },
      ],
      'no-restricted-properties': ['error', ...hermesRestrictions],
    },
  },
  {
    files: ['components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: restrictedImportPaths }] },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImportPaths,
          patterns: [{ regex: '^@?(react|expo)', message: 'domain/ has no React and no I/O.' }],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...hermesRestrictions,
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
]);
