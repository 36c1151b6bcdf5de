import type { PlaceIndex } from '@modules/city/filter/place-index';
import { haversineM, pointOf } from '@modules/city/geometry';
import type { LonLat } from '@modules/city/model';
import { phrasesOf } from '@modules/city/search/search-index';
import { searchList } from '@modules/city/search/word-list';
import { isEmergencyRoom } from '@modules/city/services';

/**
 * Someone who types only a kind, such as "pharmacy", wants the nearest one whatever its name, so
 * that kind's places are put in order of distance. Emergency rooms stay above other hospitals.
 */
export function nearestFirst(
  { places }: PlaceIndex,
  ranked: readonly number[],
  query: string,
  from: LonLat | undefined
): readonly number[] {
  if (!from || ranked.length === 0) return ranked;
  const kind = places[ranked[0]].subtype;
  if (searchList(phrasesOf(kind), String, query).length === 0) return ranked;

  const firstOther = ranked.findIndex((i) => places[i].subtype !== kind);
  const ofKind = (firstOther < 0 ? ranked : ranked.slice(0, firstOther))
    .map((i) => ({
      i,
      tier: isEmergencyRoom(places[i]) ? 0 : 1,
      distanceM: haversineM(from, pointOf(places[i])),
    }))
    .sort((a, b) => a.tier - b.tier || a.distanceM - b.distanceM);
  return ofKind.map(({ i }) => i).concat(ranked.slice(ofKind.length));
}
