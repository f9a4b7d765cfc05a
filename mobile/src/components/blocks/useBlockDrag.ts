import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type {
  ReorderableListProps,
  ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { Block } from '../../domain/records';

/** Well past the end of the list's drop animation. */
const DROP_TIMEOUT_MS = 600;

type Move = ReorderableListReorderEvent;

interface BlockDrag {
  /** True from the lift until the row has settled. */
  isDragging: boolean;
  /** Part of each row's key. It changes when the rows have to lose their drag offsets. */
  rowGeneration: number;
  listProps: Pick<ReorderableListProps<Block>, 'onDragStart' | 'onDragEnd' | 'onReorder'>;
}

/** Tracks a drag in a reorderable list, and calls `onDrop` once if it moved a row. */
export function useBlockDrag(onDrop: (move: Move) => void): BlockDrag {
  const [isLifted, setIsLifted] = useState(false);
  const [pendingMove, setPendingMove] = useState<Move | null>(null);
  const [rowGeneration, setRowGeneration] = useState(0);
  const isDropStored = useRef(false);

  const liftRow = useCallback(() => {
    isDropStored.current = false;
    setIsLifted(true);
    void impactAsync(ImpactFeedbackStyle.Medium);
  }, []);

  const releaseRow = useCallback((move: Move) => {
    setIsLifted(false);
    setPendingMove(move.from === move.to ? null : move);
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
    if (!isDropStored.current) {
      isDropStored.current = true;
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
    rowGeneration,
    listProps: { onDragStart, onDragEnd, onReorder: completeDrop },
  };
}
