import { pointOf } from '@modules/city/geometry';
import { isEmergencyRoom } from '@modules/city/services';
import { createSavedStreets } from '@modules/routing/saved-streets';
import type { Locator, Page } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { ne } from '../../src/i18n/ne';
import { expect, test, type TestCity } from './fixtures';

const rows = (page: Page) => page.getByRole('button', { name: /(min|मिनेट) .*(km|कि\.मि\.)$/ });

function nearestEmergencyRoom({ data, streetGraph, centre }: TestCity) {
  const rooms = data.places.filter(isEmergencyRoom);
  const [{ index }] = createSavedStreets(streetGraph, []).nearest({
    from: centre,
    targets: rooms.map(pointOf),
    travel: 'drive',
    limit: 1,
  });
  const ambulance = data.profile.emergencyLines.find(({ id }) => id === 'ambulance')!;
  return { ...rooms[index], link: `tel:${rooms[index].phones[0] ?? ambulance.number}` };
}

test.describe('in airplane mode, with the server stopped', () => {
  test.use({ serviceWorkers: 'allow' });

  for (const [language, words] of [
    ['en', en],
    ['ne', ne],
  ] as const) {
    test(`a fresh install shows, calls and reaches the nearest emergency room (${language})`, async ({
      app,
      page,
      context,
      city,
      serve,
    }) => {
      const room = nearestEmergencyRoom(city);
      const links = await app.catchLinks();
      const server = await serve();
      // Installs the app without running it, as a phone's store would.
      await page.goto(`${server.url}/icon-192.png`);
      await page.evaluate(
        "navigator.serviceWorker.register('/service-worker.js').then(() => navigator.serviceWorker.ready).then(() => {})"
      );
      await server.stop();
      await context.setOffline(true);

      await app.open('/', { origin: server.url, settings: { welcomed: false, language } });
      await page.getByRole('button', { name: words.common.position.allow }).click();
      await expect(rows(page).first()).toContainText(
        (language === 'ne' && room.localName) || room.name
      );

      await rows(page).first().locator('..').getByRole('button').last().click();
      await expect.poll(() => links).toEqual([room.link]);

      await rows(page).first().click();
      await page.getByRole('button', { name: words.common.directions, exact: true }).click();
      await page.getByRole('button', { name: words.directions.useSaved }).click();
      await expect(
        page.getByRole('img', { name: words.directions.line.road, exact: true })
      ).toBeVisible();
      await expect(page.getByRole('listitem').first()).toContainText(
        language === 'ne' ? /[०-९]/ : /\d/
      );

      await page.reload();
      await expect(page.getByText(words.directions.unavailable)).toBeVisible();
    });
  }
});

test('the core job can be done by keyboard alone', async ({ app, page, city }) => {
  const pressOn = async (control: Locator) => {
    await control.waitFor();
    for (let presses = 0; presses < 40; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.press('Enter');
  };
  const links = await app.catchLinks();
  await app.open('/', { settings: { welcomed: false } });
  await pressOn(page.getByRole('button', { name: 'Allow location' }));

  const sos = page.getByRole('button', { name: /^SOS/ });
  await pressOn(sos);
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(sos).toBeFocused();

  await pressOn(rows(page).first().locator('..').getByRole('button').last());
  await expect.poll(() => links).toEqual([nearestEmergencyRoom(city).link]);
  await page.keyboard.press('Shift+Tab');
  await pressOn(rows(page).first());
  await pressOn(page.getByRole('button', { name: 'Directions', exact: true }));
  await expect(page.getByRole('listitem').last()).toContainText('Arrive at');
});

test('nearest means by road, not across the lake or the gorge', async ({ app, page, city }) => {
  test.skip(city.name !== 'pokhara');
  await app.open('/', { position: [83.950632, 28.198404] });
  await expect(rows(page).first()).toContainText(/Namaste Hospital.*(4\.[89]|5\.0) km/);
  await app.moveTo([83.955492, 28.2903]);
  await expect(rows(page).first()).not.toContainText(/Namaste|Hemja/);
});

test('every shortcut is in view on a small phone, and lists places with road times', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open();
  await expect(page.getByText(/You are in Ward \d+/)).toBeVisible();
  for (const name of ['Emergency room', 'Ambulance', 'ICU', 'Pharmacy', 'Police', 'Fire']) {
    await expect(page.getByRole('radio', { name })).toBeInViewport({ ratio: 0.9 });
    await page.getByRole('radio', { name }).check();
    await expect(rows(page).first()).toContainText(/Open now|Closed now|Hours unknown/);
  }
});

test('SOS dials in one tap and says where the user is', async ({ app, page, city }) => {
  const police = city.data.profile.emergencyLines.find(({ id }) => id === 'police')!;
  const links = await app.catchLinks();
  await app.open();
  await page.getByRole('button', { name: /^SOS/ }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/Ward \d+/);
  await expect(sheet).toContainText(/\d+ m away/);
  await expect(sheet).toContainText(
    `${city.centre[1].toFixed(5)} N, ${city.centre[0].toFixed(5)} E`
  );
  await sheet.getByRole('button', { name: /^Call Police/ }).click();
  await expect.poll(() => links).toEqual([`tel:${police.number}`]);
});

test('the emergency numbers are there with no position and no database', async ({
  app,
  page,
  city,
}) => {
  const ambulance = city.data.profile.emergencyLines.find(({ id }) => id === 'ambulance')!;
  const links = await app.catchLinks();
  await page.route('**/*.db', (route) => route.fulfill({ body: 'not a database' }));
  await app.open('/', { position: null });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await page.getByRole('button', { name: /^Call Ambulance/ }).click();
  await expect.poll(() => links).toEqual([`tel:${ambulance.number}`]);
});

test('first launch shows the dataset version, and "Not now" still leads to help', async ({
  app,
  page,
  city,
}) => {
  await app.open('/', { position: null, settings: { welcomed: false } });
  await expect(page.getByText(`Dataset version ${city.manifest.version}`)).toBeVisible();
  await expect(page.getByText(/is made up/)).toHaveCount(city.data.profile.fictional ? 1 : 0);
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: /^Call / }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Locate me' })).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
