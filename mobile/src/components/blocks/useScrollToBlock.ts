import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Block } from '../../domain/records';

/** Gives new rows time to be measured. */
const SCROLL_DELAY_MS = 60;
const HIGHLIGHT_MS = 1600;
/** Keeps the end of the previous row in view, in points. */
const VIEW_OFFSET = 140;

interface ScrollRequest {
  blockId: string;
  isComplete: boolean;
}

interface BlockScroller {
  highlightedBlockId: string | undefined;
  scrollToBlock: (blockId: string) => void;
  listProps: { ref: RefObject<FlatList<Block> | null> } & Pick<
    FlatListProps<Block>,
    'onScrollToIndexFailed' | 'onScrollBeginDrag'
  >;
}

/** Scrolls a list of `blocks` to a row and highlights it briefly, once its screen is focused. */
export function useScrollToBlock(blocks: Block[]): BlockScroller {
  const list = useRef<FlatList<Block>>(null);
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const [request, setRequest] = useState<ScrollRequest | null>(null);

  const scrollToBlock = useCallback(
    (blockId: string) => setRequest({ blockId, isComplete: false }),
    [],
  );

  const attemptScroll = useEffectEvent((blockId: string) => {
    setRequest({ blockId, isComplete: true });
    const index = blocks.findIndex(block => block.id === blockId);
    if (index >= 0) {
      list.current?.scrollToIndex({ index, viewOffset: VIEW_OFFSET, animated: !isMotionReduced });
    }
  });

  useEffect(() => {
    if (!request || !isFocused) {
      return;
    }
    const timer = request.isComplete
      ? setTimeout(() => setRequest(null), HIGHLIGHT_MS)
      : setTimeout(() => attemptScroll(request.blockId), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request, isFocused]);

  return {
    highlightedBlockId: request?.blockId,
    scrollToBlock,
    listProps: {
      ref: list,
      // Rows vary in height, so a distant row has no offset until those before it have rendered.
      onScrollToIndexFailed: ({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setRequest(current => current && { ...current, isComplete: false });
      },
      onScrollBeginDrag: () => setRequest(null),
    },
  };
}
