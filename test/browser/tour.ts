import { CATEGORIES } from '@modules/city/categories';
import type { Language, Place } from '@modules/city/model';
import type { Page } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { ne } from '../../src/i18n/ne';

/** The words of a string, up to its first value. */
const opening = (text: string) => text.split('{{')[0].trim();

/** Walks through every screen from first launch, and calls `visit` once each has settled. */
export async function tour(
  page: Page,
  language: Language,
  hospital: Place,
  visit: (screen: string) => Promise<void>
) {
  const words = { en, ne }[language];
  const { common } = words;
  const button = (name: string, exact = false) => page.getByRole('button', { name, exact });
  const openTab = (name: keyof typeof common.tabs) =>
    page.getByRole('tab', { name: common.tabs[name] }).click();
  const searchBox = page.getByRole('searchbox', { name: words.search.label });
  const stop = async (screen: string, ready: { waitFor: () => Promise<void> }) => {
    await ready.waitFor();
    await page.evaluate('document.fonts.ready.then(() => {})');
    await visit(screen);
  };

  await stop('first-launch', button(common.position.allow));
  await button(common.position.allow).click();
  await stop('map', page.getByText(/[\d०-९] (min|मिनेट)/).first());

  await button(words.nearby.sos.label).click();
  await stop('sos', page.getByRole('dialog'));
  await page.keyboard.press('Escape');

  await searchBox.fill(hospital.name);
  const found = page
    .getByRole('group', { name: words.search.results })
    .getByRole('button', { name: (language === 'ne' && hospital.localName) || hospital.name })
    .first();
  await stop('search', found);
  await found.click();
  await stop('preview', button(common.details, true));

  await button(common.details, true).click();
  await stop('details', button(words.place.edit, true));
  await button(common.directions, true).click();
  await stop('directions', page.getByRole('listitem').first());
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: words.directions.travel.walk }).click();
  await stop('directions-offline', page.getByText(words.directions.unavailable));
  await page.context().setOffline(false);
  await button(common.back, true).click();

  await button(words.place.edit, true).click();
  const note = page.getByRole('textbox').last();
  await note.fill('Use the side gate at night.');
  await stop('edit', note);
  await button(words.edits.form.save, true).click();
  await stop('details-edited', page.getByText(words.place.locallyEdited));
  await button(common.back, true).click();

  await openTab('filter');
  await button(words.filter.clear, true).click();
  await page
    .getByRole('checkbox', { name: new RegExp(`^${CATEGORIES.health.label[language]},`) })
    .click();
  await stop('filter-types', button(words.filter.clear, true));
  await page.getByRole('radio', { name: words.filter.halves.wards }).click();
  await page.getByRole('checkbox', { name: words.filter.wards.mine }).click();
  await button(words.filter.wards.neighbours).click();
  await stop('filter-wards', button(words.filter.clear, true));
  await button(opening(words.filter.apply_other)).click();
  await stop('matches', page.getByText(words.map.matches.nearestFirst));

  await openTab('insight');
  await stop('insight', page.getByText(words.insight.byCategory));
  await openTab('edits');
  await stop('my-edits', page.getByRole('heading', { name: common.tabs.edits }));
  await openTab('settings');
  await stop('settings', button(words.settings.update.check));

  await page.goto(new URL('/start', page.url()).href);
  await stop('starting-point', button(words.map.start.confirm));
}
