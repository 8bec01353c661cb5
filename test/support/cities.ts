import type { City, SavedPlace } from '@/core/places/types';

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

function createCity(name, region, countryCode, lat, lon, timezone): City {
  return { name, region, country: COUNTRY_NAMES.of(countryCode), countryCode, lat, lon, timezone };
}

export const CITIES = {
  buffalo: createCity('Buffalo', 'New York', 'US', 42.886, -78.878, 'America/New_York'),
  winnipeg: createCity('Winnipeg', 'Manitoba', 'CA', 49.884, -97.147, 'America/Winnipeg'),
  paris: createCity('Paris', 'Île-de-France', 'FR', 48.853, 2.349, 'Europe/Paris'),
  halifax: createCity('Halifax', 'Nova Scotia', 'CA', 44.643, -63.577, 'America/Halifax'),
  tokyo: createCity('Tokyo', 'Tokyo', 'JP', 35.69, 139.692, 'Asia/Tokyo'),
  toronto: createCity('Toronto', 'Ontario', 'CA', 43.7, -79.416, 'America/Toronto'),
  vancouver: createCity(
    'Vancouver',
    'British Columbia',
    'CA',
    49.25,
    -123.119,
    'America/Vancouver',
  ),
  auckland: createCity('Auckland', 'Auckland', 'NZ', -36.849, 174.763, 'Pacific/Auckland'),
  tromso: createCity('Tromsø', 'Troms', 'NO', 69.649, 18.955, 'Europe/Oslo'),
  portlandOregon: createCity('Portland', 'Oregon', 'US', 45.523, -122.676, 'America/Los_Angeles'),
  portlandMaine: createCity('Portland', 'Maine', 'US', 43.657, -70.259, 'America/New_York'),
  iqaluit: createCity('Iqaluit', 'Nunavut', 'CA', 63.747, -68.517, 'America/Iqaluit'),
  kathmandu: createCity('Kathmandu', 'Bagmati', 'NP', 27.702, 85.321, 'Asia/Kathmandu'),
  miami: createCity('Miami', 'Florida', 'US', 25.774, -80.194, 'America/New_York'),
  denver: createCity('Denver', 'Colorado', 'US', 39.739, -104.985, 'America/Denver'),
  london: createCity('London', 'England', 'GB', 51.509, -0.126, 'Europe/London'),
  nairobi: createCity('Nairobi', 'Nairobi', 'KE', -1.283, 36.817, 'Africa/Nairobi'),
  lima: createCity('Lima', 'Lima', 'PE', -12.043, -77.028, 'America/Lima'),
  calgary: createCity('Calgary', 'Alberta', 'CA', 51.05, -114.085, 'America/Edmonton'),
  saintJean: createCity(
    'Saint-Jean-sur-Richelieu',
    'Quebec',
    'CA',
    45.307,
    -73.263,
    'America/Toronto',
  ),
};

export function createSavedPlace(city: City, id: string): SavedPlace {
  return { ...city, id, isStarred: true, createdAt: '2026-01-01T00:00:00.000Z' };
}

/** The 20 cities as starred places. Each id is its key, such as `winnipeg`. */
export const PLACES = Object.fromEntries(
  Object.entries(CITIES).map(([id, city]) => [id, createSavedPlace(city, id)]),
) as Record<keyof typeof CITIES, SavedPlace>;

export const TWENTY_PLACES = Object.values(PLACES);
