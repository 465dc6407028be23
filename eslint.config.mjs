import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// A layer imports only from those after it.
const layers = ['app', 'components', 'ui', 'theme', 'state', 'services', 'domain'];

const tooling = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'The product ships without it.',
};
const notTaken = { regex: '^(lodash|expo-blur|expo-constants)', message: 'Not part of the stack.' };
const folders = (names, message) => ({
  regex: `^(@/|(\\.\\./)+src/)(${names.join('|')})(/|$)`,
  message,
});
const climbing = (names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message: 'Reach another layer through @/.',
});
const phoneRuntime = {
  regex: '^(react-native|expo|@expo|@react-native|node:)',
  message: 'This layer runs anywhere: take the facility from the services.',
};
const alsoBanned = {
  state: [phoneRuntime],
  services: [phoneRuntime],
  domain: [phoneRuntime, { regex: '^(react|zustand|axios)', message: 'The domain is pure.' }],
};
const ban = (files, patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [tooling, notTaken, ...patterns] }] },
});

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '{,dev/}{android,ios}/', 'screenshots/', 'test-results/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ['{src,dev}/**'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.tsx', '{src,server/src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  layers.map((layer, index) =>
    ban(
      [`src/${layer}/**`],
      [
        folders(
          [...layers.slice(0, index), 'platform', 'widgets'],
          'Imports point down the layers.',
        ),
        climbing([...layers, 'platform']),
        ...(alsoBanned[layer] ?? []),
      ],
    ),
  ),
  ban(['index.tsx'], []),
  ban(['src/App.tsx'], [folders(['platform', 'widgets'], 'An entry point hands these in.')]),
  ban(
    ['src/{platform,widgets}/**'],
    [folders(['app', 'components', 'state'], 'Adapters know only their interfaces.')],
  ),
  ban(
    ['server/src/**'],
    [
      folders(
        [...layers.slice(0, -1), 'platform', 'widgets'],
        'The server shares only the domain.',
      ),
    ],
  ),
);
