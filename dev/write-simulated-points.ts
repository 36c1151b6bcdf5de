import { writeFile } from 'node:fs/promises';

import { readPublished } from '@modules/published/read-published';

import type { SimulatedPoints } from './stand-ins/simulation';

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[values.length >> 1];
}

/** The simulated user stands where places are thickest, or a little way north-east of the city. */
export async function writeSimulatedPoints(publishedDir: string, file: string): Promise<void> {
  const { places, bounds } = (await readPublished(publishedDir)).city;
  const points: SimulatedPoints = {
    inside: [median(places.map((place) => place.lon)), median(places.map((place) => place.lat))],
    outside: [bounds.bbox[2] + 0.1, bounds.bbox[3] + 0.1],
  };
  await writeFile(file, JSON.stringify(points));
}
