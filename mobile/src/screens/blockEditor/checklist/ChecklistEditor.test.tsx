import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { TRIP_ID } from '../../../../test/builders';
import { buildDayBagChecklist } from '../../../../test/dayBuilders';
import { pressButton, typeText } from '../../../../test/render';
import { renderDay, selectBlockAction } from '../../../../test/renderDay';
import { setItemsDone } from '../../../domain/edits/checklistEdits';

async function editDayBag() {
  const checklist = buildDayBagChecklist();
  const runtime = await renderDay([checklist]);
  await selectBlockAction('Day bag', 'Edit');
  await screen.findByLabelText('Item 1');
  return { ...runtime, checklist };
}

function listItemTexts() {
  return screen.getAllByLabelText(/^Item \d+$/).map(input => input.props.value);
}

describe('the checklist editor', () => {
  it('adds the next item on Return', async () => {
    await editDayBag();

    await fireEventAsync(screen.getByLabelText('Item 1'), 'submitEditing');

    expect(listItemTexts()).toEqual(['Tickets', '', 'Sunscreen', 'Water']);
  });

  it('adds an item for each pasted line', async () => {
    await editDayBag();

    await typeText('Item 2', '- Hat\r\n\r\n- Map\r\nSnacks');

    expect(listItemTexts()).toEqual(['Tickets', 'Hat', 'Map', 'Snacks', 'Water']);
  });

  it('removes a blank item on Backspace', async () => {
    await editDayBag();
    await typeText('Item 2', '');

    await fireEventAsync(screen.getByLabelText('Item 2'), 'keyPress', {
      nativeEvent: { key: 'Backspace' },
      preventDefault: jest.fn(),
    });

    expect(listItemTexts()).toEqual(['Tickets', 'Water']);
  });

  it('refuses pasted lines beyond 100 items', async () => {
    await editDayBag();

    await typeText('Item 3', Array(99).fill('Socks').join('\n'));

    expect(await screen.findByText('A checklist holds up to 100 items')).toBeOnTheScreen();
    expect(listItemTexts()).toEqual(['Tickets', 'Sunscreen', 'Water']);
  });

  it('refuses an over-long item without cutting it', async () => {
    await editDayBag();
    await typeText('Item 2', 'a'.repeat(201));

    await pressButton('Save');

    expect(screen.getByText('Use 200 characters or fewer')).toBeOnTheScreen();
    expect(listItemTexts()[1]).toHaveLength(201);
  });

  it('refuses a checklist without a title or an item', async () => {
    await renderDay();
    await pressButton('Add checklist');

    await pressButton('Save');

    expect(screen.getByText('Add a title or an item')).toBeOnTheScreen();
  });

  it('saves the remaining items under their IDs, without blank ones', async () => {
    const { checklist, listStoredBlocks } = await editDayBag();
    const [tickets, , water] = checklist.payload.items;
    await pressButton('Remove item 2');
    await pressButton('Add item');

    await pressButton('Save');

    expect(listStoredBlocks()).toMatchObject([{ payload: { items: [tickets, water] } }]);
  });

  it('keeps a check that was made while it was open', async () => {
    const { checklist, tripStore } = await editDayBag();
    await typeText('Item 3', 'Cold water');
    const checkWater = setItemsDone(checklist.id, [checklist.payload.items[2].id], true);
    await act(async () => tripStore.editTrip(TRIP_ID, checkWater));

    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Cold water' })).toBeChecked();
  });
});
