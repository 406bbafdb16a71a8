// Lint rules, including the import boundaries described in docs/architecture.md.
import { defineConfig, globalIgnores } from 'eslint/config'
import expoConfig from 'eslint-config-expo/flat.js'
import accessibilityPlugin from 'eslint-plugin-react-native-a11y'
import globals from 'globals'

const TEST_FILES = ['**/*.test.{js,jsx}']

const DEV_IMPORTS = { regex: '(^@rigday|\\.\\.)/(dev|tests)(/|$)', message: 'Only tests and benchmarks import dev/.' }
const FIREBASE_IMPORTS = { regex: '^@?firebase(/|$)', message: 'In mobile/, only services/ imports firebase.' }
const UI_IMPORTS = { regex: '^@?(react|expo)', message: 'store/ and sync/ run without React and React Native.' }

function forbidLayers(...layers) {
  return {
    regex: `^\\..*/(${layers.join('|')})/`,
    message: 'Imports point one way: screens, hooks, sync, store, domain.',
  }
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  }
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'context', 'hooks', 'services']

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/', 'screenshots/', 'test-results/', 'mobile/{ios,android}/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'import/named': 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: [...TEST_FILES, 'tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/**/*.jsx'],
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXElement[openingElement.name.name='View'] > JSXExpressionContainer > Literal",
          message: 'On a phone, a string must be inside a Text.',
        },
      ],
      'react-native-a11y/has-valid-accessibility-descriptors': 'error',
      'react-native-a11y/has-valid-accessibility-role': 'error',
      'react-native-a11y/no-nested-touchables': 'error',
    },
  },
  {
    files: ['{mobile,domain}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'crypto', property: 'randomUUID' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  restrictImports(['{admin,backend,domain}/**/*.js'], []),
  restrictImports(['mobile/**/*.{js,jsx}'], [FIREBASE_IMPORTS]),
  restrictImports(['mobile/src/services/**'], [forbidLayers('screens', 'hooks', 'sync', 'store')]),
  restrictImports(['mobile/src/{components,context,hooks}/**'], [FIREBASE_IMPORTS, forbidLayers('screens')]),
  restrictImports(['mobile/src/sync/**'], [FIREBASE_IMPORTS, UI_IMPORTS, forbidLayers(...UI_LAYERS)]),
  restrictImports(['mobile/src/store/**'], [FIREBASE_IMPORTS, UI_IMPORTS, forbidLayers(...UI_LAYERS, 'sync')]),
])
