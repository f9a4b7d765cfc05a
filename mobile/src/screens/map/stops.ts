import { formatDayReference, formatDayTitle, listNumberedDays } from '../../domain/dayDescriptions';
import { formatDistance } from '../../domain/distanceText';
import {
  type DeviceLocale,
  formatCount,
  type Formatter,
  joinMetadata,
} from '../../domain/formatting';
import { formatCoordinates, getDistanceMeters } from '../../domain/geo';
import { listLocationBlocks } from '../../domain/locations';
import type { Payload } from '../../domain/payloads';
import { indexById, type TripDocument } from '../../domain/tripDocument';
import type { RootRoutes } from '../../navigation/routes';

export interface Stop {
  blockId: string;
  /** The 1-based position; absent if the viewer shows one block. */
  number?: number;
  location: Payload<'location'>;
  /** The distance from the previous stop, or else the coordinates. */
  detail: string;
  /** Names the stop's day if the viewer shows the whole trip. */
  dayReference?: string;
}

/** Lists the stops of a block, a day or a trip in order, with a title for them. */
export function describeStops(
  document: TripDocument,
  { dayId, blockId }: RootRoutes['MapViewer'],
  locale: DeviceLocale,
  formatter: Formatter,
): { title: string; stops: Stop[] } {
  const days = indexById(listNumberedDays(document.days));
  const blocks = listLocationBlocks(document, dayId).filter(
    block => !blockId || block.id === blockId,
  );

  const stops = blocks.map(({ id, dayId: stopDayId, payload }, index): Stop => {
    const previous = blocks[index - 1]?.payload;
    const stopDay = days.get(stopDayId ?? '');
    const dayReference = stopDay ? formatDayReference(stopDay, formatter) : 'Trip Info';
    return {
      blockId: id,
      number: blockId ? undefined : index + 1,
      location: payload,
      detail: previous
        ? `${formatDistance(getDistanceMeters(previous, payload), locale)} from ${previous.name}`
        : formatCoordinates(payload),
      dayReference: dayId || blockId ? undefined : dayReference,
    };
  });

  const day = days.get((blockId ? blocks[0]?.dayId : dayId) ?? '');
  const scopeName = day ? formatDayTitle(day) : document.trip.title;
  const hasCount = !blockId && stops.length > 0;
  return { title: joinMetadata(scopeName, hasCount && formatCount(stops.length, 'place')), stops };
}
