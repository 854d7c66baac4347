import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**'];
const workspace = (name) => [`@mba/${name}`, `@mba/${name}/*`, `**/${name}/src/**`];
const APPS = [...workspace('server'), ...workspace('content'), ...workspace('console'), '**/mobile/**'];
const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import icons one by one: the barrel adds 2.3 MB.',
};

/** Imports run downwards only: each layer names what stands above or beside it. */
const layer = (files, above) => ({
  files,
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [{ ...ICON_BARREL, allowTypeImports: true }],
        patterns: [{ group: above, message: 'Imports run downwards only; see docs/architecture.md.' }],
      },
    ],
  },
});
const SERVER_PEERS = [...workspace('console'), '**/mobile/**'];

export default defineConfig(
  { ignores: ['**/dist/', '**/.build/', '**/.expo/', '.data/', '**/*.generated.*', 'mobile/{ios,android}/'] },
  js.configs.recommended,
  ts.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['{mobile,console}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['mobile/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          // Note and Strip put their children in a Text.
          selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!=/^(Text|Note|Strip)$/]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal/])`,
          message: 'A phone shows no text outside <Text>, though a browser does.',
        },
      ],
    },
  },
  {
    // Tools that read their settings with require(), and Jest's hoisted mocks.
    files: ['mobile/*.js', 'mobile/**/*.test.*', 'mobile/**/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: {
      globals: Object.fromEntries(
        ['process', 'console', 'module', 'require', '__dirname', 'URL'].map((name) => [name, 'readonly']),
      ),
    },
  },
  layer(['domain/src/**'], [...APPS, 'node:*', 'react', 'react-native']),
  layer(['content/src/**'], [...workspace('server'), ...SERVER_PEERS]),
  layer(['console/src/**'], [...workspace('server'), ...workspace('content'), '**/mobile/**']),
  layer(['server/src/**'], SERVER_PEERS),
  layer(['server/src/features/**'], [...SERVER_PEERS, 'fastify', '**/app']),
  layer(['server/src/features/**/*routes.ts'], [...SERVER_PEERS, '**/app']),
  layer(['server/src/core/**'], [...SERVER_PEERS, '**/features/**', '**/app']),
  layer(['server/src/db/**'], [...SERVER_PEERS, '**/features/**', '**/core/**', '**/app']),
  layer(['mobile/app/**'], APPS),
  layer(['mobile/components/features/**'], [...APPS, '@/app/*']),
  layer(
    ['mobile/components/{ui,layout}/**'],
    [...APPS, '@/app/*', '**/features/**', '@/src/services/*', '@/src/stores/*'],
  ),
  layer(['mobile/src/**'], [...APPS, '@/app/*', '@/components/*']),
  {
    files: ['server/src/**'],
    ignores: [...TESTS, 'server/src/core/clock.ts'],
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Ask the clock.' }],
    },
  },
);
