import { fireEvent, screen } from 'expo-router/testing-library';

import { MAIN_HOSPITAL } from '../../../../dev/practice-town/landmarks';
import { renderApp } from '../../../../test/app/render-app';

it('calls a place from the results, and opens its preview', async () => {
  const { links } = renderApp('/');
  const box = await screen.findByLabelText('Search places');
  fireEvent(box, 'focus');
  fireEvent.changeText(box, 'thulo aspatal');
  await screen.findByText('1 match');

  fireEvent.press(screen.getByRole('button', { name: `Call ${MAIN_HOSPITAL.name}` }));
  expect(links.dial).toHaveBeenCalledWith(MAIN_HOSPITAL.phone);

  fireEvent.press(screen.getByText(MAIN_HOSPITAL.name));
  expect(await screen.findByRole('heading', { name: MAIN_HOSPITAL.name })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search results')).toBeNull();
});
