import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createPlaceSearch } from '@/sources/cities/placeSearch';

const { searchCities } = createPlaceSearch();

const findCities = async (query) => (await searchCities(query)).map((match) => match.city);

async function getFirstResult(query) {
  const [city] = await findCities(query);
  return city && `${city.name}, ${city.region}`;
}

test('a result has its region, country, zone and coordinates at 3 decimals', async () => {
  const [city] = await findCities('Saskatoon');

  expect(city).toStrictEqual({
    name: 'Saskatoon',
    region: 'Saskatchewan',
    country: 'Canada',
    countryCode: 'CA',
    lat: 52.132,
    lon: -106.669,
    timezone: 'America/Regina',
  });
});

test.each([
  ['Creston bc', 'America/Creston'],
  ['El Paso', 'America/Denver'],
  ['Kenora', 'America/Winnipeg'],
])('%s has the zone %s, unlike the rest of its region', async (query, timezone) => {
  expect((await findCities(query))[0].timezone).toBe(timezone);
});

test.each([
  ['Walkerton', 'America/Toronto'],
  ['Dunnville', 'America/Toronto'],
  ['Fort St. James', 'America/Vancouver'],
])('the small Canadian town %s is listed with the zone %s', async (name, timezone) => {
  expect(await findCities(name)).toContainEqual(
    expect.objectContaining({ name, countryCode: 'CA', timezone }),
  );
});

describe.each([
  {
    rule: 'a prefix ranks larger cities first',
    cases: [
      ['edm', 'Edmonton, Alberta'],
      ['chic', 'Chicago, Illinois'],
      ['salt la', 'Salt Lake City, Utah'],
    ],
  },
  {
    rule: 'a whole name outranks the prefix of a larger city',
    cases: [
      ['saint john', 'Saint John, New Brunswick'],
      ['bath', 'Bath, England'],
    ],
  },
  {
    rule: 'accents and punctuation are optional',
    cases: [
      ['sao paulo', 'São Paulo, São Paulo'],
      ['giessen', 'Gießen, Hesse'],
      ['tromso', 'Tromsø, Troms'],
      ['coeur dalene', "Coeur d'Alene, Idaho"],
      ['saint jean sur richelieu', 'Saint-Jean-sur-Richelieu, Quebec'],
    ],
  },
  {
    rule: 'saint, fort and mount match their abbreviations',
    cases: [
      ['saint catharines', 'St. Catharines, Ontario'],
      ['sault st', 'Sault Ste. Marie, Ontario'],
      ['ft mcmurray', 'Fort McMurray, Alberta'],
      ['mt pearl', 'Mount Pearl, Newfoundland and Labrador'],
    ],
  },
  {
    rule: 'later words and aliases match',
    cases: [
      ['janeiro', 'Rio de Janeiro, Rio de Janeiro'],
      ['la', 'Los Angeles, California'],
      ['cologne', 'Köln, North Rhine-Westphalia'],
      ['東京', 'Tokyo, Tokyo'],
      ['서울', 'Seoul, Seoul'],
    ],
  },
  {
    rule: 'trailing words name the region or country',
    cases: [
      ['sydney australia', 'Sydney, New South Wales'],
      ['sydney ns', 'Sydney, Nova Scotia'],
      ['newcastle nsw', 'Newcastle, New South Wales'],
      ['stratford p.e.i.', 'Stratford, Prince Edward Island'],
      ['cambridge uk', 'Cambridge, England'],
      ['glasgow mt', 'Glasgow, Montana'],
      ['richmond ca', 'Richmond, California'],
      ['kingston ca', 'Kingston, Ontario'],
      ['Paris, Ont., Canada', 'Paris, Ontario'],
      ['charleston west virg', 'Charleston, West Virginia'],
      ['東京 japan', 'Tokyo, Tokyo'],
    ],
  },
  {
    rule: 'one typo is corrected',
    cases: [
      ['winipeg', 'Winnipeg, Manitoba'],
      ['torotno', 'Toronto, Ontario'],
      ['calgery', 'Calgary, Alberta'],
      ['hhalifax', 'Halifax, Nova Scotia'],
      ['newyork', 'New York City, New York'],
      ['ftworth', 'Fort Worth, Texas'],
      ['portlnad maine', 'Portland, Maine'],
      ['london ontaro', 'London, Ontario'],
    ],
  },
])('$rule', ({ cases }) => {
  test.each(cases)('%s finds %s first', async (query, expected) => {
    expect(await getFirstResult(query)).toBe(expected);
  });
});

