const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const FEATURES = [
  'account',
  'cycle',
  'eat',
  'gallery',
  'import',
  'journal',
  'onboarding',
  'paywall',
  'recovery',
  'today',
  'train',
];
const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];
const UI_LAYERS = ['components', 'context', 'hooks', 'navigation', 'screens'];

function forbidImports(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

const layerZones = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './e2e', './bench'] },
  forbidImports('domain', [...UI_LAYERS, 'constants', 'services', 'store']),
  forbidImports('store', UI_LAYERS),
  forbidImports('services', ['navigation', 'screens', 'store']),
  forbidImports('hooks', ['navigation', 'screens']),
  forbidImports('components', ['navigation', 'screens']),
  forbidImports('components/ui', ['store', 'context/StoreContext.js']),
  ...FEATURES.map((feature) => ({
    target: `./src/screens/${feature}`,
    from: './src/screens',
    except: [`./${feature}`],
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'server/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: [
      ...TEST_FILES,
      'src/constants/palettes.js',
      'src/services/device/createSystemClock.js',
    ],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from usePalette.',
        },
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='moment'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time from services.clock.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo|zustand)' }] }],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' } },
  },
  {
    files: ['**/*.config.js', 'bench/**', 'e2e/**', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
]);
