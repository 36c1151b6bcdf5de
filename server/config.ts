import { resolve } from 'node:path';

import * as v from 'valibot';

export interface ServerConfig {
  readonly dataDir: string;
  readonly webDir?: string;
  readonly host: string;
  readonly port: number;
  readonly routesPerMinute: number;
  /** The proxies whose `X-Forwarded-For` is believed: addresses or ranges, with commas between. */
  readonly trustedProxies: string;
}

function wholeNumber(least: number, most: number): v.GenericSchema<string, number> {
  const message = `must be a whole number from ${least} to ${most}`;
  return v.pipe(
    v.string(),
    v.transform(Number),
    v.check((value) => Number.isInteger(value) && value >= least && value <= most, message)
  );
}

const folder = v.pipe(
  v.string(),
  v.transform((path) => resolve(path))
);

const environment = v.object(
  {
    DATA_DIR: folder,
    WEB_DIR: v.optional(folder),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(wholeNumber(0, 65_535), '8080'),
    // A carrier puts thousands of phones behind one address, and an earthquake wakes them together.
    ROUTES_PER_MINUTE: v.optional(wholeNumber(1, 1e9), '3000'),
    TRUSTED_PROXIES: v.optional(v.string(), 'loopback'),
  },
  'must name a folder that `npm run steward -- build` wrote'
);

export function readConfig(env: Readonly<Record<string, string | undefined>>): ServerConfig {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { success, issues, output } = v.safeParse(environment, given);
  if (!success) {
    throw new Error(issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`).join('\n'));
  }
  return {
    dataDir: output.DATA_DIR,
    webDir: output.WEB_DIR,
    host: output.HOST,
    port: output.PORT,
    routesPerMinute: output.ROUTES_PER_MINUTE,
    trustedProxies: output.TRUSTED_PROXIES,
  };
}
