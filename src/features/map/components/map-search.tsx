import type { Place } from '@modules/city/model';
import type { ReactElement } from 'react';

import { SearchResults } from '@/features/search/components/search-results';
import { useSearchActions } from '@/features/search/hooks/use-search';

import { useBackAction } from '../hooks/use-back-action';

interface MapSearchProps {
  readonly onPick: (place: Place) => void;
}

/** The search results, which Back closes. */
export function MapSearch({ onPick }: MapSearchProps): ReactElement {
  useBackAction(useSearchActions().cancel);
  return <SearchResults onPick={onPick} />;
}
