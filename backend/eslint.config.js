import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import tseslint from 'typescript-eslint';

/** Returns the glob of the module files that end in one of `suffixes`, such as `.service.ts`. */
function getLayerGlob(...suffixes) {
  return `src/modules/**/*.@(${suffixes.join('|')}).ts`;
}

const LAYER_MESSAGE = 'Imports run one way: routes, controller, service, then model or network.';

const LAYER_ZONES = [
  {
    target: 'src',
    from: ['benchmark', 'dev', 'interop', 'scripts', 'tests'],
    message: 'The release is built from src/ alone.',
  },
  {
    target: 'src/modules/**/!(*.routes).ts',
    from: getLayerGlob('routes', 'controller'),
    message: LAYER_MESSAGE,
  },
  {
    target: getLayerGlob('controller'),
    from: [getLayerGlob('model'), 'src/network/**'],
    message: LAYER_MESSAGE,
  },
  {
    target: getLayerGlob('model', 'validation', 'openapi'),
    from: getLayerGlob('service'),
    message: LAYER_MESSAGE,
  },
  {
    target: ['src/config', 'src/database', 'src/network'],
    from: getLayerGlob('routes', 'controller', 'service'),
    message: LAYER_MESSAGE,
  },
];

export default defineConfig([
  globalIgnores(['.data', 'coverage', 'dist']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    linterOptions: { noInlineConfig: true },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Express identifies an error handler by its four parameters, used or not.
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: ['tests/**', '**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{src,dev,scripts,benchmark}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: LAYER_ZONES },
      ],
    },
  },
]);
