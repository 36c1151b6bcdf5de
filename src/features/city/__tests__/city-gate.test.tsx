import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createDatabases } from '../../../../test/app/databases';
import { TOWN } from '../../../../test/app/launch';
import { renderApp } from '../../../../test/app/render-app';

it('offers the emergency numbers and a retry when the places cannot be opened', async () => {
  const readAsset = jest.fn(async () => TOWN.bytes).mockRejectedValueOnce(new Error('No space'));
  renderApp('/settings', { readAsset });
  expect(await screen.findByText('The places could not be opened')).toBeVisible();
  expect(screen.getByText(/No space/)).toBeVisible();
  expect(screen.getByText('Ambulance')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText(TOWN.manifest.version)).toBeVisible();
});

it('offers a restart when opening the database times out', async () => {
  const restart = jest.fn();
  const open = () => new Promise<never>(() => {});
  renderApp('/settings', { databases: { ...createDatabases(), open, restart } });
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Ambulance')).toBeVisible();
  await act(() => jest.advanceTimersByTimeAsync(14_000));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(restart).toHaveBeenCalled();
});
