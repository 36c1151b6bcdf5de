import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MAIN_HOSPITAL, OUTSIDE_TOWN } from '../../../../dev/practice-town/landmarks';
import { TOWN_PROFILE } from '../../../../dev/practice-town/town-profile';
import { renderApp } from '../../../../test/app/render-app';
import { createKeyValue, createPosition } from '../../../../test/app/services';

const AMBULANCE = TOWN_PROFILE.emergencyLines.find(({ id }) => id === 'ambulance').number;
const DETAILS = `/place?id=${MAIN_HOSPITAL.id}`;

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

test('first launch leads to the nearest help, and on to every tab', async () => {
  const { links } = renderApp('/', {
    keyValue: createKeyValue({}),
    position: createPosition('unasked'),
  });
  await press('button', 'Allow location');
  expect(await screen.findByText(/^You are in Ward \d+$/)).toBeOnTheScreen();
  expect((await screen.findAllByText(/^\d+ min$/)).length).toBeGreaterThan(2);

  await press('button', 'SOS: emergency numbers');
  await press('button', /^Call Ambulance/);
  expect(links.dial).toHaveBeenCalledWith(AMBULANCE);
  await press('button', 'Close');

  for (const name of ['Filter', 'Insight', 'My Edits', 'Settings']) {
    fireEvent.press(screen.getByLabelText(name));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test("Details dials, and Directions shows the route service's answer", async () => {
  const { links } = renderApp(DETAILS);
  fireEvent.press((await screen.findAllByRole('button', { name: /^Call / }))[0]);
  expect(links.dial).toHaveBeenCalledWith(MAIN_HOSPITAL.phone);

  await press('button', 'Directions');
  expect(await screen.findByText('11 min')).toBeOnTheScreen();
  expect(screen.getByText('4.2 km')).toBeOnTheScreen();
});

test('Directions is disabled once the user leaves the city', async () => {
  const position = createPosition();
  renderApp(DETAILS, { position });
  expect(await screen.findByRole('button', { name: 'Directions' })).toBeEnabled();
  act(() => position.moveTo(OUTSIDE_TOWN));
  expect(screen.getByRole('button', { name: 'Directions' })).toBeDisabled();
  expect(screen.getByText('You are outside the covered city')).toBeOnTheScreen();
});

test("a denied permission links to the phone's settings", async () => {
  const { links } = renderApp(`/directions?id=${MAIN_HOSPITAL.id}`, {
    position: createPosition('denied'),
  });
  await press('button', 'Open settings');
  expect(links.openSettings).toHaveBeenCalled();
});

test('a setting that cannot be saved says so', async () => {
  renderApp('/', {
    keyValue: {
      ...createKeyValue({}),
      write: () => Promise.reject(new Error('The disk is full.')),
    },
  });
  await press('radio', 'English');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('a crash in a screen leaves the emergency numbers, and a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const now = () =>
    broken
      ? {
          getTime: () => {
            throw new Error('No clock');
          },
        }
      : new Date();
  const { links } = renderApp('/', { now });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  await press('button', /^Call Ambulance/);
  expect(links.dial).toHaveBeenCalledWith(AMBULANCE);

  broken = false;
  await press('button', 'Try again');
  expect(await screen.findByText('Nearest')).toBeOnTheScreen();
  logged.mockRestore();
});
