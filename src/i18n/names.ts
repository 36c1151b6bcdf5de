import { CATEGORIES } from '@modules/city/categories';
import { kindOf } from '@modules/city/kind-of';
import type { CategoryId, Language, Named, Place, Ward } from '@modules/city/model';
import { EMERGENCY_ROOM, findService } from '@modules/city/services';
import type { TFunction } from 'i18next';

export interface Names {
  readonly language: Language;
  /** A street's or locality's name: the local one in the city's own language, where there is one. */
  readonly name: (thing: Named) => string;
  /** A place with no name goes by its kind. */
  readonly place: (place: Pick<Place, 'name' | 'localName' | 'subtype'>) => string;
  readonly kind: (subtype: string) => string;
  readonly category: (id: CategoryId) => string;
  readonly service: (idOrText: string) => string;
  /** "Ward 8", a name where wards have no numbers, or "Unassigned" for none. */
  readonly ward: (ward: Ward | null | undefined) => string;
}

export function createNames(t: TFunction, language: Language, cityLanguage: string): Names {
  const name = (thing: Named): string =>
    (language === cityLanguage && thing.localName) || thing.name || thing.localName || '';
  const kind = (subtype: string): string => kindOf(subtype).label[language];

  return {
    language,
    name,
    kind,
    place: (place) => name(place) || kind(place.subtype),
    category: (id) => CATEGORIES[id].label[language],
    service: (id) =>
      id === EMERGENCY_ROOM ? t('emergencyRoom') : (findService(id)?.label[language] ?? id),
    ward(ward) {
      if (!ward) return t('unassigned');
      return ward.number === null ? name(ward) : t('ward', { number: ward.number });
    },
  };
}
