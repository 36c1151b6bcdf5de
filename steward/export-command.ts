import { writeFile } from 'node:fs/promises';

import { Command } from 'commander';

import { readPublished } from '@modules/published/read-published';

import { placesAsCsv, placesAsGeojson } from './export-places';

export const exportCommand = new Command('export')
  .description("Print a published city's places as GeoJSON")
  .argument('<dir>', 'a folder that "steward build" wrote')
  .option('--csv', 'print CSV for a spreadsheet instead')
  .option('--out <file>', 'write to a file, not to standard output')
  .action(async (dir: string, flags: { csv?: boolean; out?: string }) => {
    const { city } = await readPublished(dir);
    const text = flags.csv ? placesAsCsv(city) : placesAsGeojson(city);
    if (flags.out) return writeFile(flags.out, text);
    // Unlike a bare write, console.log stays quiet when a reader such as `head` stops early.
    console.log(text.trimEnd());
  });
