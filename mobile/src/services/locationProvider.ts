import type { GeoPoint } from '../domain/geo';

export const LOCATION_TIMEOUT_MS = 15_000;

export type LocationFailure = 'denied' | 'servicesOff' | 'timeout' | 'unavailable';

export type LocationResult = { status: 'located'; point: GeoPoint } | { status: LocationFailure };

export interface LocationProvider {
  /** Asks for permission if the user has not decided yet, then reads one position. */
  requestLocation(): Promise<LocationResult>;
}
