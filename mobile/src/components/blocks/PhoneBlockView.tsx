import Phone from 'lucide-react-native/icons/phone';

import { useServices } from '../../hooks/useRuntime';
import { ActionRow } from './ActionRow';
import type { BlockViewProps } from './blockViewProps';
import { callNumber } from './externalActions';

export function PhoneBlockView({ block, onLongPress }: BlockViewProps<'phone'>) {
  const { linkOpener } = useServices();
  const { number, label } = block.payload;
  return (
    <ActionRow
      title={label || number}
      detail={label ? number : 'Tap to call'}
      icon={Phone}
      accessibilityHint="Calls this number"
      onPress={() => callNumber(linkOpener, number)}
      onLongPress={onLongPress}
    />
  );
}
