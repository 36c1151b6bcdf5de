import { fireEvent, screen } from 'expo-router/testing-library';

import { MAIN_HOSPITAL } from '../../../../dev/practice-town/landmarks';
import { renderApp } from '../../../../test/app/render-app';

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const openForm = () => renderApp(`/edit?id=${MAIN_HOSPITAL.id}`);

it('reads hours back, shows a passed limit at once, and asks before leaving', async () => {
  openForm();
  await type('Opening hours', 'Su-Fr 10:00-16:30');
  expect(await screen.findByText('Sun–Fri 10 am – 4:30 pm\nSat closed')).toBeVisible();
  await type('Opening hours', '7-8');
  expect(await screen.findByText(/cannot tell from this/)).toBeVisible();
  await type('Note', 'n'.repeat(256));
  expect(await screen.findByText('Use at most 255 characters.')).toBeVisible();
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves a service that was only typed, and marks nothing when the export fails', async () => {
  const shareFile = jest.mocked(openForm().sharing.shareFile);
  await type('Another service', 'Dialysis');
  await press('Save');
  await screen.findByText('locally edited');
  await press('Back');
  fireEvent.press(await screen.findByLabelText('My Edits'));
  expect(await screen.findByText(/, Dialysis$/)).toBeVisible();

  shareFile.mockRejectedValueOnce(new Error('No space'));
  await press('Export edits');
  expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeVisible();

  await screen.findByRole('button', { name: 'Export edits', disabled: false });
  await press('Export edits');
  expect(await screen.findByText('Exported')).toBeVisible();
  expect(shareFile.mock.lastCall?.[0].text).toContain('"Dialysis"');
});
