import { CATEGORY_IDS, type CityData, type Place } from '@modules/city/model';
import { tidyText } from '@modules/city/names';
import { comparePlaces } from '@modules/city/place-changes';
import { isEmergencyRoom } from '@modules/city/services';

import type { BuildResult } from './build-city';
import type { Problem } from './find-problems';
import { countOf, formatCount, placeLabel, shortList } from './wording';

function summary({ places, wards, meta }: CityData): string[] {
  const count = (test: (place: Place) => unknown): string =>
    formatCount(places.filter(test).length);
  return [
    `${countOf(places.length, 'place')}: ${count((place) => place.wardId)} in ` +
      `${countOf(wards.length, 'ward')}, ${count((place) => !place.wardId)} unassigned`,
    `  ${CATEGORY_IDS.map((id) => `${id} ${count((place) => place.category === id)}`).join(', ')}`,
    `  with a phone ${count((place) => place.phones.length)}, ` +
      `with hours ${count((place) => place.openingHours)}, emergency rooms ${count(isEmergencyRoom)}`,
    'Sources',
    ...meta.sources.map(
      ({ file, date, placeCount }) => `  ${date}  ${file}: ${countOf(placeCount, 'place')}`
    ),
  ];
}

function section({ title, lines }: Problem, limit: number): string[] {
  if (lines.length === 0) return [];
  // Tidied, so that text from a map cannot send control codes to the steward's terminal.
  const list = shortList(
    lines.map((line) => tidyText(line) ?? ''),
    limit
  );
  return [`${title}: ${formatCount(lines.length)}`, ...list].map((line) => `  ${line}`);
}

function changes({ previous, city }: BuildResult, limit: number): string[] {
  if (!previous) return [];
  const heading = `Since version ${previous.manifest.version}`;
  if ('fault' in previous) return [heading, `  Not compared: ${previous.fault}`];
  const { added, changed, removed } = comparePlaces(previous.city.places, city.places);
  const lines = Object.entries({ Added: added, Changed: changed, Removed: removed }).flatMap(
    ([title, places]) => section({ title, lines: places.map(placeLabel) }, limit)
  );
  return [heading, ...(lines.length > 0 ? lines : ['  No place has changed.'])];
}

/** `limit` is the number of lines that each list shows. */
export function formatReport(result: BuildResult, limit: number): string {
  const { city, manifest, outDir, correctionCount } = result;
  const problems = result.problems.flatMap((problem) => section(problem, limit));
  const size = `${(manifest.bytes / 1e6).toFixed(1)} MB`;
  return [
    [...summary(city), `  ${countOf(correctionCount, 'correction')} applied`],
    changes(result, limit),
    problems.length > 0 ? ['Needs a person', ...problems] : [],
    result.problems.some(({ lines }) => lines.length > limit)
      ? ['Add --full-report to see every line.']
      : [],
    [`Published ${city.profile.name.en}, version ${manifest.version} (${size}), in ${outDir}`],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
