import { useEffect, useMemo, useState } from 'react';

import { listBlocks } from '../../domain/ordering';
import type { Block } from '../../domain/records';
import { findBlock } from '../../domain/tripDocument';
import { useTripSelector } from '../../hooks/useTripSelector';
import { durations } from '../../theme';

interface DisplayedIds {
  displayedIds: string[];
  /** The blocks that the latest change added. */
  enteringIds: string[];
  /** The displayed blocks that have left the day. */
  exitingIds: string[];
}

const NO_IDS: string[] = [];

/**
 * Follows the order of a day's blocks, but not while `isFrozen`, and only after removed rows have
 * faded out. An edit of a block's content changes nothing here.
 */
export function useDisplayedIds(
  tripId: string,
  dayId: string | null,
  isFrozen: boolean,
): DisplayedIds {
  const blockIds =
    useTripSelector(tripId, document => listBlocks(document, dayId).map(({ id }) => id)) ?? NO_IDS;
  const [displayedIds, setDisplayedIds] = useState(blockIds);
  const [enteringIds, setEnteringIds] = useState(NO_IDS);
  const exitingIds = useMemo(
    () => (isFrozen ? NO_IDS : subtractIds(displayedIds, blockIds)),
    [blockIds, displayedIds, isFrozen],
  );

  if (!isFrozen && exitingIds.length === 0 && displayedIds !== blockIds) {
    setDisplayedIds(blockIds);
    setEnteringIds(subtractIds(blockIds, displayedIds));
  }

  useEffect(() => {
    if (exitingIds.length === 0) {
      return;
    }
    const timer = setTimeout(
      () => setDisplayedIds(current => subtractIds(current, exitingIds)),
      durations.normal,
    );
    return () => clearTimeout(timer);
  }, [exitingIds]);

  return { displayedIds, enteringIds, exitingIds };
}

/** Follows one block, and keeps its last version once it is deleted, so its row can fade out. */
export function useDisplayedBlock(tripId: string, blockId: string): Block | undefined {
  const block = useTripSelector(tripId, document => findBlock(document, blockId));
  const [lastVersion, setLastVersion] = useState(block);
  if (block && block !== lastVersion) {
    setLastVersion(block);
  }
  return lastVersion;
}

/** An empty result is always the same array, so it invalidates no memo. */
function subtractIds(ids: string[], excludedIds: string[]): string[] {
  const excludedIdSet = new Set(excludedIds);
  const difference = ids.filter(id => !excludedIdSet.has(id));
  return difference.length > 0 ? difference : NO_IDS;
}
