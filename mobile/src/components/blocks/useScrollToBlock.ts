import { useNavigation } from '@react-navigation/native';
import { type RefObject, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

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
  listProps: { ref: RefObject<FlatList<string> | null> } & Pick<
    FlatListProps<string>,
    'onScrollToIndexFailed' | 'onScrollBeginDrag'
  >;
}

/** Scrolls a list of `blockIds` to a row and highlights it briefly, once its screen is focused. */
export function useScrollToBlock(blockIds: string[]): BlockScroller {
  const list = useRef<FlatList<string>>(null);
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigation();
  const [request, setRequest] = useState<ScrollRequest | null>(null);

  const scrollToBlock = useCallback(
    (blockId: string) => setRequest({ blockId, isComplete: false }),
    [],
  );

  const attemptScroll = useEffectEvent((blockId: string) => {
    setRequest({ blockId, isComplete: true });
    const index = blockIds.indexOf(blockId);
    if (index >= 0) {
      list.current?.scrollToIndex({ index, viewOffset: VIEW_OFFSET, animated: !isMotionReduced });
    }
  });

  useEffect(() => {
    if (!request || !navigation.isFocused()) {
      return;
    }
    const timer = request.isComplete
      ? setTimeout(() => setRequest(null), HIGHLIGHT_MS)
      : setTimeout(() => attemptScroll(request.blockId), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request, navigation]);

  // Unlike `useIsFocused`, this renders the list only if a request is waiting.
  useEffect(
    () => navigation.addListener('focus', () => setRequest(current => current && { ...current })),
    [navigation],
  );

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
