import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { KINDS } from '@modules/city/kinds';
import type { Manifest } from '@modules/city/manifest';
import type { Place } from '@modules/city/model';
import { isEmergencyRoom } from '@modules/city/services';
import { MANIFEST_FILE } from '@modules/published/file-names';
import {
  type Published,
  readPublished,
  readPublishedManifest,
} from '@modules/published/read-published';

import { formatCount } from './wording';

/** Its dataset may be damaged or of an older format, which a new build is the cure for. */
export type PreviousRelease = Published | { readonly manifest: Manifest; readonly fault: string };

type Content = Omit<Published, 'manifest'>;

const MIN_SHARE_OF_ALL = 0.8;
const MIN_SHARE_OF_PART = 0.5;
/** Two of three fire stations can really close; two thirds of the pharmacies cannot. */
const MIN_PART_SIZE = 5;

export async function readPreviousRelease(dir: string): Promise<PreviousRelease | null> {
  if (!existsSync(join(dir, MANIFEST_FILE))) return null;
  const manifest = await readPublishedManifest(dir);
  return readPublished(dir).catch((error: Error) => ({ manifest, fault: error.message }));
}

function fall(what: string, before: number, after: number, minShare: number): string[] {
  if (after >= before * minShare) return [];
  return [`${what}: from ${formatCount(before)} to ${formatCount(after)}`];
}

/** The total can hide the loss of what matters most, since most places are not critical. */
function criticalLosses(before: Content, after: Content): string[] {
  const parts = KINDS.filter((kind) => kind.rank <= 1).map((kind) => ({
    label: kind.label.en,
    holds: (place: Place) => place.subtype === kind.id,
  }));
  return [
    ...[{ label: 'Emergency room', holds: isEmergencyRoom }, ...parts].flatMap((part) => {
      const [had, has] = [before, after].map(({ city }) => city.places.filter(part.holds).length);
      return had < MIN_PART_SIZE ? [] : fall(part.label, had, has, MIN_SHARE_OF_PART);
    }),
    ...fall(
      'Streets, in bytes',
      before.streetGraph.length,
      after.streetGraph.length,
      MIN_SHARE_OF_PART
    ),
  ];
}

/** What a forgotten or wrong source file would take from every phone. */
export function findDrasticLosses(previous: PreviousRelease, next: Content): string[] {
  return [
    ...fall('All places', previous.manifest.placeCount, next.city.places.length, MIN_SHARE_OF_ALL),
    ...('city' in previous ? criticalLosses(previous, next) : []),
  ];
}
