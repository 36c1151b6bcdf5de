import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { CityProfile } from '@modules/city/profile';
import { parseProfile } from '@modules/city/profile-schema';

export async function readProfile(cityDir: string): Promise<CityProfile> {
  const path = join(cityDir, 'profile.json');
  if (!existsSync(path)) {
    throw new Error(`${path} does not exist. Give a profile folder, such as cities/pokhara.`);
  }
  return parseProfile(await readFile(path, 'utf8'), path);
}
