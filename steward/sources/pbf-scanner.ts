import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { finished } from 'node:stream/promises';
import { inflateSync } from 'node:zlib';

import type { Tags } from '@modules/city/model';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import Pbf from 'pbf';

import { withProgress } from '../progress';

interface OsmObject<Type> {
  readonly type: Type;
  readonly id: number;
  readonly tags?: Tags;
}

export interface OsmNode extends OsmObject<'node'> {
  readonly lon: number;
  readonly lat: number;
}

export interface OsmWay extends OsmObject<'way'> {
  readonly refs: number[];
}

export interface OsmRelation extends OsmObject<'relation'> {
  readonly members: readonly {
    readonly type: OsmType;
    readonly ref: number;
    readonly role: string;
  }[];
}

interface OsmObjects {
  readonly node: OsmNode;
  readonly way: OsmWay;
  readonly relation: OsmRelation;
}
type OsmType = keyof OsmObjects;

export interface PbfScanner {
  /** Streams the file once, and visits every object of one type. */
  scan<Type extends OsmType>(type: Type, visit: (object: OsmObjects[Type]) => void): Promise<void>;
  /** The header's date, once the file has been scanned. */
  date(): Date | null;
}

const GROUP_FIELD = 2;
const TYPE_BY_FIELD: readonly (OsmType | undefined)[] = [
  undefined,
  'node',
  'node',
  'way',
  'relation',
];
const CHUNK_BYTES = 1 << 20;

/** Looks at a block's outline without decoding its objects, which is most of the cost. */
function typesIn(block: Buffer): Set<OsmType | undefined> {
  const types = new Set<OsmType | undefined>();
  new Pbf(block).readFields((field, _, reader) => {
    if (field === GROUP_FIELD) reader.readMessage((inner) => types.add(TYPE_BY_FIELD[inner]), null);
  }, null);
  return types;
}

export function createPbfScanner(path: string, bytes: number): PbfScanner {
  const typesByBlock: Set<OsmType | undefined>[] = [];
  let timestampS = 0;

  async function scan<Type extends OsmType>(
    type: Type,
    visit: (object: OsmObjects[Type]) => void,
    advance: (bytes: number) => void
  ): Promise<void> {
    const splitter = new OSMTransform({ writeRaw: true }, { readableHighWaterMark: CHUNK_BYTES });
    let blockIndex = 0;

    function take(packed: Buffer): void {
      const index = blockIndex++;
      if (typesByBlock[index]?.has(type) === false) return;
      const block = inflateSync(packed);
      typesByBlock[index] ??= typesIn(block);
      if (!typesByBlock[index].has(type)) return;
      for (const object of parse(block, splitter) as OsmObjects[Type][]) {
        if (object.type === type) visit(object);
      }
    }

    // The splitter throws from inside `write`, which in a pipe would be an uncaught exception.
    for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
      splitter.write(chunk);
      for (let item = splitter.read(); item !== null; item = splitter.read()) {
        if (Array.isArray(item)) timestampS = item[0].osmosis_replication_timestamp;
        else take(item);
      }
      advance(chunk.length);
    }
    await finished(splitter.end().resume()).catch((cause: unknown) => {
      throw new Error('it ends in the middle of a block. Download it again.', { cause });
    });
  }

  return {
    scan: (type, visit) =>
      withProgress(`${basename(path)}: ${type}s`, bytes, (advance) => scan(type, visit, advance)),
    date: () => (timestampS ? new Date(timestampS * 1000) : null),
  };
}
