/** Turns the cities into the lines of each table. docs/city-search.md describes the columns. */
import { groupBy, maxBy, partition, uniq } from 'es-toolkit';

import { formatCityRow } from '@/sources/cities/cityRow';
import { formatNameEntry, isLatinScript, type NameEntry } from '@/sources/cities/nameIndex';

import { listNameEntries } from './nameEntries';
import type { SourceCity } from './sourceCity';
import { listZonePoints } from './zonePoints';

/** The score of a town of about 18,000 people. */
const MIN_MAJOR_SCORE = 26;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** Lines by table name. */
export type Tables = Record<string, string[]>;

type AreaField = 'regionId' | 'regionName' | 'timezone' | 'countryCode';

/** Maps each value of `keyField` to the `valueField` that most of its cities have. */
function mapToMostCommon(cities: SourceCity[], keyField: AreaField, valueField: AreaField) {
  const groups = Object.entries(groupBy(cities, (city) => city[keyField]));
  return new Map(
    groups.map(([key, group]) => {
      const subgroups = Object.entries(groupBy(group, (city) => city[valueField]));
      return [key, maxBy(subgroups, ([, subgroup]) => subgroup.length)?.[0] ?? ''];
    }),
  );
}

const formatSortedLines = (rows: (string | undefined)[][]) =>
  rows.map((fields) => fields.join('\t')).sort();

function createNameTables(entries: NameEntry[]): Tables {
  const [majorEntries, minorEntries] = partition(entries, ({ score }) => score >= MIN_MAJOR_SCORE);
  return {
    majorNames: majorEntries.map(formatNameEntry).sort(),
    minorNames: minorEntries.map(formatNameEntry).sort(),
  };
}

/** The tables of each data module, by module name. `cities` must be sorted by latitude. */
export function createModuleTables(cities: SourceCity[]): Record<string, Tables> {
  const regionNames = mapToMostCommon(cities, 'regionId', 'regionName');
  const regionTimezones = mapToMostCommon(cities, 'regionId', 'timezone');
  const countryCodesByTimezone = mapToMostCommon(cities, 'timezone', 'countryCode');
  const countryCodes = uniq(cities.map((city) => city.countryCode));
  const nameEntries = cities.flatMap(listNameEntries);
  const [latinEntries, nonLatinEntries] = partition(nameEntries, ({ key }) => isLatinScript(key));

  return {
    cities: {
      cities: cities.map((city) => {
        const hasRegionTimezone = city.timezone === regionTimezones.get(city.regionId);
        return formatCityRow(hasRegionTimezone ? { ...city, timezone: undefined } : city);
      }),
      regions: formatSortedLines(
        [...regionNames].map(([id, name]) => [id, name, regionTimezones.get(id)]),
      ),
      countries: formatSortedLines(countryCodes.map((code) => [code, countryNames.of(code)])),
      timezones: formatSortedLines([...countryCodesByTimezone]),
    },
    latinNames: createNameTables(latinEntries),
    nonLatinNames: createNameTables(nonLatinEntries),
    zonePoints: {
      zonePoints: listZonePoints(cities, countryCodesByTimezone).map((point) =>
        [point.lat, point.lon, point.countryCode, point.timezone].join('\t'),
      ),
    },
  };
}
