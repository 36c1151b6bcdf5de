import { pipeline } from 'node:stream/promises';

import type { Feature } from 'geojson';
import { Assembler } from 'stream-json/assembler.js';
import { parser } from 'stream-json/parser.js';

import { readWithProgress } from './read-with-progress';
import { SourceError } from './source';

/** What a GeoJSON file says beside its features. */
export interface CollectionHeader {
  readonly timestamp?: string;
  readonly crs?: { readonly properties?: { readonly name?: string } };
  readonly features?: unknown;
  readonly elements?: unknown;
}

const WGS_84 = /CRS84|4326/i;

async function* decode(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
}

function checkProjection(path: string, { crs }: CollectionHeader): void {
  const name = crs?.properties?.name;
  if (name && !WGS_84.test(name)) {
    throw new SourceError(path, `has coordinates in ${name}. Export it as EPSG:4326 (WGS 84).`);
  }
}

function describeFault(error: NodeJS.ErrnoException): string {
  return error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
    ? 'is not UTF-8 text. Save it as UTF-8.'
    : `is cut short or is not valid JSON (${error.message}). Export it again.`;
}

/** Hands over one feature at a time and keeps none, so the file may be larger than memory. */
export async function scanGeojson(
  path: string,
  step: string,
  visit: (feature: Feature, number: number) => void
): Promise<CollectionHeader> {
  const assembler = new Assembler();
  const tokens = parser.asStream({ streamValues: false });
  let header: CollectionHeader | undefined;
  let count = 0;
  tokens.on('data', (token) => {
    assembler.consume(token);
    header ??= assembler.current as CollectionHeader;
    if (token.name !== 'endObject' || assembler.depth !== 2) return;
    const list = assembler.current;
    if (!Array.isArray(list)) return;
    const item = list.pop();
    try {
      checkProjection(path, header);
      if (assembler.path[0] === 'features') visit(item, ++count);
    } catch (error) {
      tokens.destroy(error as Error);
    }
  });

  try {
    await pipeline(readWithProgress(path, step), decode, tokens);
  } catch (cause) {
    if (cause instanceof SourceError) throw cause;
    throw new SourceError(path, describeFault(cause as Error), { cause });
  }
  if (header?.elements) {
    throw new SourceError(path, 'is raw Overpass JSON. In Overpass Turbo, export it as GeoJSON.');
  }
  if (!Array.isArray(header?.features)) {
    throw new SourceError(path, 'is JSON, but not a GeoJSON FeatureCollection.');
  }
  if (count === 0) throw new SourceError(path, 'is empty: it holds no features.');
  return header;
}
