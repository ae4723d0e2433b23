import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const devOnlyImports = {
  regex: '(^|/)(dev|test|e2e|bench)(/|$)',
  message: 'Shipped code must not import development or test code.',
};

/** Returns a config that forbids `patterns`, and development code, in `files`. */
function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [devOnlyImports, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'artifacts']),
  {
    files: ['apps/mobile/**'],
    extends: [expoConfig],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg deprecates its x and y transforms, which share names with Rect's position.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    // tsc checks source alone, so these files belong to no TypeScript project.
    files: ['**/test/**', 'e2e/**', '**/*.{js,cjs,mjs}'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    // Metro and Jest load their configuration as CommonJS.
    files: ['apps/mobile/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // These exist in Node and browsers, so only a phone would reveal that Hermes lacks them.
    files: ['apps/mobile/src/**', 'packages/shared/src/**'],
    rules: {
      'no-restricted-globals': ['error', 'Intl', 'Iterator', 'Temporal'],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'fromAsync',
          'union',
          'intersection',
          'difference',
          'toLocaleString',
          'toLocaleDateString',
          'toLocaleTimeString',
        ].map((property) => ({
          property,
          allowObjects: ['z'],
          message: 'Missing or unreliable on Hermes.',
        })),
      ],
    },
  },
  restrictImports(['apps/*/src/**', 'packages/*/src/**']),
  restrictImports(['apps/mobile/app/**', 'apps/mobile/src/features/**'], {
    regex: '^@/features/[^/]+/|^\\.\\./\\.\\./',
    message: 'Import another feature through its index: @/features/<name>.',
  }),
  restrictImports(['apps/mobile/src/{components,services,theme}/**'], {
    regex: '/features(/|$)',
    message: 'Components, services and the theme must not import features.',
  }),
  restrictImports(['apps/api/src/{common,provider,timetable}/**'], {
    regex: '/modules(/|$)',
    message: 'Only the application root imports modules.',
  }),
  restrictImports(['apps/api/src/routing/**'], {
    regex: '^(@nestjs/|node:)|/(modules|provider|timetable)(/|$)',
    message: 'Routing is pure: no Nest, I/O, provider or timetable imports.',
  }),
);
