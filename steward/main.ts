import { Command } from 'commander';

import { applyCommand } from './apply-command';
import { buildCommand } from './build-command';
import { exportCommand } from './export-command';
import { tilesCommand } from './tiles-command';

new Command('steward')
  .description("Build and look after a city's data for Najik")
  .addCommand(buildCommand)
  .addCommand(tilesCommand)
  .addCommand(exportCommand)
  .addCommand(applyCommand)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
