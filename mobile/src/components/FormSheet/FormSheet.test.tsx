import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp, typeText } from '../../../test/render';

async function openForm() {
  const runtime = await renderApp();
  await pressButton('New trip');
  return runtime;
}

describe('a form sheet', () => {
  it('closes an unchanged form without asking', async () => {
    await openForm();

    await pressButton('Close');

    expect(await screen.findByText('No trips yet')).toBeVisible();
  });

  it('keeps the typed text when the user chooses to keep editing', async () => {
    await openForm();
    await typeText('Title', 'Lisbon');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lisbon');
  });

  it('closes a changed form when the user chooses to discard it', async () => {
    await openForm();
    await typeText('Title', 'Lisbon');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('No trips yet')).toBeVisible();
  });

  it('saves once on a double tap', async () => {
    const { tripStore } = await openForm();
    await typeText('Title', 'Lisbon');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
    expect(tripStore.listDocuments()).toHaveLength(1);
  });
});
