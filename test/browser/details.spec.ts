import { formatPhone } from '@modules/city/phones';

import { expect, test } from './fixtures';

test('acceptance check 12: tapping a number opens the dialler with it', async ({
  app,
  page,
  city,
}) => {
  const dialled: string[] = [];
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  devtools.on('Page.frameRequestedNavigation', ({ url }) => dialled.push(url));

  const phone = city.hospital.phones.at(-1)!;
  await app.open(`/place?id=${city.hospital.id}`);
  await page.getByText(formatPhone(phone, city.data.profile)).click();
  await expect.poll(() => dialled).toEqual([`tel:${phone}`]);
});

test('Details shows what is known of a place, and Back leads to the map', async ({
  app,
  page,
  city,
}) => {
  const ward = city.data.wards.find(({ id }) => id === city.hospital.wardId)!;
  await app.open(`/place?id=${city.hospital.id}`);
  await expect(page.getByRole('heading', { name: city.hospital.name })).toBeVisible();
  for (const text of [
    `Health · Hospital · Ward ${ward.number}`,
    'Emergency care',
    'ICU',
    'Hours',
    'Website',
    'Verified',
    'Source',
  ]) {
    await expect(page.getByRole('main').getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.getByText(/^\d+ min · \d+\.\d km$/)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('the website opens', async ({ app, page, city }) => {
  const place = city.data.places.find(({ website }) => website)!;
  const links = await app.catchLinks();
  await app.open(`/place?id=${place.id}`);
  await page.getByRole('button', { name: /^Website/ }).click();
  await expect.poll(() => links).toEqual([place.website]);
});

test('Share sends the name, phone and position as text', async ({ app, page, context, city }) => {
  const { id, name, phones, lat, lon } = city.hospital;
  await context.addInitScript(
    'navigator.canShare = () => true; navigator.share = async (data) => { window.shared = data.text }'
  );
  await app.open(`/place?id=${id}`);
  await page.getByRole('button', { name: 'Share' }).click();
  const shared = await page.evaluate<string>('window.shared');
  expect(shared.split('\n')).toEqual(
    expect.arrayContaining([
      name,
      formatPhone(phones[0], city.data.profile),
      `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    ])
  );
});

test('a link that leads nowhere says so and offers the map', async ({ app, page }) => {
  await app.open('/place?id=node/0');
  await expect(page.getByText('This place is not in the data')).toBeVisible();
  await app.open('/no-such-page');
  await page.getByRole('button', { name: 'Go to the map' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});
