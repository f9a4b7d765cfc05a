import { act, screen, waitFor } from '@testing-library/react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';

import { buildTrip, NOW, TRIP_ID } from '../../../test/builders';
import { buildTextBlocks, FIRST_DAY_ID } from '../../../test/dayBuilders';
import { pressButton, typeText } from '../../../test/render';
import { finishAnimations, renderDay } from '../../../test/renderDay';
import { createTombstone } from '../../domain/edits/newRecords';
import type { BlockKind } from '../../domain/payloads';

async function openEditor(kind: BlockKind) {
  const runtime = await renderDay();
  await pressButton(`Add ${kind}`);
  return runtime;
}

describe('the text editor', () => {
  it.each([
    ['leading spaces and blank lines', '  Indented\n\nParagraph'],
    ['5,000 emoji', '🚆'.repeat(5000)],
  ])('saves %s unchanged', async (_description, body) => {
    const { listStoredBlocks } = await openEditor('text');
    await typeText('Note', body);

    await pressButton('Save');

    expect(listStoredBlocks()).toMatchObject([{ payload: { body } }]);
  });

  it.each([
    ['Write something first', ' \n'],
    ['Use 5,000 characters or fewer', 'a'.repeat(5001)],
  ])('says "%s" and keeps the input', async (message, body) => {
    await openEditor('text');
    await typeText('Note', body);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveProp('value', body);
  });

  it('asks before a swipe discards typed text', async () => {
    await openEditor('text');
    await typeText('Note', 'A paragraph');
    await finishAnimations();

    const sheetGesture = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);
    const nativeEvent = { state: State.END, translationY: 800, velocityY: 2000 };
    await act(async () => sheetGesture?.props.onHandlerStateChange({ nativeEvent }));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the link editor', () => {
  it('adds https:// and removes spaces', async () => {
    const { listStoredBlocks } = await openEditor('link');
    await typeText('Web address', ' Example.com/a ');

    await pressButton('Save');

    expect(listStoredBlocks()).toMatchObject([
      { payload: { url: 'https://Example.com/a', title: null } },
    ]);
  });

  it.each(['javascript:alert(1)', 'ftp://x', ''])('refuses %j', async address => {
    await openEditor('link');
    await typeText('Web address', address);

    await pressButton('Save');

    expect(screen.getByText('Use an http or https address')).toBeOnTheScreen();
  });
});

describe('the phone editor', () => {
  it('cleans a number copied from a contact', async () => {
    const { listStoredBlocks } = await openEditor('phone');
    await typeText('Phone number', '\u202D+1\u00A0(202)\u00A0555\u20110142\u202C');

    await pressButton('Save');

    expect(listStoredBlocks()).toMatchObject([{ payload: { number: '+1 (202) 555-0142' } }]);
  });

  it('refuses three digits', async () => {
    await openEditor('phone');
    await typeText('Phone number', '123');

    await pressButton('Save');

    expect(screen.getByText(/^Use 4 to 20 digits/)).toBeOnTheScreen();
  });
});

describe('the time editor', () => {
  async function saveOvernightRange() {
    const runtime = await openEditor('time');
    await typeText('Start time', '22:40');
    await pressButton(/^End/);
    await typeText('End time', '06:15');
    await pressButton('Save');
    return runtime;
  }

  it('refuses an overnight range with a hint', async () => {
    await saveOvernightRange();

    expect(screen.getByText('End must be after start')).toBeOnTheScreen();
    expect(screen.getByText('For an overnight plan, leave the end empty.')).toBeOnTheScreen();
  });

  it('saves once the end is cleared', async () => {
    const { listStoredBlocks } = await saveOvernightRange();

    await pressButton(/^Clear end/);
    await pressButton('Save');

    expect(listStoredBlocks()).toMatchObject([{ payload: { start: '22:40', end: null } }]);
  });

  it('removes the error when the start moves before the end', async () => {
    await saveOvernightRange();

    await pressButton(/^Start/);
    await typeText('Start time', '05:00');

    expect(screen.queryByText('End must be after start')).toBeNull();
  });
});

describe('an open editor', () => {
  async function editFirstBlock() {
    const runtime = await renderDay(buildTextBlocks('Castle', 'Pastries'));
    await pressButton('Castle');
    await typeText('Note', 'Castle at nine');
    const [block] = runtime.listStoredBlocks();
    return { ...runtime, block, tombstones: [createTombstone(block, new Date(NOW))] };
  }

  it('saves into the block that it opened', async () => {
    const { block, listStoredBlocks } = await editFirstBlock();

    await pressButton('Save');

    expect(listStoredBlocks()[0]).toMatchObject({
      id: block.id,
      payload: { body: 'Castle at nine' },
    });
  });

  it('keeps the typed text when a remote edit arrives', async () => {
    const { block, receiveChanges } = await editFirstBlock();

    await receiveChanges({ blocks: [{ ...block, kind: 'text', payload: { body: 'Remote' } }] });

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Castle at nine');
  });

  it.each([
    ['This block was deleted by another member', true],
    ['This block was deleted on another device', false],
  ])('says "%s" if isShared is %s', async (message, isShared) => {
    const { receiveChanges, tombstones } = await editFirstBlock();

    await receiveChanges({ trip: buildTrip({ isShared }), tombstones });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('restores a deleted block at its index with the typed text', async () => {
    const { listStoredBlocks, receiveChanges, tombstones } = await editFirstBlock();
    await receiveChanges({ tombstones });

    await pressButton('Restore as a copy');

    expect(listStoredBlocks().map(block => block.payload)).toEqual([
      { body: 'Castle at nine' },
      { body: 'Pastries' },
    ]);
  });

  it('discards a deleted block without a second question', async () => {
    const { listStoredBlocks, receiveChanges, tombstones } = await editFirstBlock();
    await receiveChanges({ tombstones });

    await pressButton('Discard');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Add text' })).toBeOnTheScreen());
    expect(listStoredBlocks()).toHaveLength(1);
  });
});

describe('the editor of a new block', () => {
  const tombstones = [{ id: FIRST_DAY_ID, deletedAt: NOW, versionVector: {} }];

  async function typeNewBlock() {
    const runtime = await openEditor('text');
    await typeText('Note', 'Castle at nine');
    return runtime;
  }

  it('says that its day was deleted', async () => {
    const { receiveChanges } = await typeNewBlock();

    await receiveChanges({ tombstones });

    expect(screen.getByText(/will be saved to Trip Info/)).toBeOnTheScreen();
  });

  it('saves to Trip Info once its day is deleted', async () => {
    const { listStoredBlocks, receiveChanges } = await typeNewBlock();
    await receiveChanges({ tombstones });

    await pressButton('Save');

    expect(listStoredBlocks(null)).toMatchObject([{ payload: { body: 'Castle at nine' } }]);
  });

  it('keeps the typed text once its trip has left the device', async () => {
    const { tripStore } = await typeNewBlock();
    await act(async () => tripStore.removeTrip(TRIP_ID));

    await pressButton('Save');

    expect(screen.getByText(/Copy any text that you want to keep/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Castle at nine');
  });
});
