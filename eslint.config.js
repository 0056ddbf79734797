const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'screens',
  'components',
  'hooks',
  'stores',
  'offline',
  'services',
  'domain',
  'constants',
];
const LAYERS_WITHOUT_REACT = ['offline', 'domain', 'constants'];
const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'src/testing/**',
  'e2e/**',
  'simulation/**',
  '*.config.{js,mjs}',
  'playwright.config.ts',
];

function restrictImports(layer, index) {
  const forbidden = [...LAYERS.slice(0, index), 'testing', 'dev'].join('|');
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbidden})(/|$)`,
      message: `src/${layer} may import only lower layers.`,
    },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>.',
    },
  ];
  if (LAYERS_WITHOUT_REACT.includes(layer)) {
    patterns.push({
      regex: '^(react|react-native|expo.*)$',
      message: `src/${layer} runs without React.`,
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'android', 'ios', 'src/domain/api.generated.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [
      {
        rules: Object.assign(
          {},
          ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules),
        ),
      },
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // The type checker and the bundler already resolve imports, and these rules parse every package.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
        'export',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  ...LAYERS.map(restrictImports),
]);
