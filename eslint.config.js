const fs = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const SOURCE_FILES = ['index.tsx', '{src,dev,plugins,scripts,benchmarks}/**/*.{ts,tsx}'];
const APP_FILES = ['index.tsx', 'src/**/*.{ts,tsx}'];

/** The other directories of src that each layer may import. Only entry points import platform. */
const LAYER_DEPENDENCIES = {
  domain: [],
  services: ['domain'],
  formats: ['domain', 'services'],
  storage: ['domain', 'services'],
  platform: ['domain', 'services', 'storage'],
  store: ['domain', 'services', 'formats', 'storage'],
  theme: ['domain', 'services', 'store'],
  components: ['domain', 'services', 'store', 'theme'],
  features: ['domain', 'services', 'formats', 'storage', 'store', 'theme', 'components'],
  app: ['domain', 'services', 'store', 'theme', 'components', 'features'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...dependencies],
  message: `src/${layer} may import only these layers: ${[layer, ...dependencies].join(', ')}.`,
}));

const featureZones = fs.readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Features do not import each other. Move the shared code to a lower layer.',
}));

const IMPORT_ZONES = [
  ...layerZones,
  ...featureZones,
  { target: 'src/*.tsx', from: 'src/platform', message: 'Only entry points import src/platform.' },
  {
    target: ['index.tsx', 'src'],
    from: ['dev', 'test', 'e2e', 'benchmarks', 'scripts'],
    message: 'The production app must not import development code.',
  },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const DOM_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'matchMedia',
  'DOMParser',
  'alert',
  'confirm',
  'prompt',
];
const GLOBALS_MISSING_FROM_HERMES = ['crypto', 'Temporal', 'Buffer', 'WebAssembly', 'Iterator'];
const STATIC_MEMBERS_MISSING_FROM_HERMES = {
  Intl: [
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'DurationFormat',
    'Locale',
    'supportedValuesOf',
  ],
  Array: ['fromAsync'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const METHODS_MISSING_FROM_HERMES = ['formatRange', 'formatRangeToParts', 'toBase64'];

const HERMES_MESSAGE = 'Node and browsers have this, but Hermes does not.';

function restrictNames(names, message) {
  return names.map((name) => ({ name, message }));
}

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'ios', 'android', 'test/fixtures']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      // These parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'TSEnumDeclaration', message: 'Use a union of string literals.' },
      ],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            'lucide-react-native',
            'date-fns',
            'echarts',
            'echarts/charts',
            'echarts/components',
          ].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Metro bundles all of a barrel. Import the one module that you need.',
          })),
        },
      ],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            ...restrictNames(NETWORK_GLOBALS, 'The app makes no network requests.'),
            ...restrictNames(DOM_GLOBALS, 'A phone has no DOM. Use a service from src/services.'),
            ...restrictNames(GLOBALS_MISSING_FROM_HERMES, HERMES_MESSAGE),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(STATIC_MEMBERS_MISSING_FROM_HERMES).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({ property, message: HERMES_MESSAGE })),
        { property: 'formatToParts', message: 'Hermes lacks NumberFormat.formatToParts on iOS.' },
      ],
    },
  },
]);
