const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const hermesMissingFeatures = require('./scripts/hermes-missing-features.json');

const testFiles = ['**/*.test.{ts,tsx}', 'tests/**'];

const barrelImports = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB to the bundle.',
  },
  {
    name: '@expo-google-fonts/inter',
    message: 'Import @expo-google-fonts/inter/<weight>: the barrel adds 5.5 MB of fonts.',
  },
  {
    name: 'date-fns',
    allowTypeImports: true,
    message: 'Import date-fns/<function>: Metro bundles the whole barrel.',
  },
  {
    name: 'date-fns/locale',
    allowTypeImports: true,
    message: 'Import date-fns/locale/<code>: Metro bundles the whole barrel.',
  },
];

const hermesMessage = 'Hermes lacks this feature: see scripts/hermes-missing-features.json.';
const hermesPaths = hermesMissingFeatures.map((feature) => feature.split('.'));
const hermesMissingGlobals = hermesPaths
  .filter((path) => path.length === 1)
  .map(([name]) => ({ name, message: hermesMessage }));
// A method is matched by its name alone, because this rule does not know the receiver's type.
const hermesMissingProperties = hermesPaths
  .filter((path) => path.length > 1)
  .map((path) => ({
    ...(path.length === 2 && { object: path[0] }),
    property: path.at(-1),
    message: hermesMessage,
  }))
  .filter(({ property }) => property !== 'union'); // zod has a function with this name.

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'lib/api/generated',
    'playwright-report',
    'server',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', '{app,components,hooks,lib}/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', ...hermesMissingGlobals],
      'no-restricted-properties': ['error', ...hermesMissingProperties],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [
            {
              group: ['@/dev/*', '**/dev/*', '@/tests/*'],
              message: 'Production code must not import dev/ or tests/.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright names a fixture's callback `use`, which this rule mistakes for React's.
    files: ['tests/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
