const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const PRODUCTION_FILES = ['index.ts', '{app,src}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

const SHARED_FEATURE = 'posts';
const featureNames = readdirSync(path.join(__dirname, 'src/features'));

const LAYER_ZONES = [
  {
    target: ['index.ts', 'app', 'src', 'extension', 'scripts'],
    from: ['dev', 'backend/dev'],
    message: 'The release must build with dev/ deleted.',
  },
  {
    target: ['index.ts', 'app', 'src'],
    from: ['backend', 'e2e', 'src/testing'],
    message: 'The app bundles no backend or test code.',
  },
  { target: 'src', from: 'app', message: 'Routes import src/, never the reverse.' },
  {
    target: ['src/*', 'src/!(features)/**'],
    from: 'src/features',
    message: 'Only routes import a feature.',
  },
  ...featureNames.map((featureName) => ({
    target: `src/features/${featureName}`,
    from: 'src/features',
    except: [...new Set([featureName, SHARED_FEATURE])],
    message: `A feature imports only features/${SHARED_FEATURE}; open other features by route.`,
  })),
];

const RAW_PRIMITIVES = [
  'Alert',
  'Button',
  'FlatList',
  'Pressable',
  'Switch',
  'Text',
  'TextInput',
  'TouchableHighlight',
  'TouchableNativeFeedback',
  'TouchableOpacity',
  'TouchableWithoutFeedback',
];

// Everything from here to PHONE_SYNTAX works in the browser preview and fails on a phone.
const BROWSER_GLOBALS = [
  'alert',
  'confirm',
  'crypto',
  'document',
  'DOMParser',
  'history',
  'indexedDB',
  'IntersectionObserver',
  'Iterator',
  'localStorage',
  'location',
  'matchMedia',
  'MutationObserver',
  'navigator',
  'prompt',
  'ResizeObserver',
  'sessionStorage',
  'window',
].map((name) => ({ name, message: 'It is not available on a phone.' }));

const INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  ...INTL_CLASSES.map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const PHONE_SYNTAX = [
  {
    selector:
      'CallExpression[callee.property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/] > MemberExpression > CallExpression.object:matches([callee.property.name=/^(entries|keys|values)$/][arguments.length=0], [callee.property.name="matchAll"])',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: 'Literal[regex.flags=/v/], [callee.name="RegExp"][arguments.1.value=/v/]',
    message: 'Hermes does not implement the v flag. Use the u flag.',
  },
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes ignores compact notation on iOS.',
  },
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message: 'NativeWind drops a style callback on a phone. Use active: classes.',
  },
  {
    selector:
      'JSXOpeningElement:matches([name.object.name="Animated"], [name.name="Ionicons"]) > JSXAttribute[name.name="className"]',
    message: 'This component ignores className on a phone. Use style.',
  },
  {
    selector:
      'Program:has(> ImportDeclaration[source.value="expo-image"]) JSXOpeningElement[name.name="Image"] > JSXAttribute[name.name="className"]',
    message: 'expo-image ignores className on a phone. Use style, or the result of cssInterop.',
  },
  {
    selector: 'Property[key.name="fontWeight"][value.value!="normal"]',
    message: 'fontWeight does not select a bundled font file. Use the family of that weight.',
  },
  {
    selector:
      'CallExpression[callee.property.name="append"] ObjectExpression > Property[key.name="uri"]',
    message: 'fetch rejects a {uri, name, type} part on a phone. Use the upload service.',
  },
];

const ENVIRONMENT_SYNTAX = [
  'Identifier[name="__DEV__"]',
  'BinaryExpression[left.property.name=/^(OS|EXPO_OS)$/][right.value="web"]',
  'SwitchStatement[discriminant.property.name="OS"] > SwitchCase[test.value="web"]',
  'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
].map((selector) => ({
  selector,
  message: 'Production code has no environment switch. Pass a service in from the dev entry.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'backend',
    'coverage',
    'ios',
    'playwright-report',
    'src/api/generated',
    'test-results',
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@/' },
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package, and the type checker reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['extension/**'], languageOptions: { globals: globals.webextensions } },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { globals: BROWSER_GLOBALS, checkGlobalObject: true }],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX, ...ENVIRONMENT_SYNTAX],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: [...TEST_FILES, 'src/components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: RAW_PRIMITIVES,
          allowTypeImports: true,
          message: 'Use the design system in src/components.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // A jest.mock factory is hoisted above the imports.
      '@typescript-eslint/no-require-imports': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
]);
