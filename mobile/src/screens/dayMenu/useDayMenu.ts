import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';

import { useMenu } from '../../components/Menu';
import { showToast } from '../../components/Toast';
import {
  formatDaySubtitle,
  formatDayTitle,
  listNumberedDays,
  type NumberedDay,
} from '../../domain/dayDescriptions';
import { setDayDate, swapDays } from '../../domain/edits/dayEdits';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripEditor } from '../../hooks/useTripEditor';
import { useAppNavigation } from '../../navigation/routes';
import { useDeleteDay } from './useDeleteDay';

/** Returns a stable function that opens a day's menu. `onDeleted` runs if the day is deleted. */
export function useDayMenu(tripId: string): (dayId: string, onDeleted?: () => void) => void {
  const { tripStore, formatter } = useRuntime();
  const navigation = useAppNavigation();
  const showMenu = useMenu();
  const editTrip = useTripEditor(tripId);
  const showSwapMenu = useSwapMenu(tripId);
  const requestDayDeletion = useDeleteDay(tripId);

  return useCallback(
    (dayId, onDeleted) => {
      const days = listNumberedDays(tripStore.getDocument(tripId)?.days ?? []);
      const day = days.find(({ id }) => id === dayId);
      if (!day) {
        return;
      }
      const hasDate = day.date !== null;
      const otherDays = days.filter(other => other !== day);
      showMenu({
        icon: Calendar,
        title: formatDayTitle(day),
        subtitle: formatDaySubtitle(day, formatter),
        sections: [
          [
            {
              label: 'Edit label',
              icon: Pencil,
              onPress: () => navigation.navigate('EditDay', { tripId, dayId, field: 'label' }),
            },
            {
              label: hasDate ? 'Change date' : 'Set date',
              icon: CalendarDays,
              onPress: () => navigation.navigate('EditDay', { tripId, dayId, field: 'date' }),
            },
            hasDate && {
              label: 'Clear date',
              icon: CalendarOff,
              onPress: () => {
                if (editTrip(setDayDate(dayId, null))) {
                  const onPress = () => editTrip(setDayDate(dayId, day.date));
                  showToast('Date cleared. The day is now last.', { label: 'Undo', onPress });
                }
              },
            },
            otherDays.length > 0 && {
              label: 'Swap with another day',
              icon: ArrowUpDown,
              onPress: () => showSwapMenu(day, otherDays),
            },
            {
              label: 'Export this day',
              icon: FileDown,
              onPress: () => navigation.navigate('Export', { tripId, dayId }),
            },
          ],
          [
            {
              label: 'Delete day',
              icon: Trash,
              isDestructive: true,
              onPress: () => requestDayDeletion(day, onDeleted),
            },
          ],
        ],
      });
    },
    [
      editTrip,
      formatter,
      navigation,
      requestDayDeletion,
      showMenu,
      showSwapMenu,
      tripId,
      tripStore,
    ],
  );
}

function useSwapMenu(tripId: string): (day: NumberedDay, otherDays: NumberedDay[]) => void {
  const { formatter } = useRuntime();
  const showMenu = useMenu();
  const editTrip = useTripEditor(tripId);

  return useCallback(
    (day, otherDays) => {
      const items = otherDays.map(otherDay => ({
        label: formatDayTitle(otherDay),
        detail: formatDaySubtitle(otherDay, formatter),
        icon: Calendar,
        onPress: () => {
          const applySwap = () => editTrip(swapDays(day.id, otherDay.id));
          if (applySwap()) {
            showToast('Days swapped', { label: 'Undo', onPress: applySwap });
          }
        },
      }));
      showMenu({
        icon: ArrowUpDown,
        title: `Swap ${formatDayTitle(day)} with…`,
        subtitle: 'Each day keeps its label and blocks',
        sections: [items],
      });
    },
    [editTrip, formatter, showMenu],
  );
}
