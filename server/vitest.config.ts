import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    testTimeout: 180_000,
    // The first test file of a run may have to build the template database.
    hookTimeout: 180_000,
  },
});
