import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Language } from '@modules/city/model';
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { chromiumOptions } from '../dev/chromium';
import type { CityName } from '../dev/ensure-city';
import { ensureWebBuild } from '../dev/ensure-web-build';
import { startBackend } from '../dev/start-backend';
import { runMain } from '../scripts/processes';
import { tour } from './browser/tour';
import { testCity } from './cities';
import { CITY_FACTS } from './city-facts';

// Photographs every screen into dist/screenshots. With no options, it also makes the README's strip.

const STRIP = ['map', 'directions', 'details', 'filter-types', 'filter-wards', 'insight'];
const STRIP_GAP = 24;
const TILES_AND_MOTION_MS = 1200;
const TOAST_DURATION_MS = 4000;

const { values: options } = parseArgs({
  options: {
    city: { type: 'string', default: 'practice-town' },
    size: { type: 'string', default: '390x844' },
    scheme: { type: 'string', default: 'light' },
    language: { type: 'string', default: 'en' },
  },
});

async function writeStrip(dir: string) {
  const screens = STRIP.map((screen) => path.join(dir, `${screen}.png`));
  await sharp(screens, { join: { across: STRIP.length, shim: STRIP_GAP, background: '#C9D3DA' } })
    .png({ palette: true })
    .toFile('docs/screens.png');
}

runMain(async () => {
  const { publishedDir, city } = await testCity(options.city as CityName);
  const { centre, hospitalId } = CITY_FACTS[options.city];
  const [width, height] = options.size.split('x').map(Number);
  const dir = path.join(
    'dist/screenshots',
    [options.city, options.size, options.scheme, options.language].join('-')
  );
  await mkdir(dir, { recursive: true });

  const backend = await startBackend({
    DATA_DIR: publishedDir,
    WEB_DIR: await ensureWebBuild(publishedDir),
  });
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({
    viewport: { width, height },
    colorScheme: options.scheme as 'light' | 'dark',
    locale: options.language,
    permissions: ['geolocation'],
    geolocation: { longitude: centre[0], latitude: centre[1], accuracy: 10 },
  });
  await page.goto(backend.url);
  await tour(
    page,
    options.language as Language,
    city.places.find(({ id }) => id === hospitalId)!,
    async (screen) => {
      await page.waitForTimeout(STRIP.includes(screen) ? TOAST_DURATION_MS : TILES_AND_MOTION_MS);
      await page.screenshot({ path: path.join(dir, `${screen}.png`) });
    }
  );
  await browser.close();
  await backend.stop();

  if (process.argv.length === 2) await writeStrip(dir);
  console.log(`The screenshots are in ${dir}.`);
});
