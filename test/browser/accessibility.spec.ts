import { AxeBuilder } from '@axe-core/playwright';
import { LANGUAGES } from '@modules/city/model';

import { expect, test } from './fixtures';
import { tour } from './tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Texts that are cut off by a box that does not scroll. Lettering on the map is left out. */
function clippedTexts(): string[] {
  const clipped: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const holder = text.parentElement!;
    if (
      !holder.checkVisibility() ||
      holder.closest('[inert], [aria-hidden=true], svg, .leaflet-container')
    )
      continue;
    const range = document.createRange();
    range.selectNode(text);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    // A line's box is a little taller than its letters.
    const slack = parseFloat(getComputedStyle(holder).fontSize) / 3;
    let scrollsX = false;
    let scrollsY = false;
    for (let box: Element | null = holder; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const edge = box.getBoundingClientRect();
      // Text for screen readers alone is kept in a box of one pixel.
      if (edge.height === 1) break;
      scrollsX ||= /auto|scroll/.test(overflowX);
      scrollsY ||= /auto|scroll/.test(overflowY);
      const cutX =
        !scrollsX &&
        overflowX !== 'visible' &&
        (left < edge.left - 1 || right > edge.right + slack);
      const cutY =
        !scrollsY &&
        overflowY !== 'visible' &&
        (top < edge.top - slack || bottom > edge.bottom + slack);
      if (cutX || cutY) clipped.push(text.textContent!);
    }
  }
  return [...new Set(clipped)];
}

test.use({ reducedMotion: 'reduce' });
test.slow();

for (const language of LANGUAGES) {
  test(`axe finds no WCAG AA violation on any screen, light or dark (${language})`, async ({
    app,
    page,
    city,
  }) => {
    await app.open('/', { settings: { welcomed: false, language } });
    await tour(page, language, city.hospital, async (screen) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(
          'new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))'
        );
        const { violations } = await new AxeBuilder({ page })
          .withTags(WCAG_AA)
          .setLegacyMode()
          .analyze();
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html}`)
        );
        expect.soft(found, `${screen}, ${colorScheme}`).toEqual([]);
      }
    });
  });

  for (const [width, height, textScale] of [
    [320, 640, 1],
    [390, 844, 2],
  ]) {
    test(`no text is clipped at ${width} px with text at ${textScale}00% (${language})`, async ({
      app,
      page,
      city,
    }) => {
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
      await page.setViewportSize({ width, height });
      await app.open('/', { settings: { welcomed: false, language } });
      await expect(page.getByText('English')).toHaveCSS('font-size', `${14 * textScale}px`);
      await tour(page, language, city.hospital, async (screen) => {
        expect.soft(await page.evaluate(clippedTexts), screen).toEqual([]);
      });
    });
  }
}
