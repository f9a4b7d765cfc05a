import { useCallback } from 'react';
import { Platform } from 'react-native';

import { showToast } from '../components/Toast';
import { buildMapsAppUrl } from '../domain/locations';
import type { Payload } from '../domain/payloads';
import { useServices } from './useRuntime';

export function useOpenInMapsApp(): (location: Payload<'location'>) => Promise<void> {
  const { linkOpener } = useServices();
  return useCallback(
    async location => {
      const url = buildMapsAppUrl(location, Platform.OS === 'android' ? 'geo' : 'apple');
      if (!(await linkOpener.openUrl(url))) {
        showToast('There is no maps app on this device');
      }
    },
    [linkOpener],
  );
}
