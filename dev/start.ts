import path from 'node:path';

import { writeMarkerImages } from '../scripts/marker-images';
import { runExpo, runMain } from '../scripts/processes';
import { stageCity } from '../scripts/stage-city';
import { ensureCity, findPokharaSources } from './ensure-city';
import { startBackend } from './start-backend';
import { writeSimulatedPoints } from './write-simulated-points';

const PRACTICE_TOWN_NOTE = `There is no map data here, so Najik runs on a made-up practice town.
For the real Pokhara, download https://download.geofabrik.de/asia/nepal-latest.osm.pbf
into cities/pokhara/sources/ and run this again.`;

// Leaving by process.exit lets the exit hooks stop the backend and the bundler.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

runMain(async () => {
  const isReal = findPokharaSources() !== null;
  const { publishedDir } = await ensureCity(isReal ? 'pokhara' : 'practice-town');
  const assetDir = path.join(__dirname, 'city');
  await stageCity(publishedDir, assetDir);
  await writeMarkerImages();
  await writeSimulatedPoints(publishedDir, path.join(assetDir, 'points.json'));

  const backend = await startBackend({ DATA_DIR: publishedDir, PORT: process.env.PORT ?? '0' });
  const appPort = process.env.APP_PORT ?? '8081';
  if (!isReal) console.log(`\n${PRACTICE_TOWN_NOTE}`);
  console.log(`\nOpen Najik at http://localhost:${appPort}\nIts backend is at ${backend.url}\n`);

  // A phone can reach both only when HOST is this computer's address on the network.
  const reach = process.env.HOST ? [] : ['--localhost'];
  await runExpo(['start', 'dev', '--port', appPort, ...reach], {
    EXPO_PUBLIC_BACKEND_URL: backend.url,
  });
  await backend.stop();
});
