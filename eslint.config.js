const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const BASE_LAYERS = ['types', 'constants', 'utils'];

/** The other top-level directories that each one may import. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'content', 'rules', ...BASE_LAYERS],
  components: ['hooks', 'content', 'rules', ...BASE_LAYERS],
  hooks: ['stores', 'services', 'storage', 'content', 'rules', ...BASE_LAYERS],
  stores: ['services', 'storage', 'content', 'rules', ...BASE_LAYERS],
  services: ['storage', 'rules', ...BASE_LAYERS],
  storage: ['rules', ...BASE_LAYERS],
  content: ['rules', ...BASE_LAYERS],
  rules: BASE_LAYERS,
  types: BASE_LAYERS,
  constants: BASE_LAYERS,
  utils: BASE_LAYERS,
  functions: ['content', 'rules', ...BASE_LAYERS],
};

const PARENT_IMPORT = { regex: '^\\.\\./', message: 'Import other directories through "@/".' };

function restrictImports(files, regex, message) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [PARENT_IMPORT, { regex, message }] }],
    },
  };
}

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'functions/lib/',
      'content/generated/',
      'test-results/',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'no-console': 'error',
      'no-empty': 'error',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-imports': ['error', { patterns: [PARENT_IMPORT] }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The type check covers these, and they parse all of node_modules' exports.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) =>
    restrictImports(
      [`${directory}/**/*.{ts,tsx}`],
      `^@/(?!(${[directory, ...allowed].join('|')})/)`,
      `${directory}/ may import only ${allowed.join(', ')}.`,
    ),
  ),
  restrictImports(
    ['index.tsx', 'Root.tsx'],
    '^@/(dev|test|scripts|functions)/',
    'The app ships none of this.',
  ),
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['functions/**', 'scripts/**', 'test/**', 'rules/proofread*/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(toSorted|Segmenter|groupBy)$/]',
          message: 'Hermes lacks this.',
        },
        {
          selector: 'Literal[value=/^NFK[CD]$/]',
          message: 'This normal form has crashed Hermes on Android.',
        },
      ],
    },
  },
  { files: ['utils/logger.ts', 'scripts/**', 'dev/launcher/**'], rules: { 'no-console': 'off' } },
]);
