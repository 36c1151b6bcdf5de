import locationOnIcon from '@iconify-icons/material-symbols/location-on';

import { type Kind, KINDS } from './kinds';

const KINDS_BY_ID = new Map(KINDS.map((kind) => [kind.id, kind]));

/** A newer dataset may hold a kind that this release has no row for. It still shows, plainly. */
const UNLISTED_KIND: Kind = {
  id: 'place',
  category: 'other',
  rank: 3,
  icon: locationOnIcon,
  tags: [],
  label: { en: 'Place', ne: 'स्थान' },
  words: { en: [], ne: [] },
};

export function kindOf(subtype: string): Kind {
  return KINDS_BY_ID.get(subtype) ?? UNLISTED_KIND;
}
