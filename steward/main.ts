import { Command } from 'commander';

import { buildCommand } from './build-command';

new Command('steward')
  .description("Build and look after a city's data for Najik")
  .addCommand(buildCommand)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
