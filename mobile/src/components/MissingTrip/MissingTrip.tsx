import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** Replaces a main screen whose trip was deleted or left this device while it was open. */
export function MissingTrip() {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon={MapPinOff}
        title="This trip is no longer here"
        message="It was deleted, or it is no longer shared with you.">
        <Button label="Back to trips" size="large" onPress={() => navigation.popTo('Tabs')} />
      </EmptyState>
    </Screen>
  );
}
