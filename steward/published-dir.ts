import { join } from 'node:path';

import type { CityProfile } from '@modules/city/profile';

/** Where `build` writes and `apply` looks, unless they are told otherwise. */
export function defaultPublishedDir(profile: CityProfile): string {
  return join('dist/published', profile.id);
}
