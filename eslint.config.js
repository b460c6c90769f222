const { defineConfig } = require('eslint/config');

const missingOnHermes = 'Hermes does not implement this method.';

module.exports = defineConfig([
  require('eslint-config-expo/flat'),
  require('eslint-config-prettier/flat'),
  { ignores: ['server', '**/dist', '**/.expo', 'test-results', 'src/api/schema.d.ts'] },
  {
    // tsc checks imported names; these rules would parse every dependency a second time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingOnHermes },
        { object: 'Object', property: 'groupBy', message: missingOnHermes },
        { object: 'Map', property: 'groupBy', message: missingOnHermes },
        { property: 'absoluteFillObject', message: 'Use StyleSheet.absoluteFill.' },
      ],
    },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
