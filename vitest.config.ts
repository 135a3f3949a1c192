import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contracts,backend}/test/**/*.test.ts', 'packaging/*.test.ts'],
    // Limits for a hang, not for speed: a small machine must pass too.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
