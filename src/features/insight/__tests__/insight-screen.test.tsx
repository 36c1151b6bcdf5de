import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../../test/app/render-app';

it('opens the map on the places of a bar', async () => {
  renderApp('/insight?categories=health');
  const bar = await screen.findByRole('button', { name: /^Hospital: \d+ places$/ });
  const places = bar.props.accessibilityLabel.replace('Hospital: ', '');
  fireEvent.press(bar);
  expect(await screen.findByRole('heading', { name: places })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove Hospital' })).toBeOnTheScreen();
});
