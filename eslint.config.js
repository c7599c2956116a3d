import { fileURLToPath } from 'node:url';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { importZones } from './scripts/importRules.mjs';

const root = fileURLToPath(new URL('.', import.meta.url));
const TESTS = ['**/__tests__/**', 'apps/mobile/src/test/**', 'e2e/**'];

const resolveWith = (tsconfig) => ({ 'import/resolver': { typescript: { project: `${root}${tsconfig}` } } });

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist.*/',
    '**/.expo/',
    '**/expo-env.d.ts',
    '**/coverage/',
    'data/',
    'bench/.data/',
    'e2e/.results/',
    'apps/mobile/{android,ios}/',
  ]),
  {
    plugins: importPlugin.flatConfigs.recommended.plugins,
    settings: { ...importPlugin.flatConfigs.typescript.settings, ...resolveWith('tsconfig.json') },
  },
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    settings: resolveWith('apps/mobile/tsconfig.json'),
    rules: {
      // TypeScript checks these, and they parse every dependency to do it.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons/NAME.',
            },
          ],
          patterns: [
            { regex: '^@hiredeck/fit(?!/query$)', message: 'The app takes only @hiredeck/fit/query.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: root, zones: importZones }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Jest's mock factories can't use imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
