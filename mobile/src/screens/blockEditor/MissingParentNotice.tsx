import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { Notice } from '../../components/Notice';
import { findDay } from '../../domain/tripDocument';
import { useTripSelector } from '../../hooks/useTripSelector';
import type { BlockEditorParams } from '../../navigation/routes';

/** Says so if the editor's trip, or the day of its new block, is deleted while it is open. */
export function MissingParentNotice({ params }: { params: BlockEditorParams }) {
  const dayId = params.mode === 'edit' ? null : params.dayId;
  const hasTrip = useTripSelector(params.tripId, ({ trip }) => trip.deletedAt === null);
  const isDayDeleted = useTripSelector(
    params.tripId,
    document => dayId !== null && !findDay(document, dayId),
  );

  if (!hasTrip) {
    return (
      <Notice
        icon={MapPinOff}
        message="This trip is no longer here. Copy any text that you want to keep."
      />
    );
  }
  return (
    isDayDeleted && (
      <Notice
        icon={CalendarX}
        message="This day was deleted, so the block will be saved to Trip Info."
      />
    )
  );
}
