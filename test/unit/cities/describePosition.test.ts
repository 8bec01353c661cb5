import { expect, test } from 'vitest';

import { createPlaceSearch } from '@/sources/cities/placeSearch';

const { describePosition, searchCities } = createPlaceSearch();

test.each([
  ['Toronto', 43.653, -79.383],
  ['Chicago', 41.878, -87.63],
  ['Vancouver', 49.283, -123.121],
  ['New York City', 40.758, -73.985],
  ['Calgary', 50.92, -114.07],
  ['Mississauga', 43.589, -79.644],
  ['Walkerton', 44.13, -81.15],
  ['Sydney', -33.868, 151.209],
])('%s names the position %d, %d', async (name, lat, lon) => {
  const { city } = await describePosition({ lat, lon }, 'UTC');

  expect(city.name).toBe(name);
});

test('a named position has the city that search finds, with its country and zone', async () => {
  const [{ city }] = await searchCities('Winnipeg');

  expect(await describePosition({ lat: 49.9, lon: -97.1 }, 'Europe/Paris')).toEqual({
    city,
    country: 'Canada',
    countryCode: 'CA',
    timezone: 'America/Winnipeg',
  });
});

test.each([
  ['America/Toronto', 'Windsor', 42.319, -83.04],
  ['America/Detroit', 'Detroit', 42.328, -83.044],
])('at a border, the device zone %s selects %s', async (deviceTimezone, name, lat, lon) => {
  const { city } = await describePosition({ lat, lon }, deviceTimezone);

  expect(city.name).toBe(name);
});

test.each([
  ['Algonquin Park', 45.8, -78.4, 'Canada', 'CA', 'America/Toronto'],
  ['inland Nunavut', 64, -99, 'Canada', 'CA', 'America/Rankin_Inlet'],
  ['Ellesmere Island', 80, -80, 'Canada', 'CA', 'America/Iqaluit'],
  ['Montana near the border', 48.9, -107.5, 'United States', 'US', 'America/Denver'],
  ['Saskatchewan near the border', 49.1, -107.5, 'Canada', 'CA', 'America/Regina'],
  ['the Gibson Desert', -25, 127, 'Australia', 'AU', 'Australia/Perth'],
  ['the Simpson Desert', -25, 137, 'Australia', 'AU', 'Australia/Darwin'],
  ['Chukotka on the antimeridian', 67, 180, 'Russia', 'RU', 'Asia/Anadyr'],
])('%s has a country and zone but no city', async (_, lat, lon, country, countryCode, timezone) => {
  expect(await describePosition({ lat, lon }, 'UTC')).toEqual({ country, countryCode, timezone });
});

test.each([
  ['the mid-Atlantic', 30, -40],
  ['the North Pole', 90, 0],
])("%s has only the device's zone", async (_, lat, lon) => {
  expect(await describePosition({ lat, lon }, 'America/Halifax')).toEqual({
    timezone: 'America/Halifax',
  });
});
