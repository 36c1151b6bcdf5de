import { Command } from 'commander';

import { buildCity } from './build/build-city';

export const buildCommand = new Command('build')
  .description('Publish a city from its OpenStreetMap sources')
  .argument('<city>', 'a profile folder, such as cities/pokhara')
  .option('--sources <dir>', 'the folder of .osm.pbf and .geojson files (default: <city>/sources)')
  .option('--out <dir>', 'the published folder (default: dist/published/<city id>)')
  .action(async (cityDir: string, options: { sources?: string; out?: string }) => {
    const { version, placeCount } = await buildCity({
      cityDir,
      sourcesDir: options.sources,
      outDir: options.out,
    });
    console.log(`Published version ${version} with ${placeCount} places.`);
  });
