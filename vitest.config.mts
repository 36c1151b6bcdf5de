import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// The code that runs in Node. The app's own tests need React Native's presets: see jest.config.js.
export default defineConfig({
  resolve: { alias: { '@modules': fileURLToPath(new URL('modules', import.meta.url)) } },
  test: {
    include: ['{modules,server,steward,scripts,dev}/**/__tests__/**/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 300_000,
  },
});