test.each([
  ['upper case', 'MONTRÉAL', 'montreal'],
  ['decomposed accents', 'Montre\u0301al', 'montreal'],
  ['full-width letters', 'Ｔｏｒｏｎｔｏ', 'toronto'],
  ['a curly apostrophe', 'st. john’s', 'st johns'],
  ['an acute accent as apostrophe', 'st. john´s', 'st johns'],
  ['non-breaking spaces', '\u00a0thunder\u00a0\u00a0bay\n', 'thunder bay'],
  ['a zero-width space', 'Ott\u200bawa', 'ottawa'],
])('a query with %s gives the results of the clean query', async (_, query, cleanQuery) => {
  const expected = await searchCities(cleanQuery);

  expect(expected).not.toEqual([]);
  expect(await searchCities(query)).toEqual(expected);
});

test('no typo is assumed when the query matches', async () => {
  const names = (await findCities('Moncton')).map((city) => city.name);

  expect(names).toContain('Moncton');
  expect(names.filter((name) => !name.includes('Moncton'))).toEqual([]);
});

test.each(['', '  ', 'a', 'asdfgh', 'qwerty', '🌧️☀️', '.*', '[a-z]+', '(((', '\\', 'tornotno'])(
  '%j matches nothing',
  async (query) => {
    expect(await searchCities(query)).toEqual([]);
  },
);

test('a query of 10,000 characters matches nothing', async () => {
  expect(await searchCities('paris'.repeat(2000))).toEqual([]);
});

test('a common prefix gives 20 results', async () => {
  expect(await searchCities('sa')).toHaveLength(20);
});

test('namesakes in one region each name a larger town nearby', async () => {
  const cities = await findCities('live oak california');

  expect(cities.map((city) => city.nearbyCityName)).toEqual(['Santa Cruz', 'Yuba City']);
});

test('no query gives the same city twice', async () => {
  const queries = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ]{2,6}$/));
  const property = fc.asyncProperty(queries, async (query) => {
    const cities = (await findCities(query)).map((city) => JSON.stringify(city));

    expect(new Set(cities).size).toBe(cities.length);
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});

describe('matchedRange', () => {
  test.each([
    ['winn', 'Winn'],
    ['montre', 'Montré'],
    ['giess', 'Gieß'],
    ['vegas', 'Vegas'],
    ['saint lou', 'St. Lou'],
    ['st pau', 'Saint Pau'],
    ['sault saint', 'Sault Ste'],
    ['st johns', "St. John's"],
    ['trois ri', 'Trois-Ri'],
    ['paris tx', 'Paris'],
    ['winipeg', 'Winnipeg'],
  ])('of %s covers %s', async (query, expected) => {
    const [{ city, matchedRange }] = await searchCities(query);

    expect(city.name.slice(matchedRange.start, matchedRange.end)).toBe(expected);
  });

  test('is absent when an alias matched', async () => {
    const [match] = await searchCities('peking');

    expect(match).toEqual({ city: expect.objectContaining({ name: 'Beijing' }) });
  });
});

test('cities that match by name come before those that match part of an alias', async () => {
  const names = (await findCities('Winn')).slice(0, 10).map((city) => city.name);

  expect(names.filter((name) => !name.startsWith('Winn'))).toEqual([]);
});
