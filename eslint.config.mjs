import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx,js}', 'src/ui/shared/testing/**', 'server/test/**', 'e2e/**'];

const DEV_IMPORT = { regex: '(^|/)dev/', message: 'Source code never imports dev/.' };
const UI_IMPORT = { regex: '^@ui/|/ui/', message: 'Only the ui layer imports ui.' };
const DATA_IMPORT = { regex: '^@data/|/data/', message: 'The domain layer does no I/O.' };
const FEATURE_INTERNAL_IMPORT = {
  regex: '^@ui/features/[^/]+/.|^\\.\\./\\.\\./[^./]',
  message: "Import another feature through its index: '@ui/features/<name>'.",
};
const RAW_PRESSABLE_IMPORT = {
  name: 'react-native',
  importNames: ['Pressable', 'TouchableOpacity', 'TouchableHighlight', 'TouchableWithoutFeedback', 'Button'],
  message: 'Use TouchTarget, which requires an accessibility role and label.',
};
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Take colors from the theme.',
};

const TEXT_OUTSIDE_APP_TEXT = {
  selector:
    ":matches(JSXFragment, JSXElement[openingElement.name.name!='AppText']) > " +
    ":matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=' '])",
  message: 'Put text inside AppText: a phone rejects what the browser preview accepts.',
};

function restrictImports(files, patterns, paths = []) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns, paths }] } };
}

export default defineConfig(
  globalIgnores(['**/build', '**/dist', '**/coverage', 'android', 'ios', 'src/data/api/generated']),
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}', 'server/src/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  restrictImports(['server/src/**', 'index.js'], [DEV_IMPORT]),
  restrictImports(['src/domain/**'], [DEV_IMPORT, UI_IMPORT, DATA_IMPORT]),
  restrictImports(['src/data/**'], [DEV_IMPORT, UI_IMPORT]),
  restrictImports(['src/ui/**'], [DEV_IMPORT, FEATURE_INTERNAL_IMPORT], [RAW_PRESSABLE_IMPORT]),
  restrictImports(['src/ui/{app,shared}/**'], [DEV_IMPORT], [RAW_PRESSABLE_IMPORT]),
  restrictImports(['src/ui/shared/components/TouchTarget.tsx'], [DEV_IMPORT]),
  {
    files: ['src/ui/**'],
    ignores: ['src/ui/shared/theme/**', ...TEST_FILES],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL, TEXT_OUTSIDE_APP_TEXT] },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
);
