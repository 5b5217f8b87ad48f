import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,dev,bench}/**/*.test.ts'],
          exclude: ['dev/simulation/**', 'src/platform/**', '**/node_modules/**'],
        },
      },
      { extends: true, test: { name: 'simulation', include: ['dev/simulation/**/*.test.ts'] } },
    ],
  },
})
