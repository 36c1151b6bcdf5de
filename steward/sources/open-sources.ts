import { createReadStream, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { openGeojsonSource } from './geojson-source';
import { openPbfSource } from './pbf-source';
import { type DatedSource, SourceError } from './source';

const FORMATS = [
  { name: 'an OSM PBF file', ending: /\.pbf$/i, start: /^.{6}OSMHeader/s, open: openPbfSource },
  { name: 'GeoJSON', ending: /\.geojson$/i, start: /^\s*\{/, open: openGeojsonSource },
];

/** What a download that went wrong tends to hold. */
const MISTAKES = [
  { name: 'a web page', start: /^\s*<(!doctype )?html/i },
  { name: 'XML', start: /^\s*</ },
  { name: 'a compressed archive', start: /^(PK|BZh|\x1f)/ },
  { name: 'a GeoJSON sequence', start: /^\x1e/ },
  { name: 'UTF-16 text, where UTF-8 is needed', start: /^.{0,3}\{\0/s },
];

function formatOf(file: string): (typeof FORMATS)[number] | undefined {
  return FORMATS.find(({ ending }) => ending.test(file));
}

async function checkStart(path: string): Promise<void> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new SourceError(path, 'is missing, or is not a file.');
  }
  const head = await text(createReadStream(path, { end: 1023 }));
  if (head.trim() === '') throw new SourceError(path, 'is empty. Download or export it again.');
  const format = formatOf(path)!;
  const found = [...MISTAKES, ...FORMATS].find(({ start }) => start.test(head));
  if (found === format) return;
  throw new SourceError(path, `is not ${format.name}${found ? `: it is ${found.name}` : ''}.`);
}

/** Oldest first, so that what is read later replaces what was read before. */
export async function openSources(dir: string, boundaryId: string): Promise<DatedSource[]> {
  const stats = statSync(dir, { throwIfNoEntry: false });
  const advice = 'Put an extract in a folder, and name the folder with --sources.';
  if (!stats?.isDirectory()) {
    throw new SourceError(dir, `${stats ? 'is not a folder' : 'does not exist'}. ${advice}`);
  }
  const files = (await readdir(dir)).filter((file) => !file.startsWith('.') && formatOf(file));
  if (files.length === 0) {
    throw new SourceError(dir, `holds no .osm.pbf or .geojson file. ${advice}`);
  }

  const paths = files.sort().map((file) => join(dir, file));
  for (const path of paths) await checkStart(path);
  const sources: DatedSource[] = [];
  for (const path of paths) {
    const source = await formatOf(path)!.open(path, boundaryId);
    sources.push({ ...source, date: source.ownDate ?? statSync(path).mtime });
  }
  return sources.sort((a, b) => a.date.getTime() - b.date.getTime());
}
