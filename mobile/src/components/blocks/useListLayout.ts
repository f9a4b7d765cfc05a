import { createContext, useCallback, useEffect, useState } from 'react';
import {
  type ScrollHandlerProcessed,
  useAnimatedScrollHandler,
  useComposedEventHandler,
  useSharedValue,
} from 'react-native-reanimated';
import type { ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

/** The scroll distance, in points, after which the listeners are called again. */
export const SCROLL_STEP = 150;

type LayoutListeners = Set<() => void>;

/** The functions that the surrounding list calls when its rows may have moved in the window. */
export const LayoutListenersContext = createContext<LayoutListeners>(new Set());

interface ScrollHandlers {
  onScroll?: ScrollHandlerProcessed;
  /** Called after each SCROLL_STEP of scrolling. */
  onScrollStep: () => void;
}

interface ListLayout {
  listeners: LayoutListeners;
  listProps: Pick<ReorderableListProps<string>, 'onScroll' | 'onContentSizeChange'>;
}

/** Calls `listeners` when a list scrolls, its height changes or its `blockIds` do. */
export function useListLayout(
  blockIds: string[],
  { onScroll, onScrollStep }: ScrollHandlers,
): ListLayout {
  const [listeners] = useState<LayoutListeners>(() => new Set());
  const notifyListeners = useCallback(() => listeners.forEach(listener => listener()), [listeners]);
  const notifiedStep = useSharedValue(0);

  const trackScrollStep = useAnimatedScrollHandler(({ contentOffset }) => {
    const step = Math.round(contentOffset.y / SCROLL_STEP);
    if (step !== notifiedStep.get()) {
      notifiedStep.set(step);
      scheduleOnRN(notifyListeners);
      scheduleOnRN(onScrollStep);
    }
  });
  const handleScroll = useComposedEventHandler([trackScrollStep, onScroll ?? null]);

  useEffect(notifyListeners, [notifyListeners, blockIds]);

  return { listeners, listProps: { onScroll: handleScroll, onContentSizeChange: notifyListeners } };
}
