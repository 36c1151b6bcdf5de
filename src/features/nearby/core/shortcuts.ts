import icuIcon from '@iconify-icons/material-symbols/monitor-heart';
import type { Glyph } from '@modules/city/glyph';
import { kindOf } from '@modules/city/kind-of';
import type { CategoryId, Place } from '@modules/city/model';
import { isEmergencyRoom, offers } from '@modules/city/services';

export const SHORTCUT_IDS = [
  'emergency',
  'ambulance',
  'icu',
  'pharmacy',
  'police',
  'fire',
] as const;
export type ShortcutId = (typeof SHORTCUT_IDS)[number];

/** One sort of help. Shortcuts ignore the saved filter: half of Pokhara's wards have no hospital. */
export interface Shortcut {
  readonly icon: Glyph;
  readonly category: CategoryId;
  readonly includes: (place: Place) => boolean;
  /** The city's emergency line to call for a place that lists no number. */
  readonly lineId?: string;
  /** The line sends this help, so it is offered before any place. */
  readonly lineFirst?: boolean;
}

function ofKind(id: string): Shortcut {
  const { icon, category } = kindOf(id);
  return { icon, category, includes: (place) => place.subtype === id };
}

export const SHORTCUTS: Readonly<Record<ShortcutId, Shortcut>> = {
  emergency: { ...ofKind('hospital'), includes: isEmergencyRoom, lineId: 'ambulance' },
  ambulance: {
    icon: kindOf('ambulance').icon,
    category: 'health',
    includes: (place) => offers(place, 'ambulance'),
    lineId: 'ambulance',
    lineFirst: true,
  },
  icu: {
    icon: icuIcon,
    category: 'health',
    includes: (place) => offers(place, 'icu') && place.emergencyScope !== 'specialist',
    lineId: 'ambulance',
  },
  pharmacy: ofKind('pharmacy'),
  police: { ...ofKind('police'), lineId: 'police', lineFirst: true },
  fire: { ...ofKind('fire_station'), lineId: 'fire', lineFirst: true },
};
