import { type Filter, NO_FILTER } from '@modules/city/filter/filter';
import { createStore } from 'zustand';

import { createSavedStore } from '@/hooks/saved-state';
import { perServices } from '@/services/per-services';

export interface NamedFilter {
  readonly name: string;
  readonly filter: Filter;
}

/** As they were saved, perhaps under an older dataset: readers prune them. */
interface KeptFilters {
  readonly applied: Filter;
  readonly named: readonly NamedFilter[];
}

interface FilterSession {
  /** What the Filter tab has changed and not yet applied. Null when it shows the applied filter. */
  readonly draft: Filter | null;
  /** How many times a whole filter has been applied since launch. */
  readonly applyCount: number;
}

export const filterStoreOf = perServices((services) =>
  createSavedStore<KeptFilters>(services, 'filter', { applied: NO_FILTER, named: [] })
);

export const filterSessionOf = perServices(() =>
  createStore<FilterSession>(() => ({ draft: null, applyCount: 0 }))
);
