import type { en } from './en';
import { city } from './ne/city';
import { common } from './ne/common';
import { directions } from './ne/directions';
import { edits } from './ne/edits';
import { filter } from './ne/filter';
import { insight } from './ne/insight';
import { map } from './ne/map';
import { nearby } from './ne/nearby';
import { offlineMap } from './ne/offline-map';
import { place } from './ne/place';
import { search } from './ne/search';
import { settings } from './ne/settings';
import { welcome } from './ne/welcome';

/** Model-written. Each file has its English twin's type, so a missing string fails the type check. */
export const ne: typeof en = {
  city,
  common,
  directions,
  edits,
  filter,
  insight,
  map,
  nearby,
  offlineMap,
  place,
  search,
  settings,
  welcome,
};
