import type { LocationResult } from '../../src/services/locationProvider';

/** In the fake geocoder's Alfama. */
export const DEVICE_POINT = { lat: 38.712, lng: -9.13 };

export function createFakeLocationProvider() {
  return {
    requestLocation: jest.fn(async (): Promise<LocationResult> => ({
      status: 'located',
      point: DEVICE_POINT,
    })),
  };
}
