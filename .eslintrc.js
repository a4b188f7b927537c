module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: [
    'dist/',
    '/assets/',
    '/screenshots/',
    'test-results/',
    'src/api/schema.d.ts',
  ],
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'jest/no-disabled-tests': 'error',
    'jest/no-focused-tests': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['src/**', 'domain/src/**', 'server/src/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              {
                target: ['./src', './domain/src', './server/src'],
                from: ['./dev', './test'],
                message: 'Shipped code cannot import development tooling.',
              },
              {
                target: './src/!(native)/**',
                from: './src/native/**',
                message: 'Use the interfaces in src/platform.',
              },
              {
                target: './src/!(screens|navigation)/**',
                from: './src/screens/**',
                message: 'Only navigators import screens.',
              },
            ],
          },
        ],
      },
    },
    {
      // These run on Node, and Vitest and Playwright have their own `expect`.
      files: ['server/**', 'e2e/**', 'scripts/**', 'benchmarks/**'],
      env: { node: true },
      rules: { 'jest/valid-expect': 'off' },
    },
  ],
};
