import { afterEach, describe, expect, it, vi } from 'vitest';

import { createHttpRouteService, ROUTE_TIMEOUT_MS } from '../http-route-service';
import { sketch } from './sketch';

const REQUEST = { from: [83.95, 28.2], to: [83.99, 28.21], travel: 'walk' };
const ask = (fetch, signal?) =>
  createHttpRouteService('https://najik.test/', fetch).route(REQUEST, signal);
const silence = (_, { signal }) =>
  new Promise((__, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

afterEach(() => vi.useRealTimers());

describe('the HTTP route service', () => {
  it('sends only the trip, and returns the route', async () => {
    const route = await sketch('a b', { ab: { name: 'Lake Road' } }).route('a', 'b');
    const fetch = vi.fn(async () => Response.json(route));
    expect(await ask(fetch)).toEqual(route);
    expect(fetch).toHaveBeenCalledWith(
      'https://najik.test/route?fromLon=83.95&fromLat=28.2&toLon=83.99&toLat=28.21&travel=walk',
      { signal: expect.any(AbortSignal) }
    );
  });

  it.each([
    ['no connection', () => Promise.reject(new TypeError('Network request failed')), /Network/],
    ['a refusal', async () => Response.json({}, { status: 429 }), /429/],
    ['a captive portal’s page', async () => new Response('<html>Sign in</html>'), /JSON/],
    ['JSON that is no route', async () => Response.json({ distanceM: 5 }), /durationS/],
  ])('rejects on %s', async (_, fetch, cause) => {
    await expect(ask(fetch)).rejects.toThrow(cause);
  });

  it('gives up on a silent server', async () => {
    vi.useFakeTimers();
    const asked = ask(silence);
    vi.advanceTimersByTime(ROUTE_TIMEOUT_MS);
    await expect(asked).rejects.toThrow(/abort/);
  });

  it('stops when its caller does', async () => {
    const caller = new AbortController();
    const asked = ask(silence, caller.signal);
    caller.abort();
    await expect(asked).rejects.toThrow(/abort/);
  });
});
