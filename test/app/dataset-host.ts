import { MANIFEST_URL } from '@/constants/config';

import type { Dataset } from '../revise-dataset';

export interface Reply {
  status?: number;
  /** Bytes and text are sent, a number is a pause in milliseconds, and an error cuts the line. */
  body: (Uint8Array | string | number | Error)[];
  /** Before the status arrives. */
  delayMs?: number;
}

export type Replies = Partial<Record<'manifest' | 'dataset', Reply>>;

function pause(ms: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, ms);
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/** A `fetch` that serves a dataset and its manifest, or the replies given in their place. */
export function hostOf({ manifest, bytes }: Dataset, replies: Replies = {}) {
  return jest.fn(async (url: unknown, init?: RequestInit) => {
    const signal = init!.signal!;
    const reply: Reply =
      url === MANIFEST_URL
        ? (replies.manifest ?? { body: [JSON.stringify(manifest)] })
        : (replies.dataset ?? { body: [bytes] });
    if (reply.delayMs) await pause(reply.delayMs, signal);
    async function* chunks() {
      for (const part of reply.body) {
        if (part instanceof Error) throw part;
        if (typeof part === 'number') await pause(part, signal);
        else yield typeof part === 'string' ? new TextEncoder().encode(part) : part;
      }
    }
    const stream = chunks();
    const body = { getReader: () => ({ read: () => stream.next() }) };
    return { status: reply.status ?? 200, body } as Response;
  });
}
