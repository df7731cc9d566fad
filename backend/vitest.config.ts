import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Only tests/api runs against Bluesky's real stack as well as the fake network.
    include: [process.env.INTEROP_NETWORK ? 'tests/api/**/*.test.ts' : 'tests/**/*.test.ts'],
    // Importing the packages again for each file would take longer than the tests.
    isolate: false,
    setupFiles: ['tests/support/reset-modules.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
