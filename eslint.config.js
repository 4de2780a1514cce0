const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'e2e/**'];

const DEV_IMPORT = { regex: '(^|/)dev/', message: 'Production source must not import from dev/.' };
const SERVER_IMPORT = { regex: '(^|/)server/', message: 'The app must not import from server/.' };
const API_CLIENT_IMPORT = {
  regex: '/services/api/(?!types$|ApiError$)',
  allowTypeImports: true,
  message: 'Screens and components call the API through src/hooks.',
};
const DEVICE_MODULE_IMPORT = {
  regex:
    '^(expo-(camera|clipboard|crypto|document-picker|file-system|haptics|image-picker|image-manipulator|location|notifications|secure-store|sharing|web-browser)|react-native-maps|@react-native-community/.*|@sentry/.*)$',
  message: 'Native device modules are used only in src/services/device.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'src/services/api/schema.generated.ts']),
  { files: ['*.{js,ts}', '{src,dev,test}/**/*.{js,ts,tsx}'], extends: [expoConfig] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: { eqeqeq: 'error', '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    // TypeScript checks these, and the plugin's versions parse every imported package again.
    files: ['*.{js,ts}', '{src,dev,test}/**/*.{js,ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['server/src/**/*.ts'], [DEV_IMPORT]),
  restrictImports(['index.ts', 'src/**/*.{ts,tsx}'], [DEV_IMPORT, SERVER_IMPORT]),
  restrictImports(
    ['src/{screens,components,navigation}/**/*.{ts,tsx}'],
    [DEV_IMPORT, SERVER_IMPORT, API_CLIENT_IMPORT, DEVICE_MODULE_IMPORT],
  ),
]);
