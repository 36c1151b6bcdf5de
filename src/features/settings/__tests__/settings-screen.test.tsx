import { act, fireEvent, screen } from 'expo-router/testing-library';

import { settingsStoreOf } from '@/hooks/use-settings';

import { MAIN_HOSPITAL } from '../../../../dev/practice-town/landmarks';
import { hostOf } from '../../../../test/app/dataset-host';
import { launch, shipping, TOWN } from '../../../../test/app/launch';
import { renderApp } from '../../../../test/app/render-app';
import { reviseDataset } from '../../../../test/revise-dataset';

const NEXT = reviseDataset(TOWN);

const press = async (role: 'button' | 'switch' | 'radio', name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));

it('says what an update changed, in the places and in the edits', async () => {
  const phone = await launch();
  const gone = phone.shown().city.places.find(({ id }) => id !== MAIN_HOSPITAL.id)!;
  await phone.save(gone.id, { note: 'Closed for good' });
  await phone.save(MAIN_HOSPITAL.id, { note: 'Has moved', openingHours: 'Mo 09:00-10:00' });
  const next = reviseDataset(
    TOWN,
    `UPDATE places SET id = 'local/new' WHERE id = '${gone.id}';
     UPDATE places SET note = 'Has moved', openingHours = 'Tu 09:00-10:00'
       WHERE id = '${MAIN_HOSPITAL.id}'`
  );
  renderApp('/settings', { ...phone.services, fetch: hostOf(next) });
  await press('button', 'Check for updates');
  expect(await screen.findByText(/1 added/)).toHaveTextContent(
    [
      '1 added · 1 changed · 1 removed',
      '1 of your edits is now published.',
      '1 of your edits differs from a newer value. See My Edits.',
      '1 of your edits is of a place that was removed.',
    ].join(' ')
  );
  expect(screen.getByText(next.manifest.version)).toBeVisible();
});

it('lists the remaining places after an update removes every match', async () => {
  const smallerDataset = reviseDataset(TOWN, 'DELETE FROM places WHERE rowid > 100');
  renderApp('/?subtypes=school', { fetch: hostOf(smallerDataset) });
  await screen.findAllByText(/School · Ward/);
  fireEvent.press(screen.getByLabelText('Settings'));
  await press('button', 'Check for updates');
  await screen.findByText('Places updated');

  fireEvent.press(screen.getByLabelText('Map'));
  expect(await screen.findByText('100 places')).toBeOnTheScreen();
});

it('holds an update on mobile data until it is told to go on', async () => {
  const connection = async () => ({ online: true, wifi: false });
  renderApp('/settings', { fetch: hostOf(NEXT), network: { connection, watch: () => () => {} } });
  await press('button', 'Check for updates');
  expect(await screen.findByText(/is waiting for Wi-Fi/)).toBeVisible();
  await press('button', 'Download now');
  expect(await screen.findByText('Places updated')).toBeVisible();
});

it('updates by itself, a while after launch', async () => {
  const { fetch } = renderApp('/settings', { fetch: hostOf(NEXT) });
  await screen.findByText(TOWN.manifest.version);
  expect(fetch).not.toHaveBeenCalled();
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(await screen.findByText('Places updated')).toBeVisible();
});

it.each([
  ['installs', NEXT.bytes, 'Places updated', NEXT],
  ['carries on when it cannot install', TOWN.bytes, 'Update failed, try later', TOWN],
])("%s a new release's dataset", async (_, bytes, message, kept) => {
  const { services } = await launch();
  renderApp('/settings', { ...services, ...shipping({ ...NEXT, bytes }) });
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByText(kept.manifest.version)).toBeVisible();
  expect(services.fetch).not.toHaveBeenCalled();
});

it('dates the data by the source of most places, not by the build or the newest file', async () => {
  const sources = JSON.stringify([
    { file: 'police.geojson', date: '2023-06-17', placeCount: 69 },
    { file: 'survey.geojson', date: '2018-07-23', placeCount: 4486 },
  ]);
  const sql = `UPDATE dataset_meta
    SET sources = '${sources}', profile = json_set(profile, '$.fictional', json('false'))`;
  renderApp('/settings', shipping(reviseDataset(TOWN, sql)));
  expect(await screen.findByText('Most of this data is from Jul 2018')).toBeVisible();
  expect(screen.getByText(/over 8 years ago/)).toBeVisible();
  await press('button', /Sources/);
  expect(screen.getByText('17 Jun 2023 · 69 places')).toBeOnTheScreen();
});

it('keeps each choice', async () => {
  const services = renderApp('/settings');
  await press('switch', /Wi-Fi only/);
  await press('switch', /Work out routes on this phone/);
  await press('radio', 'Miles');
  expect(settingsStoreOf(services).getState()).toMatchObject({
    wifiOnly: false,
    routeOnPhone: true,
    units: 'imperial',
  });
});
