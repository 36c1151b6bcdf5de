import type { Page } from '@playwright/test';

import { MAIN_HOSPITAL } from '../../dev/practice-town/landmarks';
import { expect, test } from './fixtures';

/** What is typed, the place that it must find (by id, or by name), and within how many rows. */
const SEARCHES: Record<string, [string, string, number][]> = {
  'practice-town': [
    ['paribazaar', 'Paribazaar Teaching Hospital', 3],
    ['thulo aspatal', MAIN_HOSPITAL.id, 1],
    ['क्षेत्रीय', MAIN_HOSPITAL.id, 3],
    ['paribazar teaching', 'Paribazaar Teaching Hospital', 1],
  ],
  pokhara: [
    ['gandaki', 'Gandaki Medical College', 3],
    ['manipal teaching', 'way/204127848', 1],
    ['गण्डकी', 'way/239083427', 3],
    ['phewa city', 'Fewa City Hospital', 1],
  ],
};

function searchOn(page: Page) {
  const results = page.getByRole('group', { name: 'Search results' });
  const box = page.getByRole('searchbox', { name: 'Search places' });
  const rows = results.getByRole('button').filter({ hasText: '·' });
  return {
    box,
    results,
    rows,
    /** Starts from an empty list, so that no row of an earlier search can pass for a result. */
    async type(text: string) {
      await box.fill('');
      await expect(rows).toHaveCount(0);
      await box.fill(text);
    },
  };
}

test('finds places by any name and spelling, with no signal', async ({ app, page, city }) => {
  const { box, rows, type } = searchOn(page);
  await app.open();
  await box.click();
  await page.context().setOffline(true);

  for (const [typed, sought, within] of SEARCHES[city.name]) {
    const name = city.data.places.find(({ id }) => id === sought)?.name ?? sought;
    await type(typed);
    await expect
      .poll(async () => (await rows.allTextContents()).slice(0, within).join(), { message: typed })
      .toContain(name);
  }

  await type(city.hospital.name);
  await rows.first().click();
  await expect(page.getByRole('heading', { name: city.hospital.name })).toBeVisible();
  await expect(box).toHaveValue('');
});

test('a kind lists its places first, the nearest at the top', async ({ app, page }) => {
  const { rows, type } = searchOn(page);
  await app.open();
  for (const typed of ['hospital', 'अस्पताल', 'हस्पिटल']) {
    await type(typed);
    for (let row = 0; row < 8; row++) await expect(rows.nth(row)).toContainText('Hospital ·');
  }

  await type('pharmacy');
  await rows.nth(10).scrollIntoViewIfNeeded();
  await expect(rows.nth(15)).toContainText('Pharmacy ·');
  const figures = await rows.getByText(/^[\d.]+ k?m$/).allTextContents();
  const metres = figures.map((text) => parseFloat(text) * (text.endsWith('km') ? 1000 : 1));
  expect(metres.length).toBeGreaterThan(15);
  expect(metres).toEqual(metres.toSorted((a, b) => a - b));
});

test('a slip is offered as a near match, and symbols are plain text', async ({ app, page }) => {
  const { results, rows, type } = searchOn(page);
  await app.open();
  await type('hospitl');
  await expect(results.getByRole('heading', { name: /^\d+ near matches$/ })).toBeVisible();
  await expect(results).toContainText('The closest spelling is “hospital”');
  await expect(rows.first()).toContainText('Hospital ·');

  for (const typed of ['%', '_', '<b>']) {
    await type(typed);
    const nothing = results.getByRole('heading', { name: `No place matches “${typed}”` });
    await expect(nothing.or(rows.first().filter({ hasText: typed }))).toBeVisible();
  }
  await type("zzz' OR ''='");
  await expect(results).toContainText("No place matches “zzz' OR ''='”");
});

test('says when the filter hides matches, and offers them', async ({ app, page, city }) => {
  const { results, rows, type } = searchOn(page);
  const hospital = rows.filter({ hasText: city.hospital.name }).filter({ hasText: 'Hospital ·' });
  await app.open('/?subtypes=school');
  await type(city.hospital.name);
  await expect(results.getByRole('status')).toHaveText(/^Your filter hides \d+ match/);
  await expect(rows).toHaveCount(0);

  await results.getByRole('button', { name: /^Show (it|them)$/ }).click();
  await expect(hospital).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Filter, 1 active' })).toBeVisible();

  await results.getByRole('button', { name: 'Clear filter' }).click();
  await expect(results.getByRole('status')).toHaveCount(0);
  await expect(hospital).toBeVisible();
});

test('offers the national numbers in either language', async ({ app, page, city }) => {
  const { results, type } = searchOn(page);
  const links = await app.catchLinks();
  await app.open();
  const asked = { fire: 'दमकल', police: 'प्रहरी', ambulance: 'एम्बुलेन्स' };
  for (const [id, inNepali] of Object.entries(asked)) {
    const { label, number } = city.data.profile.emergencyLines.find((line) => line.id === id)!;
    for (const typed of [id, inNepali]) {
      await type(typed);
      await results.getByRole('button', { name: new RegExp(`^Call ${label.en} \\W?\\d`) }).click();
      await expect.poll(() => links.splice(0)).toEqual([`tel:${number}`]);
    }
  }
});

test('by keyboard: Enter keeps a search, Escape drops it, and Tab passes by', async ({
  app,
  page,
}) => {
  const { box, results, type } = searchOn(page);
  await app.open();
  await box.focus();
  await expect(results.getByRole('button', { name: 'Pharmacy' })).toBeVisible();
  await box.press('Tab');
  await expect(page.getByRole('button', { name: /^SOS/ })).toBeFocused();
  await expect(page.getByRole('heading', { name: 'Nearest' })).toBeVisible();

  await type('hospital');
  const found = await results.getByRole('heading', { name: /^\d+ matches$/ }).textContent();
  await box.press('Enter');
  await expect(page.getByRole('heading', { name: `${parseInt(found!)} places` })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Filter, 1 active' })).toBeVisible();

  await box.click();
  await box.press('Escape');
  await expect(box).toHaveValue('');
  await expect(page.getByRole('tab', { name: 'Filter', exact: true })).toBeVisible();
});
