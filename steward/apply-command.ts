import { existsSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import type { CityProfile } from '@modules/city/profile';
import { readPublished } from '@modules/published/read-published';
import { Command, Option } from 'commander';

import { openVerdictPrompt } from './apply/ask-verdicts';
import { type MergeContext, mergeEdits } from './apply/merge-edits';
import { readExports } from './apply/read-exports';
import { describeRow, reviewRows } from './apply/review';
import { defaultPublishedDir } from './published-dir';
import { targetOf, toCorrections } from './corrections/corrections-file';
import { isWaiting, readSheet, sheetPath, type SheetRow, writeSheet } from './corrections/sheet';
import { readProfile } from './read-profile';

interface ApplyOptions {
  readonly acceptAll?: boolean;
  readonly published?: string;
}

async function readContext(profile: CityProfile, namedDir?: string): Promise<MergeContext> {
  const dir = namedDir ?? defaultPublishedDir(profile);
  if (!namedDir && !existsSync(dir)) {
    console.warn(
      `${dir} does not exist, so edits are compared only with the corrections file. ` +
        'Name the published folder with --published.'
    );
    return { profile, publishedById: null };
  }
  const { city } = await readPublished(dir);
  if (city.profile.id !== profile.id) {
    throw new Error(`${dir} holds ${city.profile.name.en}, not ${profile.name.en}.`);
  }
  return { profile, publishedById: new Map(city.places.map((place) => [place.id, place])) };
}

function summarise(path: string, rows: readonly SheetRow[]): string {
  const count = (status: SheetRow['status']): number =>
    rows.filter((row) => row.status === status).length;
  const next = rows.some(isWaiting)
    ? 'To publish a waiting row, set its status to "accepted", then run "steward build".'
    : 'Run "steward build" to publish.';
  return `${path}: ${count('accepted')} accepted, ${count('pending')} pending, ${count('conflict')} in conflict, ${count('rejected')} rejected.\n${next}`;
}

async function apply(cityDir: string, files: string[], options: ApplyOptions): Promise<void> {
  const profile = await readProfile(cityDir);
  const context = await readContext(profile, options.published);
  const path = sheetPath(cityDir);
  const sheet = await readSheet(path);
  // Refuses a file that `build` would refuse, before any time goes into reviewing.
  toCorrections(sheet.rows, profile, path);

  const { edits, refusals } = await readExports(files, profile);
  const merged = mergeEdits(sheet.rows, edits, context);
  const interactive = process.stdin.isTTY && process.stdout.isTTY && !options.acceptAll;
  const prompt = interactive ? openVerdictPrompt() : null;
  const rows = await reviewRows(merged, new Set(edits.map(targetOf)), async (row) => {
    console.log(`\n${describeRow(row)}`);
    if (prompt) return prompt.ask();
    return options.acceptAll && row.status === 'pending' ? 'accepted' : null;
  });
  prompt?.close();

  if (!isDeepStrictEqual(rows, sheet.rows)) {
    if (!isDeepStrictEqual(await readSheet(path), sheet)) {
      throw new Error(`${path} was changed during the review, so it was left as it is. Run again.`);
    }
    await writeSheet(path, { ...sheet, rows });
  }
  console.log(`\n${summarise(path, rows)}`);
  for (const refusal of refusals) console.error(`Skipped ${refusal}`);
  if (refusals.length > 0) process.exitCode = 1;
}

export const applyCommand = new Command('apply')
  .description("Review residents' exports and merge them into the city's corrections.csv")
  .argument('<city>', 'a profile folder, such as cities/pokhara')
  .argument('<file...>', 'GeoJSON files from "Export edits" in the app')
  .option('--accept-all', 'accept every edit that is not a conflict')
  .addOption(
    new Option(
      '--published <dir>',
      'the published folder to compare with (default: dist/published/<city id>)'
    ).env('DATA_DIR')
  )
  .action(apply);
