import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type GeoError, PositionError } from 'react-native-geolocation-service';

import {
  LOCATION_TIMEOUT_MS,
  type LocationFailure,
  type LocationProvider,
  type LocationResult,
} from '../locationProvider';

const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  accuracy: { ios: 'nearestTenMeters' },
  // Both default to infinity.
  timeout: LOCATION_TIMEOUT_MS,
  maximumAge: 30_000,
  // Keeps Android's request away from Google Play services.
  forceLocationManager: true,
} as const;

async function requestPermission(): Promise<'granted' | LocationFailure> {
  if (Platform.OS === 'android') {
    // From Android 12 the user may grant the approximate location alone.
    const results = await PermissionsAndroid.requestMultiple([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
    return Object.values(results).includes('granted') ? 'granted' : 'denied';
  }
  switch (await Geolocation.requestAuthorization('whenInUse')) {
    case 'granted':
      return 'granted';
    case 'disabled':
      return 'servicesOff';
    default:
      return 'denied';
  }
}

function getFailure({ code }: GeoError): LocationFailure {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'denied';
    case PositionError.TIMEOUT:
      return 'timeout';
    case PositionError.POSITION_UNAVAILABLE:
      // Android's location manager reports this code when no provider is enabled.
      return Platform.OS === 'android' ? 'servicesOff' : 'unavailable';
    default:
      return 'unavailable';
  }
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'located', point: { lat: coords.latitude, lng: coords.longitude } }),
      error => resolve({ status: getFailure(error) }),
      POSITION_OPTIONS,
    ),
  );
}

export const locationProvider: LocationProvider = {
  async requestLocation() {
    const permission = await requestPermission();
    return permission === 'granted' ? readPosition() : { status: permission };
  },
};
