import { expect, it } from 'vitest';

import { formatDistinctName } from '@/core/places/labels';

import { CITIES } from '../../support/cities';

const listNames = (places) => places.map((place) => formatDistinctName(place, places));

it('adds the region only to namesakes', () => {
  const names = listNames([CITIES.portlandOregon, CITIES.paris, CITIES.portlandMaine]);
  expect(names).toEqual(['Portland, Oregon', 'Paris', 'Portland, Maine']);
});

it('tells namesakes in one region apart by a nearby town', () => {
  const liveOak = { name: 'Live Oak', region: 'California', country: 'United States' };
  const names = listNames([
    { ...liveOak, nearbyCityName: 'Santa Cruz' },
    { ...liveOak, nearbyCityName: 'Yuba City' },
  ]);
  expect(names).toEqual(['Live Oak near Santa Cruz', 'Live Oak near Yuba City']);
});

it('tells namesakes in regions of the same name apart by country', () => {
  const cordoba = { name: 'Córdoba', region: 'Córdoba' };
  const names = listNames([
    { ...cordoba, country: 'Argentina' },
    { ...cordoba, country: 'Colombia' },
  ]);
  expect(names).toEqual(['Córdoba, Argentina', 'Córdoba, Colombia']);
});
