import { type ReactElement, useCallback, useEffect, useMemo } from 'react';
import { type ListRenderItem, StyleSheet } from 'react-native';
import { LinearTransition, type ScrollHandlerProcessed } from 'react-native-reanimated';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { reorderBlocks } from '../../domain/edits/blockPositionEdits';
import { listBlocks } from '../../domain/ordering';
import type { Block } from '../../domain/records';
import type { TripDocument } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripEditor } from '../../hooks/useTripEditor';
import { durations } from '../../theme';
import { BlockRow } from './BlockRow';
import { useBlockDrag } from './useBlockDrag';
import { useDisplayedBlocks } from './useDisplayedBlocks';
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
  document: TripDocument;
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
  document,
  dayId,
  scrollToBlockId,
  upNextBlockId,
  header,
  footer,
  emptyState,
  onScroll,
}: BlockListProps) {
  const { deviceId } = useRuntime().tripStore;
  const editTrip = useTripEditor(document.trip.id);
  const blocks = useMemo(() => listBlocks(document, dayId), [document, dayId]);
  const drag = useBlockDrag(({ from, to }) => {
    const orderedIds = reorderItems(displayedBlocks, from, to).map(block => block.id);
    editTrip(reorderBlocks(dayId, orderedIds));
  });
  const { displayedBlocks, enteringBlocks, exitingBlocks } = useDisplayedBlocks(
    blocks,
    drag.isDragging,
  );
  const layout = useListLayout(displayedBlocks, { onScroll, onScrollStep: drag.countScrollStep });
  const { scrollToBlock, highlightedBlockId, ...scroller } = useScrollToBlock(displayedBlocks);

  useEffect(() => {
    if (scrollToBlockId) {
      scrollToBlock(scrollToBlockId);
    }
  }, [scrollToBlock, scrollToBlockId]);

  // Another member's new block never moves the list.
  const addedBlockId = enteringBlocks.find(block => block.deviceId === deviceId)?.id;
  useEffect(() => {
    if (addedBlockId) {
      scrollToBlock(addedBlockId);
    }
  }, [scrollToBlock, addedBlockId]);

  const { rowGeneration, isTouchActive } = drag;
  const getRowKey = useCallback((block: Block) => `${block.id}:${rowGeneration}`, [rowGeneration]);

  const renderRow = useCallback<ListRenderItem<Block>>(
    ({ item: block }) => (
      <BlockRow
        block={block}
        isEntering={enteringBlocks.includes(block)}
        isExiting={exitingBlocks.includes(block)}
        isUpNext={block.id === upNextBlockId}
        isHighlighted={block.id === highlightedBlockId}
        isTouchActive={isTouchActive}
      />
    ),
    [enteringBlocks, exitingBlocks, highlightedBlockId, isTouchActive, upNextBlockId],
  );

  return (
    <LayoutListenersContext value={layout.listeners}>
      <ReorderableList
        testID="block-list"
        data={displayedBlocks}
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
