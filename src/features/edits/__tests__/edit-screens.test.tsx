import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MAIN_HOSPITAL } from '../../../../dev/practice-town/landmarks';
import { renderApp } from '../../../../test/app/render-app';

const renderForm = () => renderApp(`/edit?id=${MAIN_HOSPITAL.id}`);

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function saveServiceAndOpenMyEdits(service) {
  await typeText('Another service', service);
  await pressButton('Save');
  await screen.findByText('locally edited');
  await pressButton('Back');
  fireEvent.press(await screen.findByLabelText('My Edits'));
}

describe('Edit Place', () => {
  it('describes valid opening hours', async () => {
    renderForm();
    await typeText('Opening hours', 'Su-Fr 10:00-16:30');
    expect(await screen.findByText('Sun–Fri 10 am – 4:30 pm\nSat closed')).toBeVisible();
  });

  it('flags ambiguous opening hours', async () => {
    renderForm();
    await typeText('Opening hours', '7-8');
    expect(await screen.findByText(/cannot tell from this/)).toBeVisible();
  });

  it('shows a length error before Save is pressed', async () => {
    renderForm();
    await typeText('Note', 'n'.repeat(256));
    expect(await screen.findByText('Use at most 255 characters.')).toBeVisible();
  });

  it('asks for confirmation before discarding changes', async () => {
    renderForm();
    await typeText('Note', 'Side gate');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves a service that was typed but not added', async () => {
    renderForm();
    await saveServiceAndOpenMyEdits('Dialysis');
    expect(await screen.findByText(/, Dialysis$/)).toBeVisible();
  });
});

describe('Export edits', () => {
  it('shares the edit and marks it as exported', async () => {
    const { shareFile } = renderForm().sharing;
    await saveServiceAndOpenMyEdits('Dialysis');
    await pressButton('Export edits');
    expect(await screen.findByText('Exported')).toBeVisible();
    expect(shareFile.mock.lastCall[0].text).toContain('"Dialysis"');
  });

  it('leaves the edit pending when sharing fails', async () => {
    renderForm().sharing.shareFile.mockRejectedValue(new Error('ENOSPC'));
    await saveServiceAndOpenMyEdits('Dialysis');
    await pressButton('Export edits');
    expect(await screen.findByText(/could not be exported/)).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeVisible();
    expect(
      await screen.findByRole('button', { name: 'Export edits', disabled: false })
    ).toBeVisible();
  });
});
