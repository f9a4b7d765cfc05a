import { useEffect, useMemo, useState } from 'react';

import type { Block } from '../../domain/records';
import { indexById } from '../../domain/tripDocument';
import { durations } from '../../theme';

interface DisplayedBlocks {
  displayedBlocks: Block[];
  /** The blocks that the latest change added. */
  enteringBlocks: Block[];
  /** The displayed blocks that have left `blocks`. */
  exitingBlocks: Block[];
}

const NO_BLOCKS: Block[] = [];

/** Follows `blocks`, but not while `isFrozen`, and only after removed rows have faded out. */
export function useDisplayedBlocks(blocks: Block[], isFrozen: boolean): DisplayedBlocks {
  const [displayedBlocks, setDisplayedBlocks] = useState(blocks);
  const [enteringBlocks, setEnteringBlocks] = useState(NO_BLOCKS);
  const exitingBlocks = useMemo(
    () => (isFrozen ? NO_BLOCKS : subtractBlocks(displayedBlocks, blocks)),
    [blocks, displayedBlocks, isFrozen],
  );

  if (!isFrozen && exitingBlocks.length === 0 && displayedBlocks !== blocks) {
    setDisplayedBlocks(blocks);
    setEnteringBlocks(subtractBlocks(blocks, displayedBlocks));
  }

  useEffect(() => {
    if (exitingBlocks.length === 0) {
      return;
    }
    const timer = setTimeout(
      () => setDisplayedBlocks(current => subtractBlocks(current, exitingBlocks)),
      durations.normal,
    );
    return () => clearTimeout(timer);
  }, [exitingBlocks]);

  return { displayedBlocks, enteringBlocks, exitingBlocks };
}

/** An empty result is always the same array, so it invalidates no memo. */
function subtractBlocks(blocks: Block[], excludedBlocks: Block[]): Block[] {
  const excludedById = indexById(excludedBlocks);
  const difference = blocks.filter(block => !excludedById.has(block.id));
  return difference.length > 0 ? difference : NO_BLOCKS;
}
