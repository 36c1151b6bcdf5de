import { cp, writeFile } from 'node:fs/promises';

import { readPublished } from '@modules/published/read-published';

import { runScript } from '../../scripts/processes';
import { expect, test } from './fixtures';
import { tour } from './tour';

const TAGS = {
  amenity: 'hospital',
  emergency: 'yes',
  name: `Zed <img src=x onerror="window.ran=1"> '); DROP TABLE places;--`,
  note: '=HYPERLINK("http://example.org") <script>window.ran=1</script>',
  opening_hours: '<b>always</b> {{count}} $t(back)',
  website: 'javascript:window.ran=1',
};

test('markup, SQL, script links and formulas in a place stay plain text', async ({
  app,
  page,
  city,
  serve,
}, info) => {
  test.skip(city.name !== 'practice-town');
  const [sources, published] = [info.outputPath('sources'), info.outputPath('published')];
  const feature = {
    type: 'Feature',
    id: 'local/1',
    properties: TAGS,
    geometry: { type: 'Point', coordinates: [city.centre[0] + 0.002, city.centre[1]] },
  };
  await cp(city.sourcesDir, sources, { recursive: true });
  await writeFile(
    `${sources}/extra.geojson`,
    JSON.stringify({ type: 'FeatureCollection', features: [feature] })
  );
  await runScript('steward/main.ts', [
    'build',
    city.profileDir,
    '--sources',
    sources,
    '--out',
    published,
  ]);
  const place = (await readPublished(published)).city.places.find(({ id }) => id === feature.id)!;

  await app.open('/settings', { origin: (await serve({ DATA_DIR: published })).url });
  await page.getByRole('button', { name: 'Check for updates' }).click();
  await expect(page.getByText('Places updated')).toBeVisible();
  await page.evaluate(`localStorage.setItem('najik.settings', '{"version":1,"state":{}}')`);
  await page.goto(new URL('/', page.url()).href);

  await tour(page, 'en', place, async (screen) => {
    expect(await page.evaluate('window.ran'), screen).toBeUndefined();
    await expect(page.locator('#root :is(img[src=x], script, b, [href^=javascript])')).toHaveCount(
      0
    );
    if (['map', 'search', 'preview', 'details', 'directions', 'my-edits'].includes(screen)) {
      await expect(page.getByRole('main').getByText(TAGS.name).first()).toBeVisible();
    }
    if (screen !== 'details') return;
    await expect(page.getByText(TAGS.note)).toBeVisible();
    await expect(page.getByText(TAGS.opening_hours)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Website/ })).toHaveCount(0);
  });
});
