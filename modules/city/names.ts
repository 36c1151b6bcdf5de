import type { Named, Tags } from './model';

const OTHER_SCRIPT = /(?!\p{Script=Latin})\p{Letter}/u;
/** Mappers' notes to one another, which are no names. */
const PLACEHOLDER = /^(fixme|unnamed|no ?name)$/i;

/** One line of text with single spaces, or null when nothing is left. */
export function tidyText(text: string | undefined): string | null {
  return (
    text
      ?.normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim() || null
  );
}

export function tidyName(text: string | undefined): string | null {
  const name = tidyText(text)?.replace(/ ?[,;]$/, '');
  return name && !PLACEHOLDER.test(name) ? name : null;
}

/** Goes by the script of each name and not by its key, since mappers put either in any of them. */
export function readNames(tags: Tags, languages: readonly string[]): Named {
  const [local, ...foreign] = languages.map((language) => tidyName(tags[`name:${language}`]));
  const [plain, english] = [tidyName(tags.name), tidyName(tags['name:en'])];
  const latin = [plain, english, ...foreign, local].find((n) => n && !OTHER_SCRIPT.test(n));
  const own = [local, plain, ...foreign].find((n) => n && OTHER_SCRIPT.test(n));
  return { name: latin ?? own ?? '', localName: (latin && own) || null };
}
