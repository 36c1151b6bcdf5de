import type { Connection } from '@/services/services';

/** Starts and ends like a PNG, and says in between which tile it is. */
export function pngOf(key: string) {
  const [start, end] = ['89504e470d0a1a0a', '49454e44ae426082'].map((hex) =>
    Buffer.from(hex, 'hex')
  );
  return new Uint8Array(Buffer.concat([start, Buffer.from(key), end]));
}

export function replyWith(bytes: Uint8Array, status = 200) {
  return { ok: status === 200, status, arrayBuffer: async () => new Uint8Array(bytes).buffer };
}

/** A `fetch` for tiles. `answer` takes a tile's key. */
export function createTileServer(answer = async (key: string) => replyWith(pngOf(key))) {
  const asked: string[] = [];
  const fetch = async (url: string) => {
    const key = /\/tiles\/(.+)\.png$/.exec(url)?.[1];
    if (!key) throw new TypeError('Network request failed');
    asked.push(key);
    return answer(key);
  };
  return { asked, fetch };
}

export function createNetwork(connection: Connection) {
  const watchers = new Set<(connection: Connection) => void>();
  return {
    connection: async () => connection,
    watch(onChange: (connection: Connection) => void) {
      watchers.add(onChange);
      return () => void watchers.delete(onChange);
    },
    change(to: Connection) {
      connection = to;
      watchers.forEach((onChange) => onChange(to));
    },
  };
}
