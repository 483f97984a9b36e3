// A directory of src/ imports only from the directories listed after it.
const LAYERS = [
  'screens',
  'canvas',
  'components',
  'state',
  'storage',
  'tax-forms',
  'detection',
  'imaging',
  'pdf',
  'model',
  'page-layout',
  'fonts',
  'services',
  'theme',
  'i18n',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
}));

const HERMES_MESSAGE = "The phone's Hermes runtime does not have this API.";
const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'TextDecoder',
  'structuredClone',
  'document',
  'localStorage',
  'window',
];

// The import plugin's resolver knows neither Vite's ?url suffix nor the `exports` of a package.
const UNRESOLVABLE_IMPORTS = [
  '\\?url$',
  '^@bacons/xcode/json$',
  '^@react-native/metro-config$',
  '^@react-native-vector-icons/material-design-icons/static$',
  '^vite$',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'coverage/', 'test-results/', 'vendor/', '!.*.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-extraneous-dependencies': 'error',
    'import/no-unresolved': ['error', { commonjs: true, ignore: UNRESOLVABLE_IMPORTS }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: [...LAYERS.map(layer => `./src/${layer}`), './src/app.js'],
            from: './src/native',
          },
          { target: ['./src', './index.js'], from: ['./dev', './test-utils'] },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_ON_HERMES.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: HERMES_MESSAGE },
          { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
          { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ],
      },
    },
    {
      files: ['src/{detection,fonts,model,page-layout,pdf,storage,tax-forms}/**'],
      rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
    },
    { files: ['dev/**', 'e2e/**', 'benchmarks/**'], env: { browser: true, node: true } },
    {
      files: ['__tests__/**', 'test-utils/**', 'scripts/**'],
      env: { jest: true, node: true },
    },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
  ],
};
