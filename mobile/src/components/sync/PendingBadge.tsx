import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Badge } from '../Badge';

/** A normal upload ends within this delay, so the badge does not flicker after each edit. */
const ONLINE_DELAY_MS = 800;

export function PendingBadge() {
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), ONLINE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isOnline && !hasDelayElapsed) {
    return null;
  }
  return <Badge label="Not synced" icon={CloudOff} tone="warning" />;
}
