import { packTiles } from '@modules/city/tile-pack';

import { createServices } from '../../../../../test/app/services';
import { createTileFiles } from '../../../../../test/app/tile-files';
import {
  createNetwork,
  createTileServer,
  pngOf,
  replyWith,
} from '../../../../../test/app/tile-server';
import { overviewTilesOf } from '../overview-tiles';
import { tileCacheOf } from '../tile-cache';
import { tileStoreOf } from '../tile-store';

const TILE = { z: 16, x: 4001, y: 2003 };
const KEY = '16/4001/2003';
const OVERVIEW_KEY = '14/1000/500';
const VIEW = [83.98, 28.2, 83.99, 28.21];

beforeEach(() => jest.useFakeTimers());

async function setUp({ answer, online = true, files = createTileFiles() } = {}) {
  const { asked, fetch } = createTileServer(answer);
  const services = createServices({
    fetch,
    network: createNetwork({ online, wifi: online }),
    openTileFiles: () => files,
    readAsset: async () =>
      packTiles({ tiles: { [OVERVIEW_KEY]: pngOf(OVERVIEW_KEY) }, fullSetBytes: 1 }),
  });
  const store = tileStoreOf(services);
  await overviewTilesOf(services).install();
  await jest.runAllTimersAsync();
  const revision = () => tileCacheOf(services).status.getState().revision;
  return { ...store, asked, files, revision };
}

test('a viewed tile is fetched once and kept', async () => {
  const { tileImage, asked, files } = await setUp();
  const [image] = await Promise.all([tileImage(TILE), tileImage(TILE)]);
  expect(image).toEqual({ uri: await files.read(KEY), scale: 1, column: 0, row: 0 });
  expect(await tileImage(TILE)).toEqual(image);
  expect(asked).toEqual([KEY]);
});

test('offline, a missing tile is scaled up from the overview, or else is grey', async () => {
  const { tileImage, asked, files } = await setUp({ online: false });
  const uri = await files.read(OVERVIEW_KEY);
  expect(await tileImage(TILE)).toEqual({ uri, scale: 4, column: 1, row: 3 });
  expect(await tileImage({ ...TILE, x: 9 })).toBeNull();
  expect(asked).toEqual([]);
});

test.each([
  ['an error with a picture', async (key) => replyWith(pngOf(key), 503)],
  ['a sign-in page', async () => replyWith(Buffer.from('<html>Sign in</html>'))],
  ['a cut reply', async (key) => replyWith(pngOf(key).slice(0, -1))],
  ['an empty reply', async () => replyWith(new Uint8Array())],
  ['no reply', () => Promise.reject(new TypeError('Network request failed'))],
])('%s is never kept as a tile', async (_, answer) => {
  const { tileImage, saveView, files } = await setUp({ answer });
  expect(await tileImage(TILE)).toMatchObject({ scale: 4 });
  await saveView(VIEW, 15);
  expect([...files.tiles.keys()]).toEqual([OVERVIEW_KEY]);
});

test('a lower zoom stands in for a slow tile until it arrives', async () => {
  const { tileImage, revision } = await setUp({
    answer: (key) => new Promise((resolve) => setTimeout(resolve, 5000, replyWith(pngOf(key)))),
  });
  const [first, before] = [tileImage(TILE), revision()];
  await jest.advanceTimersByTimeAsync(300);
  expect(await first).toMatchObject({ scale: 4 });
  await jest.runAllTimersAsync();
  expect(revision()).toBe(before + 1);
  expect(await tileImage(TILE)).toMatchObject({ scale: 1 });
});

test('a view is saved for react-native-maps, with one redraw', async () => {
  const { saveView, asked, files, revision } = await setUp();
  const before = revision();
  for (let visit = 0; visit < 2; visit++) {
    await saveView(VIEW, 17.5);
    await jest.runAllTimersAsync();
  }
  expect(asked[0]).toMatch(/^16\//);
  expect([...files.tiles.keys()]).toEqual([OVERVIEW_KEY, ...asked]);
  expect(revision()).toBe(before + 1);
});

test('with a full disk a tile shows from the server, and the map is not redrawn in vain', async () => {
  const { tileImage, saveView, revision } = await setUp({ files: createTileFiles(0) });
  expect(await tileImage(TILE)).toMatchObject({ uri: `https://backend.test/tiles/${KEY}.png` });
  const before = revision();
  await saveView(VIEW, 15);
  await jest.runAllTimersAsync();
  expect(revision()).toBe(before);
});
