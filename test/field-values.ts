import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { HAS_POKHARA, SHARED_DIR } from './cities';

/** Real values with their expected readings. There are none without Pokhara's data. */
export function fieldValues<Expected>(group: string): { raw: string; expected: Expected }[] {
  if (!HAS_POKHARA) return [];
  return JSON.parse(readFileSync(join(SHARED_DIR, 'reference/field-values.json'), 'utf8'))[group];
}

/** Texts made of these pieces, which get further into a reader than random characters do. */
export function jumbleOf(...pieces: string[]) {
  return fc.string({ unit: fc.constantFrom(...pieces), maxLength: 10 });
}

export const FUZZ = { seed: 7, numRuns: 1000 };
