const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**'];
const NON_PRODUCTION_DIRECTORIES = [
  './dev',
  './test',
  './e2e',
  './bench',
  './evaluation',
  './tools',
];
const SHARED_SOURCE = ['./app/**', './src/*.{ts,tsx}', './src/!(native|web)/**'];

/** Restricts the files of `directory` to relative imports and the listed packages. */
function restrictPackages(directory, packages) {
  const regex = `^(?!\\.|(${packages.join('|')})(/|$))`;
  const message = `${directory} may import only these packages: ${packages.join(', ')}.`;
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

/** Restricts `src/<layer>` to imports from itself and the listed layers. */
function restrictLayer(layer, dependencies) {
  const except = [layer, ...dependencies].map((name) => `./${name}`);
  return { target: `./src/${layer}`, from: './src', except };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/expo-env.d.ts',
    'build',
    'android',
    'ios',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // TypeScript performs these checks without parsing every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'src/**', 'modules/**', 'index*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: NON_PRODUCTION_DIRECTORIES },
            { target: SHARED_SOURCE, from: ['./src/native', './src/web', './modules'] },
            restrictLayer('domain', []),
            restrictLayer('ports', ['domain']),
            restrictLayer('stores', ['domain', 'ports']),
            restrictLayer('services', ['domain', 'ports', 'stores']),
            restrictLayer('native', ['domain', 'ports']),
            restrictLayer('web', ['domain', 'ports']),
          ],
        },
      ],
    },
  },
  restrictPackages('src/domain', ['zod', 'es-toolkit']),
  restrictPackages('src/services', ['zod', 'es-toolkit', 'p-limit', 'p-timeout', 'zustand']),
]);
