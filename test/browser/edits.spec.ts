import { cp, readFile } from 'node:fs/promises';

import { formatPhone } from '@modules/city/phones';
import type { Page } from '@playwright/test';

import { runScript } from '../../scripts/processes';
import { expect, test, type TestCity } from './fixtures';

const NO_EDITS = 'You have not edited any place yet';

const detailsOf = (city: TestCity) => `/place?id=${city.hospitalId}`;
const newPhone = (city: TestCity) => formatPhone(city.sparePhone, city.data.profile);
/** Covered screens stay in the DOM, but only the focused one has an accessible `main`. */
const getScreenText = (page: Page, text: string | RegExp) => page.getByRole('main').getByText(text);
const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function savePhone(page: Page, phone: string) {
  await press(page, 'Edit');
  await page.getByRole('textbox', { name: 'Phone 1' }).fill(phone);
  await press(page, 'Save');
}

async function goToMyEdits(page: Page) {
  await expect(page).toHaveURL(/\/place/);
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'My Edits' }).click();
}

async function exportEdits(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export edits'),
  ]);
  return download;
}

test('acceptance check 7: an invalid phone shows an error and stores nothing', async ({
  app,
  city,
  page,
}) => {
  await app.open(detailsOf(city));
  await savePhone(page, '12ab');
  await expect(page.getByRole('alert')).toContainText('not a valid phone number');
  await expect(page.getByRole('textbox', { name: 'Phone 1' })).toBeFocused();
  await press(page, 'Back');
  await press(page, 'Discard');
  await goToMyEdits(page);
  await expect(getScreenText(page, NO_EDITS)).toBeVisible();
});

test('acceptance check 8: a valid phone shows in Details and My Edits', async ({
  app,
  city,
  page,
}) => {
  await app.open(detailsOf(city));
  await savePhone(page, city.sparePhone);
  await expect(getScreenText(page, 'locally edited')).toBeVisible();
  await expect(getScreenText(page, newPhone(city))).toBeVisible();
  await goToMyEdits(page);
  await expect(page).toHaveURL(/\/edits/);
  await page.reload();
  await expect(getScreenText(page, newPhone(city))).toBeVisible();
  await expect(getScreenText(page, 'Pending')).toBeVisible();
});

test('acceptance check 9: Revert brings the published value back', async ({ app, city, page }) => {
  await app.open(detailsOf(city));
  await savePhone(page, city.sparePhone);
  await goToMyEdits(page);
  await press(page, /^Revert: Phones/);
  await press(page, 'Revert');
  await expect(getScreenText(page, NO_EDITS)).toBeVisible();
  await app.open(detailsOf(city));
  await expect(
    getScreenText(page, formatPhone(city.hospital.phones[0], city.data.profile))
  ).toBeVisible();
  await expect(getScreenText(page, 'locally edited')).toBeHidden();
});

test('acceptance check 10: Export gives a GeoJSON file and marks the edits', async ({
  app,
  city,
  page,
}) => {
  await app.open(detailsOf(city));
  await savePhone(page, city.sparePhone);
  await goToMyEdits(page);
  const download = await exportEdits(page);
  expect(download.suggestedFilename()).toMatch(/\.geojson$/);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).features).toMatchObject([
    {
      geometry: { type: 'Point', coordinates: [city.hospital.lon, city.hospital.lat] },
      properties: { placeId: city.hospitalId, field: 'phones', oldValue: city.hospital.phones },
    },
  ]);
  await expect(getScreenText(page, /^Exported$/)).toBeVisible();
});

test("the browser's Back button asks before it drops changes", async ({ app, city, page }) => {
  await app.open(detailsOf(city));
  await press(page, 'Edit');
  await page.getByRole('checkbox', { name: 'Has moved' }).click();
  // `page.goBack` would wait for a navigation, and this one is held back.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await press(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(/^Has moved/);
  await expect(page).toHaveURL(/\/edit/);
});

test('an edit made offline goes to the steward and comes back published', async ({
  app,
  city,
  context,
  page,
  serve,
}, info) => {
  test.slow();
  const [cityDir, publishedDir] = ['city', 'published'].map((name) => info.outputPath(name));
  await cp(city.profileDir, cityDir, {
    recursive: true,
    filter: (path) => !path.endsWith('sources'),
  });
  await cp(city.publishedDir, publishedDir, { recursive: true });
  const backend = await serve({ DATA_DIR: publishedDir });

  await app.open(detailsOf(city), { origin: backend.url });
  await page.getByRole('heading', { name: city.hospital.name }).waitFor();
  await context.setOffline(true);
  await savePhone(page, city.sparePhone);
  await goToMyEdits(page);
  const file = await (await exportEdits(page)).path();

  const steward = (...args: string[]) => runScript('steward/main.ts', args);
  await steward('apply', cityDir, file, '--published', publishedDir, '--accept-all');
  await steward('build', cityDir, '--sources', city.sourcesDir, '--out', publishedDir);

  await context.setOffline(false);
  await app.tab('Settings');
  await press(page, 'Check for updates');
  await expect(getScreenText(page, '1 of your edits is now published.')).toBeVisible({
    timeout: 120_000,
  });
  await app.tab('My Edits');
  await expect(getScreenText(page, 'Superseded')).toBeVisible();
  await press(page, `Open ${city.hospital.name}`);
  await expect(page).toHaveURL(/\/place/);
  await expect(getScreenText(page, newPhone(city))).toBeVisible();
  await expect(getScreenText(page, 'locally edited')).toBeHidden();
});
