import type { Choice } from '@modules/city/filter/choices';
import type { Filter } from '@modules/city/filter/filter';
import type { OptionCounts } from '@modules/city/filter/option-counts';

/** What each list of options on the Filter tab is given. */
export interface OptionListProps {
  readonly draft: Filter;
  readonly counts: OptionCounts;
  readonly onToggle: (choice: Choice) => void;
}

export interface SearchedListProps extends OptionListProps {
  readonly query: string;
}
