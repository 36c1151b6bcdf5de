import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { blaming, UpdateError } from '../core/update-error';

const SILENCE_MS = 15_000;

// A cached manifest would hide an update, and a cached bad file would fail every retry. Phones
// ignore the `cache` option, and in a browser the header would need a CORS preflight.
const UNCACHED: RequestInit =
  Platform.OS === 'web' ? { cache: 'no-store' } : { headers: { 'Cache-Control': 'no-cache' } };

/** Fails on 15 seconds of silence, however long the whole takes, and at the first byte too many. */
export function download(
  { fetch }: Services,
  url: string,
  maxBytes: number,
  onBytes?: (received: number) => void
): Promise<Uint8Array<ArrayBuffer>> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), SILENCE_MS);
  };

  return blaming('connection', async () => {
    restartTimer();
    const { signal } = controller;
    const { status, body } = await fetch(url, { ...UNCACHED, credentials: 'omit', signal });
    if (status !== 200 || !body) throw new Error(`${url} answered ${status}.`);

    const reader = body.getReader();
    const bytes = new Uint8Array(maxBytes);
    let received = 0;
    for (;;) {
      restartTimer();
      const { done, value } = await reader.read();
      if (done) return bytes.subarray(0, received);
      if (received + value.length > maxBytes) {
        throw new UpdateError('damaged', `${url} is over its limit of ${maxBytes} bytes.`);
      }
      bytes.set(value, received);
      received += value.length;
      onBytes?.(received);
    }
  }).finally(() => {
    clearTimeout(timer);
    // Stops a reply that was refused from using more of the resident's data.
    controller.abort();
  });
}
