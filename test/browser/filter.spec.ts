import { createWardFinder } from '@modules/city/geometry';
import type { Page } from '@playwright/test';

import { expect, test, type TestCity } from './fixtures';

const formatPlaceCount = (count: number) =>
  `${count.toLocaleString('en')} place${count === 1 ? '' : 's'}`;
const getOption = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name},`) });
const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

function countPlaces({ data }: TestCity, subtypes: string[], wardNumbers: (number | null)[]) {
  const wards = data.wards.filter((ward) => wardNumbers.includes(ward.number));
  return data.places.filter(
    ({ subtype, wardId }) => subtypes.includes(subtype) && wards.some(({ id }) => id === wardId)
  ).length;
}

test('acceptance check 2: hospitals in one ward, with the same count on Insight', async ({
  app,
  page,
  city,
}) => {
  const mainWard = city.data.wards.find(({ id }) => id === city.hospital.wardId)!;
  const ward = city.name === 'pokhara' ? 8 : mainWard.number;
  const count = city.name === 'pokhara' ? 8 : countPlaces(city, ['hospital'], [ward]);

  await app.open('/filter');
  await getButton(page, 'Health types').click();
  await getOption(page, 'Hospital').click();
  await expect(getOption(page, 'Health')).toHaveAttribute('aria-checked', 'mixed');
  await page.getByRole('radio', { name: 'Wards' }).click();
  await getOption(page, `Ward ${ward}`).click();
  await getButton(page, `Apply · ${formatPlaceCount(count)}`).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect(page.getByText(` · Ward `)).toHaveCount(count);
  await expect(page.getByText(new RegExp(`Hospital · Ward\\s${ward}\\b`))).toHaveCount(count);
  await app.tab('Insight');
  await expect(page.getByText(`${formatPlaceCount(count)} · 1 category · 1 ward`)).toBeVisible();
});

test('a link sets the filter, which persists across a restart until it is cleared', async ({
  app,
  page,
  city,
}) => {
  await app.open('/?subtypes=hospital,clinic&wards=8,9');
  await getButton(page, 'Remove Clinic').click();
  await page.reload();
  await app.tab('Filter, 3 active');
  await expect(
    getButton(page, `Apply · ${formatPlaceCount(countPlaces(city, ['hospital'], [8, 9]))}`)
  ).toBeVisible();

  await getButton(page, 'Clear').click();
  await page.reload();
  await expect(
    getButton(page, `Apply · ${formatPlaceCount(city.data.places.length)}`)
  ).toBeVisible();
});

test('a link opens Insight too, and names a ward that the city lacks', async ({
  app,
  page,
  city,
}) => {
  await app.open('/insight?subtypes=school&wards=8,99');
  await expect(page.getByText('left out of the filter: 99')).toBeVisible();
  await expect(
    page.getByText(`${formatPlaceCount(countPlaces(city, ['school'], [8]))} · 1 category`)
  ).toBeVisible();
});

test('a filter is shared, saved under a name, applied after a restart and deleted', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open('/filter');
  await page.getByRole('searchbox', { name: 'Find a type' }).fill('chemist');
  await getOption(page, 'Pharmacy').click();
  await getOption(page, 'Open now').click();
  await getButton(page, 'Share this filter as a link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${new URL(page.url()).origin}/?subtypes=pharmacy&open=1`
  );

  await getButton(page, 'Saved filters').click();
  await page.getByRole('textbox', { name: 'Name this filter' }).fill('Night <b>run</b>');
  await getButton(page, 'Save').click();
  await page.reload();
  await getButton(page, 'Apply Night <b>run</b>').click();
  await app.tab('Filter, 2 active');

  await getButton(page, 'Saved filters').click();
  await getButton(page, 'Delete Night <b>run</b>').click();
  await expect(getButton(page, 'Apply Night <b>run</b>')).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Apply Night <b>run</b>')).toBeVisible();
});

test('a ward with no hospital names what to drop, and the nearest wards with one', async ({
  app,
  page,
  city,
}) => {
  const { number } = city.data.wards.find(
    (ward) => !countPlaces(city, ['hospital'], [ward.number])
  )!;
  const hospitalCount = city.data.places.filter((place) => place.subtype === 'hospital').length;
  await app.open(`/?subtypes=hospital&wards=${number}`);
  await app.tab('Filter');
  await expect(getButton(page, new RegExp(`^Drop Ward ${number}`))).toContainText(
    formatPlaceCount(hospitalCount)
  );
  const nearest = page.getByRole('group', { name: 'Nearest wards that have one' });
  await nearest.getByRole('button').first().click();
  await expect(getButton(page, /^Apply · [1-9]/)).toBeVisible();
});

test('the ward map, My ward and neighbours keep in step with the list', async ({
  app,
  page,
  city,
}) => {
  const userWard = createWardFinder(city.data.wards)(city.centre)!;
  await app.open('/filter');
  await page.getByRole('radio', { name: 'Wards' }).click();
  await page.getByRole('checkbox', { name: 'My ward' }).click();
  await getButton(page, 'Add neighbouring wards').click();
  await expect(getOption(page, `Ward ${userWard.number}`)).toBeChecked();

  const map = page.getByRole('img', { name: 'Map of the wards' });
  await map.getByText(String(userWard.number), { exact: true }).click({ force: true });
  await expect(getOption(page, `Ward ${userWard.number}`)).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: /^Ward/, checked: true })).toHaveCount(
    userWard.neighbourIds.length
  );
});
