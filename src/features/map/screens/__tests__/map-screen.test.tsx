import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { MAIN_HOSPITAL } from '../../../../../dev/practice-town/landmarks';
import { renderApp } from '../../../../../test/app/render-app';
import { createPosition } from '../../../../../test/app/services';

it('calls from the preview, which the back button closes', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { links } = renderApp('/', { position: createPosition('granted', MAIN_HOSPITAL.point) });

  fireEvent.press(await screen.findByText(MAIN_HOSPITAL.name, {}, { timeout: 60_000 }));
  fireEvent.press(screen.getByRole('button', { name: 'Call' }));
  expect(links.dial).toHaveBeenCalledWith(MAIN_HOSPITAL.phone);

  const [, pressBack] = listen.mock.calls.at(-1);
  await act(async () => expect(pressBack()).toBe(true));
  expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
});

it('offers the settings, and no Locate me, when location is denied', async () => {
  const { links } = renderApp('/', { position: createPosition('denied') });

  fireEvent.press(await screen.findByText('Open settings', {}, { timeout: 60_000 }));
  expect(links.openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Locate me' })).toBeNull();
  expect(screen.getByText('Made-up town')).toBeOnTheScreen();
});
