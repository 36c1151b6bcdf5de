import { createReadStream, existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { openGeoJson } from './geojson-source';
import { openPbf } from './pbf-source';
import type { SourceReader } from './source';

export interface Source extends SourceReader {
  readonly file: string;
  /** The date that the file states, else the day that it was last changed. */
  readonly date: Date;
}

const SOURCE_FILE = /^[^.].*\.(pbf|geojson)$/i;

function blame<T>(path: string, work: Promise<T>): Promise<T> {
  return work.catch((cause: Error) => {
    throw new Error(`${path} cannot be read: ${cause.message}`, { cause });
  });
}

async function openSource(dir: string, file: string): Promise<Source> {
  const path = join(dir, file);
  const { size, mtime } = await stat(path);
  if (size === 0) throw new Error('it is empty.');
  const isPbf = /\.pbf$/i.test(file);
  if (isPbf && !(await buffer(createReadStream(path, { end: 31 }))).includes('OSMHeader')) {
    throw new Error('it is not an OpenStreetMap PBF file, though its name says so.');
  }
  const reader = await (isPbf ? openPbf : openGeoJson)(path, size);
  return {
    ...reader,
    file,
    date: reader.ownDate ?? mtime,
    readArea: (id) => blame(path, reader.readArea(id)),
    readWithin: (box, isWanted) => blame(path, reader.readWithin(box, isWanted)),
  };
}

/** Every source file in a folder, the oldest first. */
export async function openSources(dir: string): Promise<Source[]> {
  if (!existsSync(dir))
    throw new Error(
      `${dir} does not exist. Put an extract there, or name its folder with --sources.`
    );
  if (!(await stat(dir)).isDirectory())
    throw new Error(`${dir} is a file. Give --sources the folder that holds it.`);
  const files = (await readdir(dir)).filter((file) => SOURCE_FILE.test(file)).sort();
  if (files.length === 0) throw new Error(`${dir} holds no .osm.pbf or .geojson file.`);

  const sources: Source[] = [];
  for (const file of files) sources.push(await blame(join(dir, file), openSource(dir, file)));
  return sources.sort((a, b) => a.date.getTime() - b.date.getTime());
}
