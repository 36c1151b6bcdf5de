import { pipeline } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';

import { OSMTransform, parse } from 'osm-pbf-parser-node';
import Pbf from 'pbf';

import type { Tags } from '@modules/city/model';

import { readWithProgress } from './read-with-progress';
import { SourceError } from './source';

interface OsmBase<Type> {
  readonly type: Type;
  readonly id: number;
  readonly tags?: Tags;
}
export interface OsmNode extends OsmBase<'node'> {
  readonly lon: number;
  readonly lat: number;
}
export interface OsmWay extends OsmBase<'way'> {
  readonly refs: readonly number[];
}
export interface OsmRelation extends OsmBase<'relation'> {
  readonly members: readonly { type: OsmType; ref: number; role: string }[];
}
type OsmObject = OsmNode | OsmWay | OsmRelation;
type OsmType = 'node' | 'way' | 'relation';
type OfType<Type> = Extract<OsmObject, { type: Type }>;
type Visitor<Type> = (object: OfType<Type>) => void;

interface Header {
  readonly osmosis_replication_timestamp: number;
  readonly required_features: readonly string[];
}

/** What is remembered of a block, so that a scan can pass it by without inflating it. */
interface BlockNote {
  readonly types: ReadonlySet<OsmType>;
  idRange?: readonly [number, number];
}

export interface PbfFile {
  readonly ownDate: Date | null;
  scan<Type extends OsmType>(type: Type, visit: Visitor<Type>): Promise<void>;
  pick<Type extends OsmType>(
    type: Type,
    ids: Iterable<number>,
    visit: Visitor<Type>
  ): Promise<void>;
}

// From the format's definition: its limit on a block, and the numbers of its message fields.
const MAX_BLOCK_BYTES = 32 << 20;
const GROUP_FIELD = 2;
const TYPE_BY_FIELD: Record<number, OsmType> = { 1: 'node', 2: 'node', 3: 'way', 4: 'relation' };

function inflate(block: Buffer): Buffer {
  return inflateSync(block, { maxOutputLength: MAX_BLOCK_BYTES });
}

/** A group holds objects of one type, so its first field tells which, with nothing decoded. */
function typesIn(block: Buffer): Set<OsmType> {
  return new Pbf(block).readFields((field, types, reader) => {
    if (field === GROUP_FIELD) types.add(TYPE_BY_FIELD[reader.readBytes()[0] >> 3]);
  }, new Set<OsmType>());
}

async function readBlocks(
  path: string,
  step: string,
  onBlock: (deflated: Buffer, index: number) => void
): Promise<Header> {
  const headers: Header[] = [];
  let index = 0;
  try {
    await pipeline(
      readWithProgress(path, step),
      new OSMTransform({ writeRaw: true }),
      async (blocks: AsyncIterable<Buffer | [Header]>) => {
        for await (const block of blocks) {
          if (Array.isArray(block)) headers.push(block[0]);
          else onBlock(block, index++);
        }
      }
    );
  } catch (cause) {
    const fault = `is cut short or damaged (${(cause as Error).message}). Download it again.`;
    throw new SourceError(path, fault, { cause });
  }
  return headers[0];
}

/** Reads the whole file once, which also shows that it is whole. */
export async function openPbfFile(path: string): Promise<PbfFile> {
  const notes: BlockNote[] = [];
  const header = await readBlocks(path, 'checking', (block) => {
    notes.push({ types: typesIn(inflate(block)) });
  });
  if (notes.length === 0) throw new SourceError(path, 'is empty: it has a header and no map data.');
  if (header.required_features.includes('HistoricalInformation')) {
    throw new SourceError(path, 'is a history file, with deleted objects. Use a plain extract.');
  }

  async function scan<Type extends OsmType>(
    type: Type,
    visit: Visitor<Type>,
    wantsIds: (min: number, max: number) => boolean = () => true
  ): Promise<void> {
    await readBlocks(path, `${type}s`, (block, index) => {
      const note = notes[index];
      if (!note.types.has(type) || (note.idRange && !wantsIds(...note.idRange))) return;
      let [min, max] = [Infinity, -Infinity];
      for (const object of parse(inflate(block), { withTags: true }) as OsmObject[]) {
        min = Math.min(min, object.id);
        max = Math.max(max, object.id);
        if (object.type === type) visit(object as OfType<Type>);
      }
      note.idRange = [min, max];
    });
  }

  const seconds = header.osmosis_replication_timestamp;
  return {
    ownDate: seconds ? new Date(seconds * 1000) : null,
    scan,
    async pick(type, ids, visit) {
      const wanted = new Set(ids);
      if (wanted.size === 0) return;
      const list = [...wanted];
      await scan(
        type,
        (object) => wanted.has(object.id) && visit(object),
        (min, max) => list.some((id) => id >= min && id <= max)
      );
    },
  };
}
