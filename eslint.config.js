const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The top-level directories that each shipped layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['ui'],
  ui: ['state', 'theme', 'core'],
  state: ['core'],
  theme: ['core'],
  device: ['theme', 'core'],
  sources: ['core'],
  core: [],
};
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'scripts'];
const PLAIN_TYPESCRIPT_LAYERS = ['core', 'sources'];

function restrictImports(files, directories, extraPatterns = []) {
  const directoryPattern = {
    regex: `^(@/|\\./|(\\.\\./)+)(${directories.join('|')})/`,
    message: 'Imports point inward, and shipped code imports nothing from dev/ or test/.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [directoryPattern, ...extraPatterns] }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Inject a service instead.' }],
      'no-console': 'error',
    },
  };
}

const frameworkPattern = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'core/ and sources/ are plain TypeScript.',
};

const layerConfigs = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (other) => other !== layer && !allowedLayers.includes(other),
  );
  return restrictImports(
    [`${layer}/**`],
    [...forbiddenLayers, ...UNSHIPPED_DIRECTORIES],
    PLAIN_TYPESCRIPT_LAYERS.includes(layer) ? [frameworkPattern] : [],
  );
});

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'test-results', '**/.expo', 'sources/cities/data']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...layerConfigs,
  restrictImports(['index.tsx', 'Root.tsx'], UNSHIPPED_DIRECTORIES),
]);
