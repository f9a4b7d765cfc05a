import Navigation from 'lucide-react-native/icons/navigation';
import type { ComponentProps } from 'react';

import type { Payload } from '../../domain/payloads';
import { useExternalApps } from '../../hooks/useExternalApps';
import { Button } from '../Button';

interface MapsAppButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'style'> {
  location: Payload<'location'>;
}

export function MapsAppButton({ location, ...props }: MapsAppButtonProps) {
  const { openInMapsApp } = useExternalApps();

  return (
    <Button
      label="Open in maps app"
      icon={Navigation}
      tone="accent"
      onPress={() => openInMapsApp(location)}
      {...props}
    />
  );
}
