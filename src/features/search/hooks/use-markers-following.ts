import { useEffect, useEffectEvent } from 'react';

import { useFilter } from '@/features/filter/hooks/use-filter';
import { useFilterActions } from '@/features/filter/hooks/use-filter-actions';
import { useLayout } from '@/hooks/use-layout';

const PAUSE_MS = 500;

/** Beside a side panel the map is in sight, so its markers follow whenever the typing pauses. */
export function useMarkersFollowing(query: string): void {
  const { wide } = useLayout();
  const filter = useFilter();
  const { setQuery } = useFilterActions();
  const catchUp = useEffectEvent(() => {
    if (query !== filter.query) setQuery(query);
  });
  useEffect(() => {
    if (!wide) return;
    const timer = setTimeout(() => catchUp(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wide, query]);
}
