import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import globals from 'globals';

const testFiles = ['**/*.test.{js,jsx}', '**/testing/**'];
const devImports = { group: ['@ashore/dev', '**/dev/**'], message: 'dev/ is not shipped.' };
// Metro bundles every module that an index file exports.
const dateFnsIndex = { name: 'date-fns', message: 'Import each function from date-fns/<name>.' };

/** Forbids imports from dev/, from the index of date-fns, and from the named directories of app/src. */
function restrictImports(files, forbiddenDirectories = []) {
  const patterns = forbiddenDirectories.map((directory) => ({
    regex: `^(\\.\\./)+${directory}(/|$)`,
    message: 'Imports run from screens to components and hooks, to api, storage, services, domain.',
  }));
  return {
    files,
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [dateFnsIndex], patterns: [devImports, ...patterns] },
      ],
    },
  };
}

const viewLayers = ['screens', 'navigation', 'components', 'hooks', 'context'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.data/', '**/.expo/', '**/*.d.ts', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // The bundlers resolve imports; this plugin does not understand package exports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{bench,dev,e2e,scripts}/**', '**/*.config.*', 'app/plugins/**'],
    languageOptions: { globals: globals.node },
  },
  { files: testFiles, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  restrictImports(['{app,common,console}/**']),
  restrictImports(['app/src/{components,hooks}/**'], ['screens']),
  restrictImports(['app/src/{api,storage,services}/**'], viewLayers),
  restrictImports(['app/src/domain/**'], [...viewLayers, 'api', 'storage', 'services']),
]);
