import { sameValue } from '@modules/city/edits';
import { inBBox, pointOf } from '@modules/city/geometry';
import { type BBox, EDITABLE_FIELDS, type Place } from '@modules/city/model';

import type { Change } from './cells';
import { type Correction, groupBy } from './corrections-file';
import type { SheetRow } from './sheet';

export interface CorrectionFinding {
  readonly type: 'caught-up' | 'source-changed' | 'place-gone' | 'not-applied' | 'unreviewed';
  readonly placeId: string;
  readonly message: string;
}

export interface CorrectedPlaces {
  readonly places: Place[];
  readonly appliedCount: number;
  readonly findings: CorrectionFinding[];
}

interface Target {
  readonly bbox: BBox;
  readonly datasetVersion: string;
}

type Accepted = Correction & { readonly change: Change };

const ADDED_PREFIX = 'added/';

function finding(type: CorrectionFinding['type'], row: SheetRow, what: string): CorrectionFinding {
  const place = row.placeName ? `${row.placeName} (${row.placeId})` : row.placeId;
  return {
    type,
    placeId: row.placeId,
    message: `Row ${row.number}, ${row.field} of ${place}: ${what}`,
  };
}

function blankPlace(id: string, name: string, datasetVersion: string): Place {
  return {
    id,
    name,
    localName: null,
    otherNames: [],
    category: 'other',
    subtype: '',
    lat: NaN,
    lon: NaN,
    wardId: null,
    services: [],
    phones: [],
    unreadablePhones: [],
    openingHours: null,
    website: null,
    emergency: false,
    emergencyScope: 'general',
    lastVerified: null,
    source: 'Data steward',
    note: null,
    operatorType: null,
    beds: null,
    address: null,
    speciality: null,
    datasetVersion,
  };
}

function holds(place: Place, change: Change): boolean {
  return Object.entries(change).every(([key, value]) => {
    const field = EDITABLE_FIELDS.find((name) => name === key);
    return field
      ? sameValue(field, place[field], change[field] ?? null)
      : place[key as keyof Place] === value;
  });
}

function compareWithSource(source: Place, correction: Accepted): CorrectionFinding[] {
  const { row, change, corrected } = correction;
  const clearsText = change.phones && source.unreadablePhones.length > 0;
  if (holds(source, change) && !clearsText) {
    return [finding('caught-up', row, 'OSM has caught up, so the row can be deleted.')];
  }
  if (corrected.length === 0 || corrected.some((old) => holds(source, old))) return [];
  return [finding('source-changed', row, 'OSM now has a third value. The row still applies.')];
}

function correctPlace(
  source: Place | undefined,
  corrections: readonly Accepted[],
  { bbox, datasetVersion }: Target
): CorrectedPlaces {
  const leaveOut = (...findings: CorrectionFinding[]): CorrectedPlaces => ({
    places: [],
    appliedCount: findings.length > 0 ? 0 : 1,
    findings,
  });
  const first = corrections[0].row;
  const hiding = corrections.find(({ change }) => change.hidden);
  if (!source && !first.placeId.startsWith(ADDED_PREFIX)) {
    return hiding
      ? leaveOut(finding('caught-up', hiding.row, 'OSM has caught up and dropped the place.'))
      : leaveOut(...corrections.map(({ row }) => finding('place-gone', row, 'the place is gone.')));
  }
  if (hiding) return leaveOut();

  const name = corrections.find(({ row }) => row.placeName)?.row.placeName ?? '';
  let place = source ?? blankPlace(first.placeId, name, datasetVersion);
  let appliedCount = 0;
  const findings: CorrectionFinding[] = [];
  for (const correction of corrections.filter(({ row }) => row.field !== 'hidden')) {
    const { row, change } = correction;
    const changed = { ...place, ...change, ...(change.phones && { unreadablePhones: [] }) };
    if (row.field === 'position' && !inBBox(pointOf(changed), bbox)) {
      findings.push(finding('not-applied', row, 'it is outside the city. Latitude comes first.'));
      continue;
    }
    if (source) findings.push(...compareWithSource(source, correction));
    place = changed;
    appliedCount++;
  }
  if (place.subtype && !Number.isNaN(place.lat)) return { places: [place], appliedCount, findings };
  const incomplete = finding('not-applied', first, 'a new place needs a kind and a position.');
  return leaveOut(...findings, incomplete);
}

/** Lays the accepted corrections over the imported places. Wards are assigned afterwards. */
export function applyCorrections(
  places: readonly Place[],
  corrections: readonly Correction[],
  target: Target
): CorrectedPlaces {
  const accepted = corrections.filter((item): item is Accepted => item.change !== null);
  const byPlace = groupBy(accepted, ({ row }) => row.placeId);
  const sources = new Map(places.map((place) => [place.id, place]));
  const results = [...byPlace].map(([id, own]) => correctPlace(sources.get(id), own, target));
  const waiting = corrections
    .filter(({ change }) => change === null)
    .map(({ row }) => finding('unreviewed', row, `not published, as its status is ${row.status}.`));
  return {
    places: [
      ...places.filter(({ id }) => !byPlace.has(id)),
      ...results.flatMap((result) => result.places),
    ],
    appliedCount: results.reduce((sum, { appliedCount }) => sum + appliedCount, 0),
    findings: [...results.flatMap(({ findings }) => findings), ...waiting],
  };
}
