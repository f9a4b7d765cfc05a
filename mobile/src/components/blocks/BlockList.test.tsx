import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { buildBlock, NOW, TRIP_ID } from '../../../test/builders';
import {
  buildDayBagChecklist,
  buildDayDocument,
  buildNumberedBlocks,
  buildTextBlocks,
  FIRST_DAY_ID,
} from '../../../test/dayBuilders';
import { renderComponent } from '../../../test/render';
import { finishAnimations, renderDay } from '../../../test/renderDay';
import { addBlock } from '../../domain/edits/blockEdits';
import { createTombstone } from '../../domain/edits/newRecords';
import { BlockList } from './BlockList';
import * as blockViewModule from './BlockView';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const remoteBlock = buildBlock('text', {
  dayId: FIRST_DAY_ID,
  sortIndex: 500,
  deviceId: 'other-device',
  payload: { body: 'Remote' },
});

function listRowTitles() {
  return screen
    .queryAllByLabelText(/^Reorder /)
    .map(handle => handle.props.accessibilityLabel.replace('Reorder ', ''));
}

function getListProps() {
  return screen.UNSAFE_getAllByType(ReorderableList).at(-1)?.props;
}

/** The drag gesture runs on the UI thread, so tests call what the list calls. */
function emitListEvent(name: 'onDragStart' | 'onDragEnd' | 'onReorder', event: object) {
  return act(async () => {
    getListProps()[name](event);
    await jest.advanceTimersByTimeAsync(0);
  });
}

function spyOnScroll() {
  return jest.spyOn(FlatList.prototype, 'scrollToIndex').mockClear().mockImplementation();
}

describe('BlockList', () => {
  it('mounts only the first rows of a day of 200 blocks', async () => {
    await renderDay(buildNumberedBlocks(200));

    expect(listRowTitles()).toHaveLength(7);
  });

  it('re-renders one row when an item is checked', async () => {
    const checklist = buildDayBagChecklist();
    const renderView = jest.spyOn(blockViewModule, 'BlockView');
    await renderDay([checklist, ...buildNumberedBlocks(199)]);
    renderView.mockClear();

    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Water' }));

    expect(screen.getByRole('checkbox', { name: 'Water' })).toBeChecked();
    expect(renderView.mock.calls.map(([{ block }]) => block.id)).toEqual([checklist.id]);
  });

  it('does not re-render the list when an item is checked', async () => {
    await renderDay([buildDayBagChecklist()]);
    const initialProps = getListProps();

    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Water' }));

    expect(getListProps()).toBe(initialProps);
  });

  it.each([
    ['moveUp', 'B', ['B', 'A', 'C']],
    ['moveDown', 'B', ['A', 'C', 'B']],
    ['moveUp', 'A', ['A', 'B', 'C']],
    ['moveDown', 'C', ['A', 'B', 'C']],
  ])('applies the screen reader action %s to %s', async (actionName, title, expectedTitles) => {
    await renderDay(buildTextBlocks('A', 'B', 'C'));

    await fireEventAsync(screen.getByLabelText(`Reorder ${title}`), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  it('replaces a deleted row with one that arrived in the same change', async () => {
    const blocks = buildTextBlocks('A', 'B');
    const { receiveChanges } = await renderDay(blocks);

    await receiveChanges({
      blocks: [remoteBlock],
      tombstones: [createTombstone(blocks[0], new Date(NOW))],
    });

    await waitFor(() => expect(listRowTitles()).toEqual(['Remote', 'B']));
  });
});

describe('a drag', () => {
  it('starts from the handle with a haptic', async () => {
    await renderDay(buildTextBlocks('A'));
    jest.mocked(impactAsync).mockClear();

    getListProps().panGesture.handlers.onTouchesDown();
    await fireEventAsync(screen.getByLabelText('Reorder A'), 'pressIn');
    await finishAnimations();

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('does not start if the touch ended before its press arrived', async () => {
    await renderDay(buildTextBlocks('A'));
    jest.mocked(impactAsync).mockClear();
    getListProps().panGesture.handlers.onTouchesDown();
    getListProps().panGesture.handlers.onTouchesUp();

    await fireEventAsync(screen.getByLabelText('Reorder A'), 'pressIn');
    await finishAnimations();

    expect(impactAsync).not.toHaveBeenCalled();
  });

  it('holds back remote changes', async () => {
    const blocks = buildTextBlocks('A', 'B');
    const { receiveChanges } = await renderDay(blocks);
    await emitListEvent('onDragStart', { index: 1 });

    await receiveChanges({
      blocks: [remoteBlock],
      tombstones: [createTombstone(blocks[0], new Date(NOW))],
    });
    await finishAnimations();

    expect(listRowTitles()).toEqual(['A', 'B']);
  });

  it('moves the lifted block although a remote block arrived above it', async () => {
    const { receiveChanges } = await renderDay(buildTextBlocks('A', 'B'));
    await emitListEvent('onDragStart', { index: 1 });
    await receiveChanges({ blocks: [remoteBlock] });

    await emitListEvent('onDragEnd', { from: 1, to: 0 });
    await emitListEvent('onReorder', { from: 1, to: 0 });
    await finishAnimations();

    expect(listRowTitles()).toEqual(['B', 'A', 'Remote']);
  });

  it('is stored if the list never calls onReorder', async () => {
    await renderDay(buildTextBlocks('A', 'B'));
    await emitListEvent('onDragStart', { index: 1 });

    await emitListEvent('onDragEnd', { from: 1, to: 0 });
    await finishAnimations();

    expect(listRowTitles()).toEqual(['B', 'A']);
  });

  it('is stored once if the list calls onReorder late', async () => {
    await renderDay(buildTextBlocks('A', 'B'));
    await emitListEvent('onDragStart', { index: 1 });
    await emitListEvent('onDragEnd', { from: 1, to: 0 });
    await finishAnimations();

    await emitListEvent('onReorder', { from: 1, to: 0 });

    expect(listRowTitles()).toEqual(['B', 'A']);
  });
});

describe('scrolling', () => {
  it('goes to scrollToBlockId', async () => {
    const scrollToIndex = spyOnScroll();
    const document = buildDayDocument(buildNumberedBlocks(50));

    await renderComponent(
      <BlockList
        tripId={document.trip.id}
        dayId={FIRST_DAY_ID}
        scrollToBlockId={document.blocks[40].id}
      />,
      { documents: [document] },
    );
    await finishAnimations();

    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 40 }));
  });

  it('goes to a block that this device added', async () => {
    const scrollToIndex = spyOnScroll();
    const { tripStore } = await renderDay(buildTextBlocks('A', 'B'));

    await act(async () => tripStore.editTrip(TRIP_ID, addBlock(FIRST_DAY_ID, buildBlock('text'))));
    await finishAnimations();

    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 2 }));
  });

  it('ignores a block that another device added', async () => {
    const scrollToIndex = spyOnScroll();
    const { receiveChanges } = await renderDay(buildTextBlocks('A', 'B'));

    await receiveChanges({ blocks: [remoteBlock] });
    await finishAnimations();

    expect(scrollToIndex).not.toHaveBeenCalled();
  });
});
