import Navigation from 'lucide-react-native/icons/navigation';
import type { ComponentProps } from 'react';

import type { Payload } from '../../domain/payloads';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { Button } from '../Button';

interface MapsAppButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'style'> {
  location: Payload<'location'>;
}

export function MapsAppButton({ location, ...props }: MapsAppButtonProps) {
  const { openInMapsApp } = useExternalApps();

  const isTextLarge = useIsTextLarge();
  return (
    <Button
      label="Open in maps app"
      icon={isTextLarge ? undefined : Navigation}
      tone="accent"
      onPress={() => openInMapsApp(location)}
      {...props}
    />
  );
}
