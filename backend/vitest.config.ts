import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Only tests/api runs against Bluesky's real stack as well as the fake network.
    include: [process.env.INTEROP_NETWORK ? 'tests/api/**/*.test.ts' : 'tests/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
