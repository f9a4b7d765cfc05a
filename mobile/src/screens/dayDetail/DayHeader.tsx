import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import { memo } from 'react';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatDaySubtitle, formatDayTitle, type NumberedDay } from '../../domain/dayDescriptions';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { useDayMenu } from '../dayMenu/useDayMenu';

export const DayHeader = memo(function DayHeader({ day }: { day: NumberedDay }) {
  const { id: dayId, tripId } = day;
  const { formatter } = useRuntime();
  const navigation = useAppNavigation();
  const showDayMenu = useDayMenu(tripId);

  return (
    <ScreenHeader title={formatDayTitle(day)} subtitle={formatDaySubtitle(day, formatter)}>
      <IconButton
        icon={MapIcon}
        label="Map"
        onPress={() => navigation.navigate('MapViewer', { tripId, dayId })}
      />
      <IconButton
        icon={Ellipsis}
        label="Day options"
        onPress={() => showDayMenu(dayId, navigation.goBack)}
      />
    </ScreenHeader>
  );
});
