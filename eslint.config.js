const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');

const testFiles = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** For each directory of src/, the other directories of src/ that it may import. */
const allowedImports = {
  lib: [],
  services: ['lib'],
  store: ['services', 'lib'],
  theme: [],
  i18n: ['lib'],
  hooks: ['store', 'services', 'lib', 'i18n', 'theme'],
  components: ['hooks', 'store', 'services', 'lib', 'i18n', 'theme'],
};

const layerZones = Object.entries(allowedImports).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers],
}));

const moduleZones = readdirSync('src/modules').map((moduleName) => ({
  target: `./src/modules/${moduleName}`,
  from: './src',
  except: [`modules/${moduleName}`, 'navigation/routes.ts', ...Object.keys(allowedImports)],
}));

const barrelImports = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles the whole barrel.',
}));

const deviceApiImports = {
  group: [
    'expo-secure-store',
    'expo-location',
    'expo-localization',
    'expo-crypto',
    'expo-constants',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Only the adapters in src/services import device APIs.',
};

const runtimeImports = {
  regex: '^(react|expo|@react-|zustand)',
  message: 'src/lib is pure TypeScript.',
};

function restrictImports(...patterns) {
  return ['error', { paths: barrelImports, patterns }];
}

const clockReads = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({ selector, message: 'Read the time from the Clock service.' }));

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'ios', 'android', 'test-results', 'playwright-report']),
  expoConfig,
  prettierConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...moduleZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
      'no-restricted-imports': restrictImports(deviceApiImports),
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'localStorage', 'Intl'],
      'no-restricted-syntax': ['error', ...clockReads],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/services/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': restrictImports(),
      'no-restricted-globals': 'off',
      'no-restricted-syntax': 'off',
    },
  },
  {
    files: ['src/lib/**'],
    ignores: testFiles,
    rules: { 'no-restricted-imports': restrictImports(runtimeImports) },
  },
]);
