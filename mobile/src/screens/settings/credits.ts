import type { DataCredit } from '../../geocoding/credits';

const OPEN_FONT_LICENSE = {
  license: 'SIL Open Font License 1.1',
  licenseUrl: 'https://openfontlicense.org',
};

export const MAP_CREDITS: readonly DataCredit[] = [
  {
    name: '© Mapbox',
    provides: 'Map tiles',
    url: 'https://www.mapbox.com/about/maps/',
    license: 'Mapbox Terms of Service',
    licenseUrl: 'https://www.mapbox.com/legal/tos',
  },
  {
    name: '© OpenStreetMap contributors',
    provides: 'Map data',
    url: 'https://www.openstreetmap.org/copyright',
    license: 'Open Database License (ODbL) 1.0',
    licenseUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  {
    name: 'MapLibre',
    provides: 'Map rendering',
    url: 'https://maplibre.org',
    license: 'BSD 2-Clause',
    licenseUrl: 'https://github.com/maplibre/maplibre-native/blob/main/LICENSE.md',
  },
];

export const DESIGN_CREDITS: readonly DataCredit[] = [
  {
    name: 'Bricolage Grotesque',
    provides: 'Titles and text',
    url: 'https://github.com/ateliertriay/bricolage',
    ...OPEN_FONT_LICENSE,
  },
  {
    name: 'JetBrains Mono',
    provides: 'Dates, times and labels',
    url: 'https://github.com/JetBrains/JetBrainsMono',
    ...OPEN_FONT_LICENSE,
  },
  {
    name: 'Lucide',
    provides: 'Icons',
    url: 'https://lucide.dev',
    license: 'ISC',
    licenseUrl: 'https://lucide.dev/license',
  },
];
