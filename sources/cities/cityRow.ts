/** One line of the `cities` table, written by the generator and read by the app. */
import type { Coordinates } from '@/core/geo';

export interface CityRow extends Coordinates {
  name: string;
  /** The key of a line in the `regions` table, such as "CA.08". */
  regionId: string;
  population: number;
  /** A neighborhood can be searched for, but never names a position. */
  isNeighborhood: boolean;
  /** Set only where it differs from the region's zone. */
  timezone?: string;
  nearbyCityName?: string;
}

const NEIGHBORHOOD_FLAG = 'N';

export function formatCityRow(row: CityRow): string {
  return [
    row.lat,
    row.lon,
    row.name,
    row.regionId,
    row.population,
    row.isNeighborhood ? NEIGHBORHOOD_FLAG : '',
    row.timezone,
    row.nearbyCityName,
  ]
    .join('\t')
    .trimEnd();
}

export function parseCityRow(line: string): CityRow {
  const [lat, lon, name = '', regionId = '', population, flag, timezone, nearbyCityName] =
    line.split('\t');
  return {
    lat: Number(lat),
    lon: Number(lon),
    name,
    regionId,
    population: Number(population),
    isNeighborhood: flag === NEIGHBORHOOD_FLAG,
    timezone: timezone || undefined,
    nearbyCityName,
  };
}

/** Cheaper than `parseCityRow`, for scans that discard most lines. */
export function parseCoordinates(line: string): Coordinates {
  const fields = line.split('\t', 2);
  return { lat: Number(fields[0]), lon: Number(fields[1]) };
}

/** Cheaper than `parseCityRow`, for scans that discard most lines. */
export const parseRegionId = (line: string) => line.split('\t', 4)[3] ?? '';
