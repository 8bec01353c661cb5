/** City labels for the browser preview's base map. */
import { loadCityList } from '@/sources/cities/cityList';
import { type CityRow, parseCityRow } from '@/sources/cities/cityRow';

const MAJOR_CITY_POPULATION = 15_000;

export type MajorCity = Pick<CityRow, 'name' | 'lat' | 'lon' | 'population'>;

/** Cities above `MAJOR_CITY_POPULATION`, without neighborhoods, largest first. */
export async function listMajorCities(): Promise<MajorCity[]> {
  const { cityLines } = await loadCityList();
  return cityLines
    .map(parseCityRow)
    .filter((row) => row.population > MAJOR_CITY_POPULATION && !row.isNeighborhood)
    .map(({ name, lat, lon, population }) => ({ name, lat, lon, population }))
    .sort((first, second) => second.population - first.population);
}
