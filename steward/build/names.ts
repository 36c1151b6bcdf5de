import type { Named, Tags } from '@modules/city/model';

const LATIN = /\p{Script=Latin}/u;
const OTHER_NAME_KEY = /^(alt_name|short_name|old_name|official_name|loc_name)(_?\d)?$/;

export function tidy(text: string | undefined): string | null {
  return text?.replace(/\s+/g, ' ').trim() || null;
}

/** The first of `languages` is the city's own. */
export function namesOf(tags: Tags, languages: readonly string[]): Named {
  const plain = tidy(tags.name);
  const local = tidy(tags[`name:${languages[0]}`]);
  const isLatin = plain !== null && LATIN.test(plain);
  const name = (isLatin ? plain : tidy(tags['name:en'])) ?? plain ?? local ?? '';
  const localName = local ?? (isLatin ? null : plain);
  return { name, localName: localName === name ? null : localName };
}

export function otherNamesOf(
  tags: Tags,
  languages: readonly string[],
  { name, localName }: Named
): string[] {
  const keys = [
    ...languages.map((language) => `name:${language}`),
    ...Object.keys(tags)
      .filter((key) => OTHER_NAME_KEY.test(key))
      .sort(),
  ];
  const names = keys.flatMap((key) => tags[key]?.split(';') ?? []).map(tidy);
  return [...new Set(names)].filter(
    (other): other is string => ![null, name, localName].includes(other)
  );
}
