export interface DataCredit {
  name: string;
  /** What the app takes from the source. */
  provides: string;
  url: string;
  license: string;
  licenseUrl: string;
}

/** The sources of the bundled place list. CC BY and ODbL require that users see these credits. */
export const PLACE_DATA_CREDITS: readonly DataCredit[] = [
  {
    name: 'GeoNames',
    provides: 'Cities, neighbourhoods and regions, filtered and reformatted',
    url: 'https://www.geonames.org',
    license: 'CC BY 4.0',
    licenseUrl: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    name: 'Trainline EU stations',
    provides: 'European railway stations, filtered and reformatted',
    url: 'https://github.com/trainline-eu/stations',
    license: 'Open Database License (ODbL) 1.0',
    licenseUrl: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
  {
    name: 'OurAirports',
    provides: 'Airports and country names',
    url: 'https://ourairports.com',
    license: 'Public domain',
    licenseUrl: 'https://ourairports.com/data/',
  },
  {
    name: 'i18n-iso-countries',
    provides: 'Country names in their own languages',
    url: 'https://github.com/michaelwittig/node-i18n-iso-countries',
    license: 'MIT, © 2016 widdix GmbH',
    licenseUrl: 'https://github.com/michaelwittig/node-i18n-iso-countries/blob/master/LICENSE',
  },
];
