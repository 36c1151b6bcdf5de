import { expect, test } from './fixtures';
import { tour } from './tour';

const SHOWN: Record<string, RegExp[]> = {
  map: [/You are in La Condamine/, /Centre Cardio Thoracique/],
  sos: [/^112$/, /^17$/],
  directions: [/(Avenue|Boulevard|Rue) /],
  'filter-wards': [/^Sainte-Dévote$/, /^Wards · [2-9]$/],
  insight: [/^La Condamine$/],
};

test('the whole app runs on a city with named wards, accents and other phone rules', async ({
  app,
  page,
  city,
}) => {
  await app.open('/', { settings: { welcomed: false } });
  await tour(page, 'en', city.hospital, async (screen) => {
    await expect(page.getByText(/Ward (\d|null)|Pokhara|undefined|NaN/)).toHaveCount(0);
    for (const text of SHOWN[screen] ?? []) {
      await expect(page.getByText(text).filter({ visible: true }).first(), screen).toBeVisible();
    }
  });
});
