import { Command } from 'commander';

import { applyCommand } from './apply-command';
import { buildCommand } from './build-command';

new Command('steward')
  .description("Build and look after a city's data for Najik")
  .addCommand(buildCommand)
  .addCommand(applyCommand)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
