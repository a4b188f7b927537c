import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const REAL_DATA_TESTS = 'test/**/*.real-data.test.ts';

export default defineConfig(({ mode }) => ({
  resolve: {
    alias: {
      '@naqous/domain': fileURLToPath(
        new URL('../domain/src/index.ts', import.meta.url),
      ),
    },
  },
  test: {
    include: mode === 'real-data' ? [REAL_DATA_TESTS] : ['test/**/*.test.ts'],
    exclude: mode === 'real-data' ? [] : [REAL_DATA_TESTS],
    setupFiles: ['reflect-metadata'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
}));
