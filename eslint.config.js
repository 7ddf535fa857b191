const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of `src/`, highest first. A directory imports only from later layers. */
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['store'],
  ['reports', 'storage'],
  ['charts', 'templates'],
  ['services', 'theme'],
  ['calculation'],
  ['catalog'],
  ['domain'],
  ['units'],
];
const pureDirectories = [
  'reports',
  'storage',
  'charts',
  'templates',
  'calculation',
  'catalog',
  'domain',
  'units',
];
const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'scripts/screenshots/**'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const layerZones = layers.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(layers.slice(0, index + 1).flat()),
}));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'screenshots', 'test-results', 'ios', 'android'] },
  expoConfig,
  {
    // TypeScript checks these already, and each one parses every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: toSourcePaths([...layers.flat(), 'App.tsx']), from: './src/device' },
            { target: './src', from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
    },
  },
  {
    files: [`src/{${pureDirectories.join(',')}}/**/*.ts`],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*'] },
      ],
    },
  },
]);
