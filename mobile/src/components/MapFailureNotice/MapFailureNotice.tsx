import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { Tone } from '../../theme';
import { Notice } from '../Notice';

interface MapFailureNoticeProps {
  tone?: Tone;
  onRetry: () => void;
}

export function MapFailureNotice({ tone, onRetry }: MapFailureNoticeProps) {
  return useIsOnline() ? (
    <Notice
      icon={MapPinOff}
      tone={tone}
      message="The map couldn't load."
      actions={[{ label: 'Try again', onPress: onRetry }]}
    />
  ) : (
    <Notice icon={WifiOff} tone={tone} message="The map will load when you're online." />
  );
}
