import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../../domain/formatting';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return { languageTag, regionCode, uses24HourClock: uses24hourClock };
}
