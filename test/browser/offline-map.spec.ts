import { cityTiles } from '@modules/city/tile-grid';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const DOWNLOAD_TIMEOUT_MS = 240_000;

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

function countSavedTiles(page: Page, cityId: string) {
  return page.evaluate(
    async (name) => (await (await caches.open(name)).keys()).length,
    `najik-tiles-${cityId}`
  );
}

function overviewInstalled(page: Page) {
  return page.waitForFunction(
    () => JSON.parse(localStorage.getItem('najik.overviewTiles') ?? '{}').state?.sha256
  );
}

test('the map has streets with no tile server, and keeps no error as a tile', async ({
  app,
  city,
  page,
}) => {
  await page.route('**/tiles/**', (route) => route.fulfill({ body: '<p>Sign in</p>' }));
  // Only a wide screen has zoom buttons.
  await page.setViewportSize({ width: 1100, height: 700 });
  await app.open();
  await overviewInstalled(page);
  const overviewCount = await countSavedTiles(page, city.data.profile.id);
  const greyTiles = page.locator('.map-tile:not(:has(img[src^="data:image/png"]))');

  for (const offline of [false, false, true, true]) {
    await page.context().setOffline(offline);
    await press(page, 'Zoom in');
    await expect(page.locator('.map-tile img').first()).toBeVisible();
    await expect(greyTiles).toHaveCount(0);
  }
  expect(await countSavedTiles(page, city.data.profile.id)).toBe(overviewCount);
});

test('the map downloads through a cancel, a reload and a lost signal, then deletes', async ({
  app,
  city,
  page,
}) => {
  test.skip(city.name !== 'practice-town', 'Drawing all of a real city takes minutes.');
  test.setTimeout(DOWNLOAD_TIMEOUT_MS);
  const savedCount = () => countSavedTiles(page, city.data.profile.id);
  let allowance = 0;
  // Past the allowance a request hangs, so that the download is cut at a known point.
  await page.route('**/tiles/**', (route) => allowance-- > 0 && route.continue());
  async function download(count: number, button: string) {
    const before = await savedCount();
    allowance = count;
    await press(page, button);
    await expect.poll(savedCount, { timeout: DOWNLOAD_TIMEOUT_MS }).toBe(before + count);
  }

  await app.open('/settings');
  await overviewInstalled(page);
  const overviewCount = await savedCount();
  await expect(page.getByText(/The full map.* is about [\d.]+ MB/)).toBeVisible();

  await download(10, 'Download map tiles for offline');
  await expect(page.getByRole('progressbar', { name: 'Map download' })).toBeVisible();
  await press(page, 'Cancel download');
  await download(10, 'Resume download');
  await page.reload();
  await download(10, 'Resume download');

  await page.context().setOffline(true);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  allowance = Infinity;
  await page.context().setOffline(false);
  await expect(page.getByText('Full map saved')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
  expect(await savedCount()).toBe(cityTiles(city.data.bounds.bbox).length);

  await page.reload();
  await press(page, 'Delete saved map');
  await press(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Download map tiles for offline' })).toBeVisible();
  expect(await savedCount()).toBe(overviewCount);
});
