/** Loads the generated tables. A line is parsed only when a lookup reaches it. */
import type { City } from '@/core/places/types';

import type { CityRow } from './cityRow';
import type * as Tables from './data/cities';
import { getFields } from './sortedTable';

export interface CityList {
  tables: typeof Tables;
  /** The lines of `tables.cities`, south to north. The name index holds indexes into it. */
  cityLines: string[];
}

export interface Region {
  /** Empty where GeoNames has no region for a city. */
  name: string;
  /** The GeoNames code within the country: "08" for Ontario, "TX" for Texas. */
  code: string;
  countryCode: string;
  /** The zone of most of the region's cities. */
  timezone: string;
}

let cachedCityList: CityList | undefined;

export const splitLines = (table: string) => table.trimEnd().split('\n');

/** Only a successful load is cached, so the call after a failed one imports again. */
export async function loadCityList(): Promise<CityList> {
  if (cachedCityList) return cachedCityList;
  const tables = await import('./data/cities');
  cachedCityList ??= { tables, cityLines: splitLines(tables.cities) };
  return cachedCityList;
}

export function getCityLine({ cityLines }: CityList, cityIndex: number): string {
  const line = cityLines[cityIndex];
  if (line === undefined) throw new RangeError(`cityIndex ${cityIndex} is out of range`);
  return line;
}

export function getRegion({ tables }: CityList, regionId: string): Region {
  const [countryCode = '', code = ''] = regionId.split('.');
  const [name = '', timezone = ''] = getFields(tables.regions, regionId);
  return { name, code, countryCode, timezone };
}

export const getCountryName = ({ tables }: CityList, countryCode: string) =>
  getFields(tables.countries, countryCode)[0] ?? countryCode;

/** Undefined for a `timezone` that no city uses, such as "UTC". */
export const findTimezoneCountryCode = ({ tables }: CityList, timezone: string) =>
  getFields(tables.timezones, timezone)[0];

export function createCity(cityList: CityList, row: CityRow): City {
  const region = getRegion(cityList, row.regionId);
  return {
    name: row.name,
    ...(region.name && { region: region.name }),
    country: getCountryName(cityList, region.countryCode),
    countryCode: region.countryCode,
    lat: row.lat,
    lon: row.lon,
    timezone: row.timezone ?? region.timezone,
    ...(row.nearbyCityName && { nearbyCityName: row.nearbyCityName }),
  };
}
