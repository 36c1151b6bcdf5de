import * as v from 'valibot';

import { isVersion, MAX_DATASET_BYTES } from './dataset-version';
import { parseJson } from './parse-json';

export const MAX_MANIFEST_CHARS = 16_384;

export interface Manifest {
  readonly version: string;
  readonly publishedAt: string;
  readonly placeCount: number;
  /** Of the dataset, relative to the manifest. */
  readonly url: string;
  readonly sha256: string;
  readonly bytes: number;
  readonly formatVersion: number;
}

/** No scheme, host or `..`, so that a manifest cannot point outside its own folder. */
const RELATIVE_PATH = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const manifestSchema = v.object({
  version: v.pipe(v.string(), v.check(isVersion, 'must be numbers joined by dots')),
  publishedAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((text) => !Number.isNaN(Date.parse(text)), 'must be a real time')
  ),
  placeCount: countSchema,
  url: v.pipe(v.string(), v.regex(RELATIVE_PATH, "must be a path inside the manifest's folder")),
  sha256: v.pipe(v.string(), v.toLowerCase(), v.regex(/^[\da-f]{64}$/, 'must be 64 hex digits')),
  bytes: v.pipe(
    countSchema,
    v.maxValue(MAX_DATASET_BYTES, `is over the limit of ${MAX_DATASET_BYTES / 1e6} MB`)
  ),
  formatVersion: countSchema,
});

/** Throws an error that names the cause. A newer `formatVersion` is the caller's to judge. */
export function readManifest(text: string): Manifest {
  if (text.length > MAX_MANIFEST_CHARS) {
    throw new Error(`The manifest is over the limit of ${MAX_MANIFEST_CHARS} characters.`);
  }
  return parseJson(manifestSchema, text, 'The manifest');
}
