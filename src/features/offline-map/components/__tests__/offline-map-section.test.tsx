import { packTiles } from '@modules/city/tile-pack';
import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../../../test/app/render-app';
import { createTileFiles } from '../../../../../test/app/tile-files';
import { createNetwork, createTileServer } from '../../../../../test/app/tile-server';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a map over 300 MB is confirmed first, and then waits for Wi-Fi', async () => {
  const { asked, fetch } = createTileServer();
  renderApp('/settings', {
    fetch,
    network: createNetwork({ online: true, wifi: false }),
    readAsset: async () => packTiles({ tiles: {}, fullSetBytes: 350e6 }),
  });
  await screen.findByText(/is about 350 MB/, {}, { timeout: 5000 });
  await press('Download map tiles for offline');
  expect(await screen.findByText(/over 300 MB/)).toBeOnTheScreen();
  await press('Download');
  expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  expect(asked).toEqual([]);
});

test('a full disk gets a clear message', async () => {
  renderApp('/settings', { openTileFiles: () => createTileFiles(0) });
  await press('Download map tiles for offline');
  expect(await screen.findByText('Not enough space on this device')).toBeOnTheScreen();
});
