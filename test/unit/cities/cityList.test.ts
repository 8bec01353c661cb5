import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { sumBy, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listMajorCities } from '@/dev/radar/majorCities';
import { createCity, loadCityList } from '@/sources/cities/cityList';
import { parseCityRow } from '@/sources/cities/cityRow';

const DATA_DIRECTORY = resolve(import.meta.dirname, '../../../sources/cities/data');

const cityList = await loadCityList();
const cities = cityList.cityLines.map((line) => createCity(cityList, parseCityRow(line)));

test('the list has at least 120,000 cities', () => {
  expect(cities.length).toBeGreaterThanOrEqual(120_000);
});

test('the data files total less than 10 MB', () => {
  const getByteCount = (fileName) => statSync(join(DATA_DIRECTORY, fileName)).size;

  expect(sumBy(readdirSync(DATA_DIRECTORY), getByteCount)).toBeLessThan(10_000_000);
});

test('every city has a zone that Intl accepts', () => {
  for (const timeZone of uniq(cities.map((city) => city.timezone))) {
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
  }
});

test('no two cities read the same', () => {
  const labels = cities.map((city) =>
    [city.name, city.region, city.country, city.nearbyCityName].join('\t'),
  );

  expect(new Set(labels).size).toBe(cities.length);
});

test('major cities are listed largest first, down to 15,000 people', async () => {
  const populations = (await listMajorCities()).map((city) => city.population);

  expect(populations).toEqual([...populations].sort((first, second) => second - first));
  expect(populations.at(-1)).toBeGreaterThan(15_000);
});

test('major cities exclude neighborhoods', async () => {
  const names = (await listMajorCities()).map((city) => city.name);

  expect(names).toContain('Chicago');
  expect(names).not.toContain('Chicago Loop');
});
