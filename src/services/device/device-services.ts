import { randomUUID } from 'expo-crypto';
import { fetch as streamingFetch } from 'expo/fetch';

import type { Services } from '../services';
import { databases } from './databases';
import { keyValue } from './key-value';
import { links } from './links';
import { markerImage } from './marker-image';
import { network } from './network';
import { position } from './position';
import { readAsset } from './read-asset';
import { sha256 } from './sha256';
import { sharing } from './sharing';
import { openTileFiles } from './tile-files';

/** What the phone or browser itself provides. The entry adds the city and routing. */
export const deviceServices: Omit<Services, 'bundledCity' | 'routes' | 'openSavedStreets'> = {
  keyValue,
  databases,
  readAsset,
  sha256,
  openTileFiles,
  position,
  network,
  links,
  sharing,
  markerImage,
  // A browser's fetch throws when it is called as a method of another object.
  fetch: (streamingFetch as typeof fetch).bind(globalThis),
  now: () => new Date(),
  newId: () => randomUUID(),
};
