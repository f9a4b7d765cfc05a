let probeTimeMs = Date.UTC(2037, 0);

/**
 * Returns the current time, whose local fields follow a change of the device's time zone.
 *
 * Hermes caches the zone's standard offset, and React Native never resets that cache. Hermes
 * compares it with the system's only when it converts an instant outside its cached intervals,
 * which `probeTimeMs` always is, because it decreases.
 */
export function getNow(): Date {
  probeTimeMs -= 1;
  new Date(probeTimeMs).getTimezoneOffset();
  return new Date();
}
