import { isSupportedCountry } from 'libphonenumber-js/max';
import * as v from 'valibot';

import { parseJson } from './parse-json';
import type { CityProfile } from './profile';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

function textLike(pattern: RegExp, rule: string): v.GenericSchema<string> {
  return v.pipe(v.string(rule), v.regex(pattern, rule));
}

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('must not be empty'), v.normalize());

const translatedSchema = v.pipe(
  v.strictObject({ en: textSchema, ne: v.optional(textSchema) }),
  v.transform(({ en, ne = en }) => ({ en, ne }))
);

const SPEED_RULE = 'must be a speed from 1 to 150 km/h';
const speedSchema = v.pipe(
  v.number(SPEED_RULE),
  v.minValue(1, SPEED_RULE),
  v.maxValue(150, SPEED_RULE)
);

const emergencyLineSchema = v.strictObject({
  id: textLike(/^[a-z][a-z\d_-]*$/, 'must be a lower-case word, such as "police"'),
  number: textLike(/^(\d{2,6}|\+\d{7,15})$/, 'must be a short code such as "100", or E.164'),
  label: translatedSchema,
});

const profileSchema = v.strictObject({
  id: textLike(/^[a-z\d][a-z\d-]*$/, 'must be lower-case letters, digits and hyphens'),
  name: translatedSchema,
  boundaryId: textLike(/^(relation|way)\/\d+$/, 'must look like "relation/6104486"'),
  wardAdminLevel: v.pipe(v.number(), v.integer(), v.minValue(2), v.maxValue(15)),
  country: v.pipe(
    v.string(),
    v.check((code) => isSupportedCountry(code), 'must be an ISO country code, such as "NP"')
  ),
  areaCode: v.optional(textLike(/^\d{0,6}$/, 'must be digits in quotes, such as "61"'), ''),
  timeZone: v.pipe(v.string(), v.check(isTimeZone, 'must be an IANA name, like "Asia/Kathmandu"')),
  languages: v.pipe(
    v.array(textLike(/^[a-z]{2,3}(-\w+)?$/, 'must be a language code, such as "ne"')),
    v.nonEmpty('must name at least the local language')
  ),
  emergencyLines: v.pipe(
    v.array(emergencyLineSchema),
    v.nonEmpty('must hold at least one number'),
    v.check(
      (lines) => new Set(lines.map((line) => line.id)).size === lines.length,
      'must not use an id twice'
    )
  ),
  driveSpeedsKmh: v.pipe(
    v.record(v.string(), speedSchema),
    v.minEntries(1, 'must give a speed for each class of road')
  ),
  walkSpeedKmh: speedSchema,
  credits: v.optional(v.array(textSchema), []),
  fictional: v.optional(v.boolean(), false),
});

/** Throws an error that names the file and each field that is wrong. */
export function parseProfile(text: string, file: string): CityProfile {
  return parseJson(profileSchema, text, file);
}
