import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import type { Tags } from '@modules/city/model';

// Field numbers are those of the format's fileformat.proto and osmformat.proto.

export interface OsmNode {
  readonly id: number;
  readonly lon: number;
  readonly lat: number;
  readonly tags?: Tags;
}

export interface OsmWay {
  readonly id: number;
  readonly nodeIds: readonly number[];
  readonly tags?: Tags;
}

const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

export interface OsmRelation {
  readonly id: number;
  readonly members: readonly {
    readonly type: (typeof MEMBER_TYPES)[number];
    readonly ref: number;
    readonly role: string;
  }[];
  readonly tags?: Tags;
}

export interface OsmData {
  readonly nodes?: Iterable<OsmNode>;
  readonly ways?: Iterable<OsmWay>;
  readonly relations?: Iterable<OsmRelation>;
}

/** Gives a text's index in the string table of the block being written. */
type Intern = (text: string) => number;
type GroupWriter<T> = (group: Pbf, elements: readonly T[], intern: Intern) => void;

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;

/** The bytes of an `.osm.pbf` file. Elements keep their order, and `date` goes in the header. */
export function encodeOsmPbf(
  { nodes = [], ways = [], relations = [] }: OsmData,
  date?: Date
): Uint8Array {
  const header = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
    pbf.writeStringField(16, 'najik');
    if (date) pbf.writeVarintField(32, Math.floor(date.getTime() / 1000));
  });
  return Buffer.concat([
    fileBlock('OSMHeader', header),
    ...dataBlocks(nodes, writeDenseNodes),
    ...dataBlocks(ways, writeWays),
    ...dataBlocks(relations, writeRelations),
  ]);
}

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function nest(pbf: Pbf, field: number, write: () => void): void {
  pbf.writeMessage(field, write, null);
}

function fileBlock(type: string, content: Uint8Array): Uint8Array {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function* dataBlocks<T>(elements: Iterable<T>, write: GroupWriter<T>): Generator<Uint8Array> {
  let batch: T[] = [];
  for (const element of elements) {
    if (batch.push(element) < ELEMENTS_PER_BLOCK) continue;
    yield dataBlock(batch, write);
    batch = [];
  }
  if (batch.length > 0) yield dataBlock(batch, write);
}

function dataBlock<T>(elements: readonly T[], write: GroupWriter<T>): Uint8Array {
  const indexes = new Map<string, number>();
  // Index 0 ends a dense node's tags, so no text may have it.
  const intern: Intern = (text) => {
    const index = indexes.get(text) ?? indexes.size + 1;
    indexes.set(text, index);
    return index;
  };
  const group = message((pbf) => write(pbf, elements, intern));
  const block = message((pbf) => {
    nest(pbf, 1, () => ['', ...indexes.keys()].forEach((text) => pbf.writeStringField(1, text)));
    pbf.writeBytesField(2, group);
  });
  return fileBlock('OSMData', block);
}

function deltas(values: readonly number[]): number[] {
  return values.map((value, i) => (i === 0 ? value : value - values[i - 1]));
}

function writeDenseNodes(pbf: Pbf, nodes: readonly OsmNode[], intern: Intern): void {
  const keysAndValues: number[] = [];
  for (const { tags } of nodes) {
    if (tags) keysAndValues.push(...Object.entries(tags).flat().map(intern));
    keysAndValues.push(0);
  }
  nest(pbf, 2, () => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))));
    pbf.writePackedVarint(10, keysAndValues);
  });
}

function writeIdAndTags(pbf: Pbf, { id, tags = {} }: OsmWay | OsmRelation, intern: Intern): void {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(intern));
  pbf.writePackedVarint(3, Object.values(tags).map(intern));
}

function writeWays(pbf: Pbf, ways: readonly OsmWay[], intern: Intern): void {
  for (const way of ways) {
    nest(pbf, 3, () => {
      writeIdAndTags(pbf, way, intern);
      pbf.writePackedSVarint(8, deltas(way.nodeIds));
    });
  }
}

function writeRelations(pbf: Pbf, relations: readonly OsmRelation[], intern: Intern): void {
  for (const relation of relations) {
    const roles = relation.members.map(({ role }) => intern(role));
    const types = relation.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    nest(pbf, 4, () => {
      writeIdAndTags(pbf, relation, intern);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(relation.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, types);
    });
  }
}
