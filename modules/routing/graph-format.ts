// The street graph's bytes: typed arrays that are used where they lie, with nothing to parse.
//
// Junctions are joined by edges. Edge `e` has two arcs: `2e` along it and `2e + 1` against it, so
// `arc ^ 1` is the way back and `arc >> 1` the edge.

/** Positions are whole units east and north of the graph's corner. A unit is about a metre. */
export const UNITS_PER_DEGREE = 100_000;
/** The spatial index counts in cells, which lets it use 16-bit numbers. */
export const UNITS_PER_CELL = 16;
/** Bearings are one byte, so that their differences wrap with `& 255`. */
export const BEARINGS_PER_TURN = 256;
/** A length in decimetres times a pace in milliseconds a metre is a time in whole ticks. */
export const TICKS_PER_S = 10_000;

/** An arc's grade: it may be travelled. Each higher grade includes those below, and 0 is closed. */
export const OPEN = 1;
/** It can be reached from the rest of the city, and the city from it. */
export const JOINED = 2;
/** It is no dead end and not for local traffic only, so any trip may pass along it. */
export const THROUGH = 3;
/** Only one through road goes on from its end, and no rule applies there. */
export const NO_CHOICE = 4;

/** Of a junction: a barrier stands on it. */
export const BLOCKED = 1;
/** Of a junction: a turn restriction passes it. */
export const RESTRICTED = 2;

/** Of an edge. */
export const ROUNDABOUT = 1;
/** Of an edge: a trip may start or end on it. */
export const STOPPING = 2;

const SECTION_TYPES = {
  /** West, south, east and north, in units from 0° 0°. */
  extent: Int32Array,
  junctionX: Uint32Array,
  junctionY: Uint32Array,
  /** Junction `j` is left by `exits[firstExit[j]]` up to `exits[firstExit[j + 1]]`. */
  firstExit: Uint32Array,
  exits: Uint32Array,
  /** The junction that an arc leads to. */
  arcHead: Uint32Array,
  /** The heading on which an arc sets out. */
  arcBearing: Uint8Array,
  edgeLengthDm: Uint32Array,
  edgeFlags: Uint8Array,
  /** A line of `names`. Line 0 is empty. */
  edgeName: Uint32Array,
  /** Edge `e` is drawn by `moves[firstMove[e]]` up to `moves[firstMove[e + 1]]`. */
  firstMove: Uint32Array,
  /** East and north in turn, each from the point before. */
  moves: Int8Array,
  driveArcs: Uint8Array,
  driveJunctions: Uint8Array,
  driveMsPerM: Uint16Array,
  walkArcs: Uint8Array,
  walkJunctions: Uint8Array,
  walkMsPerM: Uint16Array,
  /** The least of `driveMsPerM` and of `walkMsPerM`. */
  fastestMsPerM: Uint16Array,
  /** Runs of arcs that no car may take in a row, each after its length. */
  bans: Uint32Array,
  /** UTF-8 lines of a name, a tab and a local name. */
  names: Uint8Array,
  /** A Flatbush index of the edges' boxes. Empty when there are no edges. */
  edgeIndex: Uint8Array,
} as const;

type SectionName = keyof typeof SECTION_TYPES;
export type GraphSections = {
  readonly [Name in SectionName]: (typeof SECTION_TYPES)[Name]['prototype'];
};

const SECTION_NAMES = Object.keys(SECTION_TYPES) as SectionName[];
/** "NJG1". The digit is the format's version. */
const MAGIC = 0x31474a4e;
/** The header is the magic, a checksum of all that follows it, and each section's length. */
const LENGTHS_WORD = 2;
/** Flatbush asks for this much. */
const ALIGNMENT_BYTES = 8;
const HEADER_BYTES = aligned((LENGTHS_WORD + SECTION_NAMES.length) * 4);

function aligned(bytes: number): number {
  return Math.ceil(bytes / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

/** A word at a time and with no calls, since a phone's interpreter runs it at every launch. */
function checksumOf(words: Int32Array): number {
  let sum = 0;
  for (let i = LENGTHS_WORD, end = words.length; i < end; i += 2) {
    sum = (sum * 961 + words[i] * 31 + words[i + 1]) | 0;
  }
  return sum;
}

export function encodeGraph(sections: GraphSections): Uint8Array {
  const bytes = new Uint8Array(
    SECTION_NAMES.reduce((sum, name) => sum + aligned(sections[name].byteLength), HEADER_BYTES)
  );
  const words = new Int32Array(bytes.buffer);
  let offset = HEADER_BYTES;
  SECTION_NAMES.forEach((name, i) => {
    const { buffer, byteOffset, byteLength, length } = sections[name];
    words[LENGTHS_WORD + i] = length;
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += aligned(byteLength);
  });
  words.set([MAGIC, checksumOf(words)]);
  return bytes;
}

export function unreadableGraph(fault: string, cause?: unknown): Error {
  return new Error(`The street graph cannot be read: ${fault}.`, { cause });
}

function demand(condition: boolean, fault: string): void {
  if (!condition) throw unreadableGraph(fault);
}

function risesTo(offsets: Uint32Array, last: number): boolean {
  for (let i = 1, end = offsets.length; i < end; i++) {
    if (offsets[i] < offsets[i - 1]) return false;
  }
  return offsets[offsets.length - 1] === last;
}

/** Throws on bytes that are not a whole, undamaged graph. */
export function decodeGraph(source: Uint8Array): GraphSections {
  const { buffer, byteOffset, length } =
    source.byteOffset % ALIGNMENT_BYTES === 0 ? source : new Uint8Array(source);
  demand(length >= HEADER_BYTES && length % ALIGNMENT_BYTES === 0, 'it is cut short');
  const words = new Int32Array(buffer, byteOffset, length / 4);
  demand(words[0] === MAGIC, 'it is in another format');
  demand(words[1] === checksumOf(words), 'its checksum is wrong');

  let offset = HEADER_BYTES;
  const entries = SECTION_NAMES.map((name, i) => {
    const Type = SECTION_TYPES[name];
    const count = words[LENGTHS_WORD + i] >>> 0;
    const start = offset;
    offset += aligned(count * Type.BYTES_PER_ELEMENT);
    demand(offset <= length, 'it is cut short');
    return [name, new Type(buffer as ArrayBuffer, byteOffset + start, count)];
  });
  const sections = Object.fromEntries(entries) as GraphSections;

  // These two bound every loop over the graph, so that even a forged checksum cannot cause a hang.
  demand(risesTo(sections.firstExit, sections.exits.length), 'its junctions are out of order');
  demand(risesTo(sections.firstMove, sections.moves.length), 'its shapes are out of order');
  return sections;
}
