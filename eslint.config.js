const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only from the layers after it.
const LAYERS = [
  ['dev', 'test', 'bench', 'scripts'],
  ['index.ts', 'App.tsx'],
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/stores'],
  ['src/sync'],
  ['src/services'],
  ['src/db'],
  ['src/theme', 'src/i18n', 'src/config', 'src/types', 'src/utils'],
  ['protocol'],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const serverZones = [
  { target: 'server', from: ['src', ...LAYERS[0]] },
  { target: ['src', 'protocol'], from: 'server' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'dev/.data', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    // Without this, the cycle check parses the declarations of every imported package.
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...serverZones] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,protocol,server,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{protocol,src/db,src/services,src/sync}/**'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)([-/]|$)',
              message: 'This layer also runs in Node. Use a device service.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{screens,components,hooks}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^drizzle-orm', message: 'SQL belongs in src/services.' }] },
      ],
    },
  },
]);
