import type { Ward } from '@modules/city/model';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useApplyCount, useFilter, useMatches } from '@/features/filter/hooks/use-filter';
import { useCity } from '@/hooks/use-city';

interface FilterResult {
  readonly matches: Uint32Array;
  readonly wards: readonly Ward[];
  readonly applyCount: number;
}

/** What the applied filter gives. It holds still while another screen is in front of the map. */
export function useFilterResult(): FilterResult {
  const { wardById } = useCity();
  const latest = {
    matches: useMatches(),
    wardIds: useFilter().wardIds,
    applyCount: useApplyCount(),
  };
  const [{ matches, wardIds, applyCount }, hold] = useState(latest);
  if (useIsFocused() && (matches !== latest.matches || applyCount !== latest.applyCount))
    hold(latest);
  return { matches, wards: wardIds.flatMap((id) => wardById.get(id) ?? []), applyCount };
}
