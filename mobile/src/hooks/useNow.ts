import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from './useRuntime';

/** Returns the current time, refreshed on each full minute and on return to the foreground. */
export function useNow(): Date {
  const { getNow, subscribeToForeground } = useServices();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timer = setTimeout(() => setNow(getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [getNow, now]);

  useEffect(() => subscribeToForeground(() => setNow(getNow())), [getNow, subscribeToForeground]);

  return now;
}
