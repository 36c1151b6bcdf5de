import { fireEvent, screen } from 'expo-router/testing-library';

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
