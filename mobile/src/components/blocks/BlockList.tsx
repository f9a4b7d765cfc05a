import { type ReactElement, useCallback, useEffect } from 'react';
import { type ListRenderItem, StyleSheet } from 'react-native';
import { LinearTransition, type ScrollHandlerProcessed } from 'react-native-reanimated';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { reorderBlocks } from '../../domain/edits/blockPositionEdits';
import { findBlock } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripEditor } from '../../hooks/useTripEditor';
import { durations } from '../../theme';
import { BlockRow } from './BlockRow';
import { useBlockDrag } from './useBlockDrag';
import { useDisplayedIds } from './useDisplayedBlocks';
import { LayoutListenersContext, useListLayout } from './useListLayout';
import { useScrollToBlock } from './useScrollToBlock';

/** Enough of the shortest rows to fill a screen. */
const INITIAL_ROW_COUNT = 7;
/** The mounted rows span this many screens. */
const WINDOW_SIZE = 5;
/** The share of the list's height, at each end, in which a dragged row scrolls it. */
const AUTOSCROLL_THRESHOLD = 0.18;
const ROW_TRANSITION = LinearTransition.duration(durations.slow);
/** Keeps unchanged cells from re-rendering with the list. FlatList's types omit this prop. */
const MEMOIZED_CELL_PROPS = { strictMode: true };
const DRAGGED_CELL_STYLE = { opacity: 1 };

interface BlockListProps {
  tripId: string;
  /** `null` lists Trip Info's own blocks. To switch lists, change the `key` too. */
  dayId: string | null;
  scrollToBlockId?: string;
  upNextBlockId?: string;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onScroll?: ScrollHandlerProcessed;
}

/** The reorderable, virtualized blocks of a day or of Trip Info. */
export function BlockList({
  tripId,
  dayId,
  scrollToBlockId,
  upNextBlockId,
  header,
  footer,
  emptyState,
  onScroll,
}: BlockListProps) {
  const { tripStore } = useRuntime();
  const editTrip = useTripEditor(tripId);
  const drag = useBlockDrag(({ from, to }) => {
    editTrip(reorderBlocks(dayId, reorderItems(displayedIds, from, to)));
  });
  const { displayedIds, enteringIds, exitingIds } = useDisplayedIds(tripId, dayId, drag.isDragging);
  const layout = useListLayout(displayedIds, { onScroll, onScrollStep: drag.countScrollStep });
  const { scrollToBlock, highlightedBlockId, ...scroller } = useScrollToBlock(displayedIds);

  useEffect(() => {
    if (scrollToBlockId) {
      scrollToBlock(scrollToBlockId);
    }
  }, [scrollToBlock, scrollToBlockId]);

  // Another member's new block never moves the list.
  useEffect(() => {
    const document = tripStore.getDocument(tripId);
    const addedBlockId = enteringIds.find(
      id => document && findBlock(document, id)?.deviceId === tripStore.deviceId,
    );
    if (addedBlockId) {
      scrollToBlock(addedBlockId);
    }
  }, [enteringIds, scrollToBlock, tripId, tripStore]);

  const { rowGeneration, isTouchActive } = drag;
  const getRowKey = useCallback(
    (blockId: string) => `${blockId}:${rowGeneration}`,
    [rowGeneration],
  );

  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item: blockId }) => (
      <BlockRow
        tripId={tripId}
        blockId={blockId}
        isEntering={enteringIds.includes(blockId)}
        isExiting={exitingIds.includes(blockId)}
        isUpNext={blockId === upNextBlockId}
        isHighlighted={blockId === highlightedBlockId}
        isTouchActive={isTouchActive}
      />
    ),
    [enteringIds, exitingIds, highlightedBlockId, isTouchActive, tripId, upNextBlockId],
  );

  return (
    <LayoutListenersContext value={layout.listeners}>
      <ReorderableList
        testID="block-list"
        data={displayedIds}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={emptyState}
        initialNumToRender={INITIAL_ROW_COUNT}
        // The window grows during autoscroll, which would otherwise unmount the dragged row.
        windowSize={WINDOW_SIZE + (drag.isDragging ? drag.scrollStepCount : 0)}
        autoscrollThreshold={AUTOSCROLL_THRESHOLD}
        shouldUpdateActiveItem
        cellAnimations={DRAGGED_CELL_STYLE}
        animationDuration={durations.normal}
        itemLayoutAnimation={ROW_TRANSITION}
        contentContainerStyle={styles.content}
        {...MEMOIZED_CELL_PROPS}
        {...drag.listProps}
        {...layout.listProps}
        {...scroller.listProps}
      />
    </LayoutListenersContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
