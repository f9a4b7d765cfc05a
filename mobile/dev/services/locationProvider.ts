import {
  LOCATION_TIMEOUT_MS,
  type LocationFailure,
  type LocationProvider,
} from '../../src/services/locationProvider';

const FAILURES: Record<number, LocationFailure> = {
  [GeolocationPositionError.PERMISSION_DENIED]: 'denied',
  [GeolocationPositionError.TIMEOUT]: 'timeout',
};

export const locationProvider: LocationProvider = {
  requestLocation: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'located', point: { lat: coords.latitude, lng: coords.longitude } }),
        error => resolve({ status: FAILURES[error.code] ?? 'unavailable' }),
        { timeout: LOCATION_TIMEOUT_MS },
      ),
    ),
};
