import { packTiles } from '@modules/city/tile-pack';
import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../../../test/app/render-app';
import { createServices } from '../../../../../test/app/services';
import { createTileFiles } from '../../../../../test/app/tile-files';
import { createNetwork, createTileServer } from '../../../../../test/app/tile-server';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a map over 300 MB is confirmed first, and then waits for Wi-Fi', async () => {
  const { asked, fetch } = createTileServer();
  const { bundledCity, readAsset } = createServices();
  renderApp('/settings', {
    fetch,
    network: createNetwork({ online: true, wifi: false }),
    readAsset: async (asset) =>
      asset === bundledCity.overviewTilesAsset
        ? packTiles({ tiles: {}, fullSetBytes: 350e6 })
        : readAsset(asset),
  });
  await screen.findByText(/is about 350 MB/, {}, { timeout: 5000 });
  await press('Download map tiles for offline');
  expect(await screen.findByText(/over 300 MB/)).toBeOnTheScreen();
  await press('Download');
  expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  expect(asked).toEqual([]);
});

test('a full disk gets a clear message', async () => {
  renderApp('/settings', {
    fetch: createTileServer().fetch,
    openTileFiles: () => createTileFiles(0),
  });
  await press('Download map tiles for offline');
  expect(
    await screen.findByText('Not enough space on this device', {}, { timeout: 5000 })
  ).toBeOnTheScreen();
});
