import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

// The code that runs in Node. The app's own tests need React Native's presets: see jest.config.js.
export default defineConfig({
  resolve: { alias: { '@modules': folder('modules'), '@': folder('src') } },
  test: {
    include: ['{modules,server,steward,scripts,dev}/**/__tests__/**/*.test.ts'],
    testTimeout: 180_000,
    hookTimeout: 300_000,
  },
});
