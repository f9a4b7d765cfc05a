import { useMemo } from 'react';
import { Platform } from 'react-native';

import { showToast } from '../components/Toast';
import { buildMapsAppUrl } from '../domain/locations';
import type { Payload } from '../domain/payloads';
import { buildCallUrl } from '../domain/phoneNumbers';
import { useServices } from './useRuntime';

interface ExternalApps {
  openInBrowser: (url: string) => Promise<void>;
  openInMapsApp: (location: Payload<'location'>) => Promise<void>;
  callNumber: (number: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

async function reportFailure(isOpened: Promise<boolean>, message: string): Promise<void> {
  if (!(await isOpened)) {
    showToast(message);
  }
}

/** The actions that open another app. Each shows a toast if the device cannot do it. */
export function useExternalApps(): ExternalApps {
  const { linkOpener } = useServices();

  return useMemo(
    () => ({
      openInBrowser: url => reportFailure(linkOpener.openUrl(url), "This link couldn't be opened"),
      openInMapsApp(location) {
        const url = buildMapsAppUrl(location, Platform.OS === 'android' ? 'geo' : 'apple');
        return reportFailure(linkOpener.openUrl(url), 'There is no maps app on this device');
      },
      callNumber: number =>
        reportFailure(
          linkOpener.startCall(buildCallUrl(number)),
          "Calling isn't available on this device",
        ),
      openSystemSettings: () =>
        reportFailure(linkOpener.openSettings(), "Settings can't be opened from here"),
    }),
    [linkOpener],
  );
}
