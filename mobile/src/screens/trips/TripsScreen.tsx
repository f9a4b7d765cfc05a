import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Title } from '../../components/Title';
import { useAppNavigation } from '../../navigation/routes';

export function TripsScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Title>Trips</Title>
      <EmptyState
        icon={Luggage}
        title="No trips yet"
        message={'Plan each day from simple blocks.\nNo account needed.'}>
        <Button
          label="New trip"
          icon={Plus}
          size="large"
          onPress={() => navigation.navigate('NewTrip')}
        />
      </EmptyState>
    </Screen>
  );
}
