import Phone from 'lucide-react-native/icons/phone';

import { useExternalApps } from '../../hooks/useExternalApps';
import { ActionRow } from './ActionRow';
import type { BlockViewProps } from './blockViewProps';

export function PhoneBlockView({ block, onLongPress }: BlockViewProps<'phone'>) {
  const { callNumber } = useExternalApps();
  const { number, label } = block.payload;
  return (
    <ActionRow
      title={label || number}
      detail={label ? number : 'Tap to call'}
      icon={Phone}
      accessibilityHint="Calls this number"
      onPress={() => callNumber(number)}
      onLongPress={onLongPress}
    />
  );
}
