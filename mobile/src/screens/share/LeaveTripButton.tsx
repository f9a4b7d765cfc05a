import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';

import { Button } from '../../components/Button';
import { useLeaveTrip } from '../../hooks/useLeaveTrip';
import { useAppNavigation } from '../../navigation/routes';

export function LeaveTripButton({ tripId }: { tripId: string }) {
  const navigation = useAppNavigation();
  const { isPending, mutate: leaveTrip } = useMutation({
    mutationFn: useLeaveTrip(tripId),
    onSuccess: hasLeft => hasLeft && navigation.popTo('Tabs'),
  });
  return (
    <Button
      label="Leave trip"
      icon={LogOut}
      tone="danger"
      size="large"
      isBusy={isPending}
      onPress={leaveTrip}
    />
  );
}
