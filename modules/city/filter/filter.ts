import type { CategoryId, OperatorType } from '../model';
import { EMERGENCY_ROOM, SERVICES } from '../services';

/** AND across its groups. An empty group lets every place through. */
export interface Filter {
  /** Whole categories. With `subtypes` they form one OR group. */
  readonly categories: readonly CategoryId[];
  readonly subtypes: readonly string[];
  /** OR. Ids of wards, and `UNASSIGNED`. */
  readonly wardIds: readonly string[];
  readonly query: string;
  /** AND: a place must offer each. */
  readonly services: readonly string[];
  readonly hasPhone: boolean;
  /** Drops only places that are known to be closed. */
  readonly openNow: boolean;
  /** OR. */
  readonly operators: readonly OperatorType[];
}

export const NO_FILTER: Filter = {
  categories: [],
  subtypes: [],
  wardIds: [],
  query: '',
  services: [],
  hasPhone: false,
  openNow: false,
  operators: [],
};

/** Stands for the ward of places that lie in none. */
export const UNASSIGNED = 'unassigned';

export const MAX_QUERY_CHARS = 100;

export const OPERATORS: readonly OperatorType[] = ['government', 'private', 'community'];

export const SERVICE_IDS: readonly string[] = [EMERGENCY_ROOM, ...SERVICES.map(({ id }) => id)];
