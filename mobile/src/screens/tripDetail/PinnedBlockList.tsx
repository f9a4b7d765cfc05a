import { memo, useMemo } from 'react';
import { FlatList } from 'react-native';

import { PinnedBlockCard } from '../../components/blocks';
import { listNumberedDays } from '../../domain/dayDescriptions';
import { listPinnedBlocks } from '../../domain/ordering';
import type { Day } from '../../domain/records';
import { useTripSelector } from '../../hooks/useTripSelector';

interface PinnedBlockListProps {
  tripId: string;
  days: Day[];
}

/** A nested list: it scrolls with the list around it, and renders the cards near its viewport. */
export const PinnedBlockList = memo(function PinnedBlockList({
  tripId,
  days,
}: PinnedBlockListProps) {
  const blocks = useTripSelector(tripId, listPinnedBlocks);
  const numberedDays = useMemo(() => listNumberedDays(days), [days]);
  return (
    <FlatList
      data={blocks}
      initialNumToRender={5}
      windowSize={5}
      renderItem={({ item: block }) => {
        const day = numberedDays.find(({ id }) => id === block.dayId);
        return day ? <PinnedBlockCard block={block} day={day} /> : null;
      }}
    />
  );
});
