import { type Hours, readHours } from '@modules/city/hours';
import type { Place } from '@modules/city/model';

export interface HoursPreset {
  readonly text: string;
  readonly hours: Hours;
}

const PRESET_COUNT = 4;
const ALWAYS = '24/7';
const FALLBACKS = ['07:00-20:00', '10:00-17:00', 'sunrise-sunset'];

/** The commonest hours among places of a kind, so that presets follow each city's working week. */
export function hoursPresets(places: readonly Place[], subtype: string): HoursPreset[] {
  const counts = new Map<string, number>();
  for (const { subtype: kind, openingHours: text } of places) {
    if (kind === subtype && text) counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  const common = [...counts].filter(([, count]) => count > 1).sort(([, a], [, b]) => b - a);

  const byMeaning = new Map<string, HoursPreset>();
  for (const text of [ALWAYS, ...common.map(([written]) => written), ...FALLBACKS]) {
    const hours = readHours(text);
    const meaning = JSON.stringify(hours?.week);
    if (hours && !byMeaning.has(meaning)) byMeaning.set(meaning, { text, hours });
    if (byMeaning.size === PRESET_COUNT) break;
  }
  return [...byMeaning.values()];
}
