import LocateOff from 'lucide-react-native/icons/locate-off';

import { Notice } from '../../components/Notice';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useServices } from '../../hooks/useRuntime';
import type { LocationFailure } from '../../services/locationProvider';

const CAUSES: Record<LocationFailure, string> = {
  denied: 'Location is off for Daystack.',
  servicesOff: 'Location Services are off on this device.',
  timeout: 'Finding your location took too long.',
  unavailable: "Your location isn't available right now.",
};

interface LocationFailureNoticeProps {
  failure: LocationFailure;
  onRetry: () => void;
}

export function LocationFailureNotice({ failure, onRetry }: LocationFailureNoticeProps) {
  const { MapView } = useServices();
  const { openSystemSettings } = useExternalApps();
  const action =
    failure === 'denied' || failure === 'servicesOff'
      ? { label: 'Settings', onPress: openSystemSettings }
      : { label: 'Try again', onPress: onRetry };
  const alternative = MapView ? 'pick a point on the map' : 'search for a place';
  return (
    <Notice
      icon={LocateOff}
      message={`${CAUSES[failure]} You can still ${alternative}.`}
      actions={[action]}
    />
  );
}
