import { createI18n } from '../create-i18n';
import { en } from '../en';
import { createFormats } from '../formats';
import { ne } from '../ne';

const formatsFor = (language, units = 'metric') =>
  createFormats(createI18n(language).t, language, units);

function strings(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : strings(value, `${path}${key}.`)
  );
}

test('each Nepali string takes the values that its English twin takes', () => {
  const slots = (tree) =>
    Object.fromEntries(
      strings(tree)
        // A singular may spell its count out.
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))])
    );
  expect(slots(ne)).toEqual(slots(en));
});

test('numbers take the digits and grouping of the language', () => {
  expect(createI18n('en').t('places', { count: 1 })).toBe('1 place');
  expect(createI18n('en').t('places', { count: 123456 })).toBe('123,456 places');
  expect(createI18n('ne').t('places', { count: 123456 })).toBe('१,२३,४५६ स्थान');
});

test("a place's name is never read as markup or as another string", () => {
  const name = '<b>$t(back) {{name}} $&';
  expect(createI18n('en').t('callName', { name })).toBe(`Call ${name}`);
});

test('distances and durations', () => {
  const { distance, shortDistance, duration } = formatsFor('en');
  expect([distance(4940), distance(20), shortDistance(834), shortDistance(996)]).toEqual([
    '4.9 km',
    '0.1 km',
    '830 m',
    '1.0 km',
  ]);
  expect([duration(10), duration(420), duration(4000)]).toEqual(['1 min', '7 min', '1 h 7 min']);
  expect(formatsFor('en', 'imperial').distance(4940)).toBe('3.1 mi');
  expect(formatsFor('ne').distance(4940)).toBe('४.९ कि.मि.');
});

test('a date keeps the precision that it was given', () => {
  expect(['2018', '2018-07', '2016-10-18'].map(formatsFor('en').date)).toEqual([
    '2018',
    'Jul 2018',
    '18 Oct 2016',
  ]);
  expect(formatsFor('ne').date('2016-10-18')).toBe('१८ अक्टोबर २०१६');
});
