import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type {
  ReorderableListProps,
  ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE, spacing } from '../../theme';

/** Well past the end of the list's drop animation. */
const DROP_TIMEOUT_MS = 600;

type Move = ReorderableListReorderEvent;

interface BlockDrag {
  /** True from the lift until the row has settled. */
  isDragging: boolean;
  isTouchActive: SharedValue<boolean>;
  /** Part of each row's key. It changes when the rows have to lose their drag offsets. */
  rowGeneration: number;
  /** How many times `countScrollStep` was called during the current drag. */
  scrollStepCount: number;
  countScrollStep: () => void;
  listProps: Pick<
    ReorderableListProps<string>,
    'panGesture' | 'onDragStart' | 'onDragEnd' | 'onReorder'
  >;
}

/** Tracks a drag in a reorderable list, and calls `onDrop` once if it moved a row. */
export function useBlockDrag(onDrop: (move: Move) => void): BlockDrag {
  const [isLifted, setIsLifted] = useState(false);
  const [pendingMove, setPendingMove] = useState<Move | null>(null);
  const [rowGeneration, setRowGeneration] = useState(0);
  const [scrollStepCount, setScrollStepCount] = useState(0);
  const isDropExpected = useRef(false);
  const isTouchActive = useSharedValue(false);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        // Beyond the handles, the gesture would cancel taps that slip and the pans of a map.
        .hitSlop({ left: 0, width: spacing.lg + MIN_TOUCH_SIZE })
        // A horizontal swipe is left to the navigator's back gesture.
        .activeOffsetY([-4, 4])
        .failOffsetX([-24, 24])
        .onTouchesDown(() => isTouchActive.set(true))
        .onTouchesUp(() => isTouchActive.set(false))
        .onTouchesCancelled(() => isTouchActive.set(false)),
    [isTouchActive],
  );

  const countScrollStep = useCallback(() => {
    if (isDropExpected.current) {
      setScrollStepCount(count => count + 1);
    }
  }, []);

  const liftRow = useCallback(() => {
    isDropExpected.current = true;
    setScrollStepCount(0);
    setIsLifted(true);
    void impactAsync(ImpactFeedbackStyle.Medium);
  }, []);

  const releaseRow = useCallback((move: Move) => {
    isDropExpected.current = move.from !== move.to;
    setIsLifted(false);
    setPendingMove(isDropExpected.current ? move : null);
  }, []);

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(liftRow);
  }, [liftRow]);

  const onDragEnd = useCallback(
    (move: Move) => {
      'worklet';
      scheduleOnRN(releaseRow, move);
    },
    [releaseRow],
  );

  function completeDrop(move: Move): void {
    if (isDropExpected.current) {
      isDropExpected.current = false;
      onDrop(move);
    }
    setPendingMove(null);
  }

  // The list skips `onReorder`, and leaves its rows translated, if a row is released exactly at
  // its new offset.
  const completeSkippedDrop = useEffectEvent((move: Move) => {
    completeDrop(move);
    setRowGeneration(rowGeneration + 1);
  });

  useEffect(() => {
    if (!pendingMove) {
      return;
    }
    const timer = setTimeout(() => completeSkippedDrop(pendingMove), DROP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingMove]);

  return {
    isDragging: isLifted || pendingMove !== null,
    isTouchActive,
    rowGeneration,
    scrollStepCount,
    countScrollStep,
    listProps: { panGesture, onDragStart, onDragEnd, onReorder: completeDrop },
  };
}
