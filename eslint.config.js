import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Returns the rules that forbid imports from the given workspaces. */
function forbidWorkspaces(workspaces, paths = []) {
  const regex = `^(@kerteriz/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`;
  const message = 'Imports point one way: dev → mobile and backend → shared.';
  return { 'no-restricted-imports': ['error', { paths, patterns: [{ regex, message }] }] };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '{mobile,dev}/{ios,android}',
    'dev/public',
    '**/storybook.requires.ts',
    '**/test-results',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await fc.assert; it returns a promise for a synchronous property too.',
        },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/__tests__/**', '**/*.spec.ts'], rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    ignores: ['dev/server/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['shared/**'], rules: forbidWorkspaces(['dev', 'mobile', 'backend']) },
  { files: ['backend/**'], rules: forbidWorkspaces(['dev', 'mobile']) },
  {
    files: ['mobile/**'],
    rules: forbidWorkspaces(
      ['dev', 'backend'],
      ['lucide-react-native', 'lodash', 'date-fns', 'date-fns/locale'].map((name) => ({
        name,
        allowTypeImports: true,
        message: 'Import the subpath; Metro bundles everything that a barrel exports.',
      })),
    ),
  },
);
