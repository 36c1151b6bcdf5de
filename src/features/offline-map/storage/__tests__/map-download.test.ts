import { cityTiles, tileKey } from '@modules/city/tile-grid';
import { packTiles } from '@modules/city/tile-pack';
import fc from 'fast-check';

import { savedStateOf } from '@/hooks/saved-state';

import { createKeyValue, createServices } from '../../../../../test/app/services';
import { createTileFiles } from '../../../../../test/app/tile-files';
import {
  createNetwork,
  createTileServer,
  pngOf,
  replyWith,
} from '../../../../../test/app/tile-server';
import { RESERVE_BYTES } from '../../net/download-tiles';
import { mapDownloadOf } from '../map-download';
import { overviewTilesOf } from '../overview-tiles';

const BBOX = [83.96, 28.19, 84.0, 28.22];
const KEYS = cityTiles(BBOX).map(tileKey);
const ALL_TILES = new Map(KEYS.map((key) => [key, pngOf(key)]));
const COMPLETE = {
  state: 'complete',
  tileCount: KEYS.length,
  bytes: KEYS.reduce((sum, key) => sum + pngOf(key).length, 0),
};
const WIFI = { online: true, wifi: true };
const MOBILE = { online: true, wifi: false };
const REPLY_MS = 100;

const pass = (ms = 10_000) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());

/** What outlives the app: the disk, the network and the server. */
function createPhone(connection = WIFI) {
  const phone = {
    files: createTileFiles(),
    keyValue: createKeyValue(),
    network: createNetwork(connection),
    serverIsUp: true,
    ...createTileServer(async (key) => {
      await new Promise((resolve) => setTimeout(resolve, REPLY_MS));
      return replyWith(pngOf(key).slice(0, phone.serverIsUp ? undefined : 12));
    }),
    async launch() {
      jest.clearAllTimers();
      const services = createServices({
        keyValue: phone.keyValue,
        network: phone.network,
        fetch: phone.fetch,
        openTileFiles: () => phone.files,
        readAsset: async () => packTiles({ tiles: { [KEYS[0]]: pngOf(KEYS[0]) }, fullSetBytes: 1 }),
      });
      savedStateOf(services);
      await pass(0);
      const download = mapDownloadOf(services);
      await overviewTilesOf(services).install();
      download.setArea(BBOX);
      return download;
    },
  };
  return phone;
}

async function startOn(phone, ms?) {
  const download = await phone.launch();
  download.start('download');
  await pass(ms);
  return download;
}

const CUTS = {
  kill: (phone) => phone.launch(),
  async cancel(_, download) {
    download.cancel();
    download.start('download');
  },
  async signal(phone) {
    phone.network.change({ online: false, wifi: false });
    await pass(1000);
    phone.network.change(WIFI);
  },
  async server(phone, download) {
    phone.serverIsUp = false;
    await pass();
    phone.serverIsUp = true;
    download.start('download');
  },
  async disk(phone, download) {
    phone.files.capacityBytes = 0;
    await pass(1000);
    phone.files.capacityBytes = Infinity;
    download.start('download');
  },
};

test('the download survives being cut in any way at any point', async () => {
  const cut = fc.tuple(fc.nat(1200), fc.constantFrom(...Object.keys(CUTS)));
  await fc.assert(
    fc.asyncProperty(fc.array(cut, { minLength: 1, maxLength: 4 }), async (cuts) => {
      const phone = createPhone();
      let download = await startOn(phone, 0);
      let kept = [];
      for (const [afterMs, way] of cuts) {
        await pass(afterMs);
        if (download.region.getState().state === 'complete')
          expect(phone.files.tiles.size).toBe(KEYS.length);
        kept = [...phone.files.tiles.keys()];
        phone.asked.length = 0;
        download = (await CUTS[way](phone, download)) ?? download;
      }
      await pass();
      expect(download.region.getState()).toMatchObject(COMPLETE);
      expect(Object.fromEntries(phone.files.tiles)).toEqual(Object.fromEntries(ALL_TILES));
      expect(phone.asked.filter((key) => kept.includes(key))).toEqual([]);
    }),
    { seed: 4, numRuns: 40 }
  );
});

test('cancel stops the requests and keeps what has arrived', async () => {
  const phone = createPhone();
  const download = await startOn(phone, 450);
  download.cancel();
  const askedCount = phone.asked.length;
  await pass();
  expect(phone.asked).toHaveLength(askedCount);
  expect(download.region.getState()).toMatchObject({
    state: 'none',
    tileCount: phone.files.tiles.size,
  });
});

test('bad replies fail the download, and none is kept', async () => {
  const phone = Object.assign(createPhone(), { serverIsUp: false });
  const download = await startOn(phone);
  expect(download.region.getState()).toMatchObject({ state: 'failed', fault: 'connection' });
  expect([...phone.files.tiles.keys()]).toEqual([KEYS[0]]);
});

test('it stops while the disk still has room for edits', async () => {
  const phone = createPhone();
  phone.files.capacityBytes = RESERVE_BYTES + 500;
  const download = await startOn(phone);
  expect(download.region.getState()).toMatchObject({ state: 'failed', fault: 'storage' });
  expect(await phone.files.freeBytes()).toBeGreaterThan(RESERVE_BYTES * 0.9);
});

test('it waits whenever the phone leaves Wi-Fi, unless told to use mobile data', async () => {
  const phone = createPhone(MOBILE);
  const download = await startOn(phone);
  expect(phone.asked).toEqual([]);

  phone.network.change(WIFI);
  await pass(450);
  phone.network.change(MOBILE);
  const askedOnWifi = phone.asked.length;
  await pass();
  expect(askedOnWifi).toBeGreaterThan(0);
  expect(phone.asked).toHaveLength(askedOnWifi);

  download.start('mobileData');
  await pass();
  expect(download.region.getState()).toMatchObject(COMPLETE);
});

test('delete leaves only the overview', async () => {
  const phone = createPhone();
  await (await startOn(phone)).remove(BBOX);
  expect([...phone.files.tiles.keys()]).toEqual([KEYS[0]]);
  expect((await phone.launch()).region.getState()).toMatchObject({ state: 'none', bytes: 0 });
});

test('a map stays complete across launches, but not once its files are gone', async () => {
  const phone = createPhone();
  const stateAtLaunch = async () => {
    const { region } = await phone.launch();
    await pass();
    return region.getState().state;
  };
  await startOn(phone);
  expect(await stateAtLaunch()).toBe('complete');
  phone.files.tiles.clear();
  expect(await stateAtLaunch()).toBe('none');
});
