import { city } from './en/city';
import { common } from './en/common';
import { directions } from './en/directions';
import { edits } from './en/edits';
import { filter } from './en/filter';
import { insight } from './en/insight';
import { map } from './en/map';
import { nearby } from './en/nearby';
import { offlineMap } from './en/offline-map';
import { place } from './en/place';
import { search } from './en/search';
import { settings } from './en/settings';
import { welcome } from './en/welcome';

export const en = {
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
