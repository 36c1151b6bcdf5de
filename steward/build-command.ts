import { Command } from 'commander';

import { buildCity } from './build/build-city';
import { formatReport } from './build/report';

const SHORT_LIST_LINES = 5;

interface Flags {
  readonly sources?: string;
  readonly out?: string;
  readonly allowLoss?: boolean;
  readonly fullReport?: boolean;
}

export const buildCommand = new Command('build')
  .description('Publish a city from its OpenStreetMap sources')
  .argument('<city>', 'a profile folder, such as cities/pokhara')
  .option('--sources <dir>', 'the folder of .osm.pbf and .geojson files (default: <city>/sources)')
  .option('--out <dir>', 'the published folder (default: dist/published/<city id>)')
  .option('--allow-loss', 'publish even if much of the published version is gone')
  .option('--full-report', 'list every change and every problem')
  .action(async (cityDir: string, flags: Flags) => {
    const result = await buildCity({
      cityDir,
      sourcesDir: flags.sources,
      outDir: flags.out,
      allowLoss: flags.allowLoss,
      onStep: (step) => console.error(`${step}…`),
    });
    console.log(`\n${formatReport(result, flags.fullReport ? Infinity : SHORT_LIST_LINES)}`);
  });
