import type { Locator, Page } from '@playwright/test';

import { expect, test, type TestCity } from './fixtures';

const barsOf = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true }).getByRole('button');

const countsOf = (bars: Locator) =>
  bars.evaluateAll((all) =>
    all.map((bar) => Number(bar.ariaLabel!.split(': ').at(-1)!.replace(/\D/g, '')))
  );

const sum = (counts: number[]) => counts.reduce((a, b) => a + b, 0);
const placesText = (count: number) =>
  `${count.toLocaleString('en')} place${count === 1 ? '' : 's'}`;

const hospitalsIn = ({ data }: TestCity, wardId: string) =>
  data.places.filter((place) => place.subtype === 'hospital' && place.wardId === wardId);

async function expectOnMap(page: Page, count: number) {
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: placesText(count), exact: true })).toBeVisible();
}

test('acceptance check 3: a filter that matches nothing says so', async ({ app, page, city }) => {
  const ward = city.data.wards.find(({ id }) => hospitalsIn(city, id).length === 0)!;
  await app.open(`/?subtypes=hospital&wards=${ward.number}`);
  await expectOnMap(page, 0);
  await app.tab('Insight');
  await expect(page.getByRole('heading', { name: 'No places match this filter' })).toBeVisible();

  await page.getByRole('button', { name: `Drop Ward ${ward.number}` }).click();
  await expect(barsOf(page, 'By kind')).toHaveAccessibleName(/^Hospital: \d+ places$/);
  const without = city.data.wards.filter(({ id }) => hospitalsIn(city, id).length === 0);
  await expect(barsOf(page, `${without.length} wards with no match`)).toHaveText(
    without.map(({ number }) => `Ward ${number}`)
  );
});

test('the bars add up, and each tap narrows the filter and opens the map', async ({
  app,
  page,
  city,
}) => {
  const { places } = city.data;
  await app.open('/insight');
  await expect(barsOf(page, 'By ward')).toHaveCount(15);
  expect(sum(await countsOf(barsOf(page, 'By category')))).toBe(places.length);
  const rest = places.length - sum(await countsOf(barsOf(page, 'By ward')));
  await expect(
    page.getByText(new RegExp(`^The rest.*\\D${rest.toLocaleString('en')}$`))
  ).toBeVisible();
  await expect(barsOf(page, 'By kind')).toHaveCount(0);

  await page.getByRole('button', { name: /^Health: / }).click();
  await expectOnMap(page, places.filter((place) => place.category === 'health').length);

  await app.tab('Insight');
  await page.getByRole('button', { name: /^Pharmacy: / }).press('Enter');
  const pharmacies = places.filter((place) => place.subtype === 'pharmacy');
  await expectOnMap(page, pharmacies.length);

  await app.tab('Insight');
  await page.getByRole('button', { name: /^With a phone number: \d+%/ }).click();
  const withPhone = pharmacies.filter((place) => place.phones.length > 0);
  await expectOnMap(page, withPhone.length);

  await app.tab('Insight');
  const [top] = city.data.wards
    .map(({ id, number }) => ({ number, count: withPhone.filter((p) => p.wardId === id).length }))
    .sort((a, b) => b.count - a.count);
  await page
    .getByRole('button', { name: new RegExp(`^Ward ${top.number}\\b.*: ${top.count} `) })
    .click();
  await expectOnMap(page, top.count);
});

test('a tap on the shaded map opens that ward', async ({ app, page, city }) => {
  await app.open('/insight');
  const map = page.getByRole('img', { name: /^Map of the wards, shaded/ });
  const ward = city.data.wards.find(({ number }) => number === 19)!;
  const label = map.getByText('19', { exact: true });
  await label.scrollIntoViewIfNeeded();
  // The label lets taps through to the ward beneath it.
  await label.click({ force: true });
  await expectOnMap(page, city.data.places.filter(({ wardId }) => wardId === ward.id).length);
  await expect(page.getByRole('button', { name: 'Remove Ward 19' })).toBeVisible();
});

test('a link opens Insight on its filter', async ({ app, page, city }) => {
  const countIn = (...numbers: number[]) =>
    city.data.wards
      .filter(({ number }) => numbers.includes(number!))
      .flatMap(({ id }) => city.data.places.filter(({ wardId }) => wardId === id))
      .filter(({ subtype }) => ['hospital', 'clinic'].includes(subtype)).length;
  await app.open('/insight?subtypes=hospital,clinic&wards=8,9');
  await expect(barsOf(page, 'By category')).toHaveCount(1);
  await expect(barsOf(page, 'By category')).toHaveAccessibleName(
    `Health: ${placesText(countIn(8, 9))}`
  );

  await page.getByRole('button', { name: 'Remove Ward 9' }).click();
  await expect(page.getByText(`${placesText(countIn(8))} · 1 category · 1 ward`)).toBeVisible();
});

test('Insight is left alone while its tab is hidden', async ({ app, page }) => {
  await app.open('/insight');
  await expect(barsOf(page, 'By category')).toHaveCount(8);
  await app.tab('Map');
  await page.getByRole('checkbox', { name: 'Health' }).click();
  await expect(page.getByRole('tab', { name: 'Filter, 1 active' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Finance: /, includeHidden: true })).toHaveCount(
    1
  );

  await app.tab('Insight');
  await expect(barsOf(page, 'By category')).toHaveCount(1);
});
