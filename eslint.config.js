import { readdirSync } from 'node:fs';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// Imports run one way: a layer may import only those after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'data', 'device', 'theme'];
const oneWay = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./app/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./app/${above}`),
  })),
  { target: './app/components', from: ['./app/stores', './app/data'], message: 'Shared parts take props.' },
  { target: './app', from: './server' },
  { target: './core', from: ['./app', './server', './modules'] },
  { target: './server', from: ['./app', './core/camera', './core/light'] },
];

// An area of screens shares only what its index.js exports.
const AREAS = readdirSync(new URL('./app/screens', import.meta.url)).filter((name) => !name.includes('.'));
const throughIndex = AREAS.map((area) => ({
  target: AREAS.filter((other) => other !== area).map((other) => `./app/screens/${other}`),
  from: `./app/screens/${area}`,
  except: ['./index.js'],
}));

const NOT_IN_HERMES = 'Hermes, the JavaScript engine on phones, lacks this.';
const hermesGlobals = ['Buffer', 'crypto', 'WebAssembly', 'CompressionStream', 'DecompressionStream', 'Temporal'];
const hermesProperties = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { property: 'fromAsync' },
  { property: 'fromBase64' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({ object: 'Intl', property })),
];

const TESTS = ['**/*.test.{js,jsx}', '**/testing/**'];

export default defineConfig([
  globalIgnores(['dist/', 'dist-native/', 'public/ocr/', 'ios/', 'android/', '.expo/', 'test-results/']),
  expo,
  {
    // For import attributes, with which Node imports JSON.
    languageOptions: { ecmaVersion: 2025 },
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: [...oneWay, ...throughIndex] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['app/**/*.{js,jsx}', 'core/**/*.js', 'modules/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...hermesGlobals.map((name) => ({ name, message: NOT_IN_HERMES }))],
      'no-restricted-properties': ['error', ...hermesProperties.map((entry) => ({ ...entry, message: NOT_IN_HERMES }))],
    },
  },
  {
    files: ['core/**/*.js'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*', 'node:*'] }] },
  },
  {
    files: ['app/**/*.{js,jsx}'],
    ignores: ['app/theme/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'tamagui', message: 'Import @tamagui/core: the whole kit would add 100 kB to the first script.' },
        { name: 'date-fns', message: 'Import one function by its path, such as date-fns/format.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours belong in app/theme.' },
      ],
    },
  },
  {
    files: ['{server,scripts,bench,e2e,plugins,bin}/**', '*.{js,cjs}', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['app/**/*.test.{js,jsx}', 'app/**/testing/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixtures take a pattern, even an empty one, and a `use` that is no React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
