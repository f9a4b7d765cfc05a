import type { DeviceLocale } from './formatting';

interface Unit {
  symbol: string;
  meters: number;
}

interface UnitSystem {
  shortUnit: Unit;
  longUnit: Unit;
  /** The count of `shortUnit` from which `longUnit` is used. */
  shortUnitLimit: number;
}

const MILE = { symbol: 'mi', meters: 1609.344 };
const METRIC = {
  shortUnit: { symbol: 'm', meters: 1 },
  longUnit: { symbol: 'km', meters: 1000 },
  shortUnitLimit: 1000,
};
const AMERICAN = {
  shortUnit: { symbol: 'ft', meters: 0.3048 },
  longUnit: MILE,
  shortUnitLimit: 1000,
};
const BRITISH = {
  shortUnit: { symbol: 'yd', meters: 0.9144 },
  longUnit: MILE,
  shortUnitLimit: 440,
};

const UNIT_SYSTEMS: Record<string, UnitSystem> = { US: AMERICAN, LR: AMERICAN, GB: BRITISH };

/** Formats `meters` in the road units of the device's region: "350 m", "1.1 km", "21 km", "0.7 mi". */
export function formatDistance(meters: number, { languageTag, regionCode }: DeviceLocale): string {
  const { shortUnit, longUnit, shortUnitLimit } = UNIT_SYSTEMS[regionCode ?? ''] ?? METRIC;
  const shortCount = Math.round(meters / shortUnit.meters / 10) * 10;
  if (shortCount < shortUnitLimit) {
    return `${shortCount.toLocaleString(languageTag)} ${shortUnit.symbol}`;
  }
  const longCount = meters / longUnit.meters;
  const maximumFractionDigits = longCount < 10 ? 1 : 0;
  return `${longCount.toLocaleString(languageTag, { maximumFractionDigits })} ${longUnit.symbol}`;
}
