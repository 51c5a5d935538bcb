const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];
const HERMES_FILES = ['apps/mobile/src/**', 'packages/domain/src/**'];

const typeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules),
);

const MODULE_STATE_RULE = {
  selector: ':matches(Program, Program > ExportNamedDeclaration) > VariableDeclaration[kind!="const"]',
  message: 'Module-level mutable state is not allowed.',
};
const ITERATOR_HELPER_RULE = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/] > CallExpression[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  message: 'Hermes has no iterator helpers. Use Array.from first.',
};
const UNSUPPORTED_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'] },
].map((restriction) => ({ ...restriction, message: 'Missing or faulty on Hermes.' }));

const listAppDirectories = (...names) => names.map((name) => `apps/mobile/src/${name}`);

/** Imports run one way. Each zone names the directories that `target` must not import from. */
const IMPORT_ZONES = [
  { target: 'packages', from: 'apps' },
  { target: 'apps/server/src', from: ['apps/server/dev', 'apps/server/test', 'apps/mobile'] },
  { target: 'apps/mobile/src', from: ['apps/mobile/dev', 'apps/mobile/test', 'apps/server'] },
  { target: listAppDirectories('features'), from: listAppDirectories('app', 'navigation') },
  {
    target: listAppDirectories('account', 'adapters', 'api', 'forms', 'react', 'sync', 'ui', 'workspace'),
    from: listAppDirectories('app', 'navigation', 'features'),
  },
  {
    target: listAppDirectories('api', 'sync'),
    from: listAppDirectories('account', 'forms', 'react', 'ui', 'workspace'),
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.data', 'screenshots'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Adapter and engine methods are closures that never use `this`.
      '@typescript-eslint/unbound-method': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-syntax': ['error', MODULE_STATE_RULE],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  {
    files: HERMES_FILES,
    ignores: [...TEST_FILES, '**/format-to-parts-fix.ts'],
    rules: {
      'no-restricted-properties': ['error', ...UNSUPPORTED_ON_HERMES],
      'no-restricted-syntax': ['error', MODULE_STATE_RULE, ITERATOR_HELPER_RULE],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['packages/domain/src/time/calendar.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'dayjs', message: 'Use the time functions of @tutor/domain.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import from lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/no-conditional-in-test': 'error' },
  },
]);
