import eslint from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const WORKSPACES = ['domain', 'catalog', 'server', 'client', 'tools', 'dev', 'e2e'];

/** The workspaces that each workspace may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  catalog: ['domain'],
  server: ['domain', 'catalog'],
  client: ['domain', 'catalog'],
  tools: ['domain', 'catalog', 'server'],
};

const NODE_PATTERN = { regex: '^node:', message: 'This code also runs on the phone.' };
const FIRESTORE_PATTERN = {
  group: ['firebase-admin/firestore'],
  allowTypeImports: true,
  message: 'Only server/models accesses Firestore.',
};

function restrictImports(workspace, extraPatterns = []) {
  const forbiddenNames = WORKSPACES.filter(
    (name) => name !== workspace && !ALLOWED_IMPORTS[workspace].includes(name),
  ).join('|');
  const directionPattern = {
    regex: `^(@sparegryde/|(\\.\\./)+)(${forbiddenNames})(/|$)`,
    message: `${workspace} may import only: ${ALLOWED_IMPORTS[workspace].join(', ') || 'itself'}.`,
  };
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [directionPattern, ...extraPatterns] },
    ],
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'catalog/generated/', 'dev/.data/', 'screenshots/']),
  eslint.configs.recommended,
  typescript.configs.strict,
  prettier,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name=fc][callee.property.name=assert]',
          message: 'Await fc.assert, or the test ends before the property has run.',
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['client/**/*.{ts,tsx}', 'dev/client/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|webp|ttf|wav)$'] }],
    },
  },
  { files: ['domain/**'], rules: restrictImports('domain', [NODE_PATTERN]) },
  { files: ['catalog/**'], rules: restrictImports('catalog') },
  { files: ['client/**'], rules: restrictImports('client') },
  { files: ['tools/**'], rules: restrictImports('tools') },
  { files: ['server/**'], rules: restrictImports('server', [FIRESTORE_PATTERN]) },
  { files: ['server/models/**'], rules: restrictImports('server') },
);
