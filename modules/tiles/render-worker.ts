import { readFileSync } from 'node:fs';

import { workerData } from 'piscina';

import { unpackBasemap } from './basemap';
import { createRenderer } from './renderer';

export default createRenderer(unpackBasemap(readFileSync(workerData.basemapPath)));
