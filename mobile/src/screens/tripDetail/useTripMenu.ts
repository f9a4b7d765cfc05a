import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import LogOut from 'lucide-react-native/icons/log-out';
import Luggage from 'lucide-react-native/icons/luggage';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useConfirm } from '../../components/Dialog';
import { useMenu } from '../../components/Menu';
import { showToast } from '../../components/Toast';
import { setTripDeleted } from '../../domain/edits/tripEdits';
import type { Trip } from '../../domain/records';
import { RETENTION_DAY_COUNT } from '../../domain/retention';
import { formatTripDates } from '../../domain/tripDescriptions';
import { useIsTripOwner } from '../../hooks/useIsTripOwner';
import { useLeaveTrip } from '../../hooks/useLeaveTrip';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripEditor } from '../../hooks/useTripEditor';
import { useAppNavigation } from '../../navigation/routes';

const FORM_ITEMS = [
  { label: 'Rename', icon: Pencil, routeName: 'RenameTrip' },
  { label: 'Edit dates', icon: CalendarDays, routeName: 'EditDates' },
  { label: 'Change cover', icon: FaceSlightlySmiling, routeName: 'ChangeCover' },
  { label: 'Duplicate trip', icon: Copy, routeName: 'DuplicateTrip' },
] as const;

/** Returns a function that opens the trip's "…" menu. */
export function useTripMenu(trip: Trip): () => void {
  const { formatter } = useRuntime();
  const navigation = useAppNavigation();
  const showMenu = useMenu();
  const confirm = useConfirm();
  const editTrip = useTripEditor(trip.id);
  const isOwner = useIsTripOwner(trip.id);
  const leaveTrip = useLeaveTrip(trip.id);

  async function requestDeletion(): Promise<void> {
    const consequence = trip.isShared ? 'Every member will lose this trip. ' : '';
    const isConfirmed = await confirm({
      title: `Delete “${trip.title}”?`,
      message: `${consequence}You can restore it from Settings for ${RETENTION_DAY_COUNT} days.`,
      confirmLabel: 'Delete trip',
    });
    if (isConfirmed && editTrip(setTripDeleted(true))) {
      navigation.popTo('Tabs');
      showToast('Trip deleted', { label: 'Undo', onPress: () => editTrip(setTripDeleted(false)) });
    }
  }

  async function requestLeave(): Promise<void> {
    if (await leaveTrip()) {
      navigation.popTo('Tabs');
    }
  }

  return () =>
    showMenu({
      icon: Luggage,
      title: trip.title,
      subtitle: formatTripDates(trip, formatter),
      sections: [
        FORM_ITEMS.map(({ routeName, ...item }) => ({
          ...item,
          onPress: () => navigation.navigate(routeName, { tripId: trip.id }),
        })),
        [
          isOwner
            ? { label: 'Delete trip', icon: Trash, isDestructive: true, onPress: requestDeletion }
            : { label: 'Leave trip', icon: LogOut, isDestructive: true, onPress: requestLeave },
        ],
      ],
    });
}
