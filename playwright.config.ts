import { defineConfig } from '@playwright/test';

import type { CityName } from './dev/ensure-city';
import { chromiumOptions } from './dev/chromium';
import { HAS_POKHARA } from './test/cities';

const MONACO_TESTS = 'monaco.spec.ts';

export default defineConfig<object, { cityName: CityName }>({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'town', use: { cityName: 'practice-town' }, testIgnore: MONACO_TESTS },
    ...(HAS_POKHARA
      ? ([
          { name: 'pokhara', use: { cityName: 'pokhara' }, testIgnore: MONACO_TESTS },
          { name: 'monaco', use: { cityName: 'monaco' }, testMatch: MONACO_TESTS },
        ] as const)
      : []),
  ],
});
