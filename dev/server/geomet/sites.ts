/** The sample city page sites: the larger cities of each province and territory. */
const SITE_ROWS: [id: string, name: string, lat: number, lon: number, timezone: string][] = [
  ['ab-50', 'Edmonton', 53.55, -113.49, 'America/Edmonton'],
  ['ab-52', 'Calgary', 51.05, -114.06, 'America/Edmonton'],
  ['bc-48', 'Kelowna', 49.89, -119.5, 'America/Vancouver'],
  ['bc-74', 'Vancouver', 49.25, -123.12, 'America/Vancouver'],
  ['bc-85', 'Victoria', 48.43, -123.37, 'America/Vancouver'],
  ['mb-38', 'Winnipeg', 49.88, -97.15, 'America/Winnipeg'],
  ['nb-29', 'Fredericton', 45.96, -66.64, 'America/Moncton'],
  ['nb-36', 'Moncton', 46.1, -64.79, 'America/Moncton'],
  ['nl-24', "St. John's", 47.56, -52.71, 'America/St_Johns'],
  ['ns-19', 'Halifax', 44.65, -63.58, 'America/Halifax'],
  ['nt-24', 'Yellowknife', 62.45, -114.37, 'America/Edmonton'],
  ['nu-21', 'Iqaluit', 63.75, -68.52, 'America/Iqaluit'],
  ['on-40', 'Greater Sudbury', 46.49, -80.99, 'America/Toronto'],
  ['on-69', 'Kingston', 44.23, -76.49, 'America/Toronto'],
  ['on-77', 'Hamilton', 43.26, -79.87, 'America/Toronto'],
  ['on-82', 'Kitchener-Waterloo', 43.45, -80.49, 'America/Toronto'],
  ['on-94', 'Windsor', 42.3, -83.02, 'America/Toronto'],
  ['on-100', 'Thunder Bay', 48.38, -89.25, 'America/Toronto'],
  ['on-107', 'St. Catharines', 43.16, -79.25, 'America/Toronto'],
  ['on-118', 'Ottawa', 45.4, -75.69, 'America/Toronto'],
  ['on-137', 'London', 42.98, -81.25, 'America/Toronto'],
  ['on-143', 'Toronto', 43.74, -79.37, 'America/Toronto'],
  ['pe-5', 'Charlottetown', 46.24, -63.13, 'America/Halifax'],
  ['qc-133', 'Québec', 46.81, -71.21, 'America/Toronto'],
  ['qc-136', 'Sherbrooke', 45.4, -71.89, 'America/Toronto'],
  ['qc-147', 'Montréal', 45.51, -73.56, 'America/Toronto'],
  ['sk-32', 'Regina', 50.45, -104.62, 'America/Regina'],
  ['sk-40', 'Saskatoon', 52.13, -106.67, 'America/Regina'],
  ['yt-16', 'Whitehorse', 60.72, -135.06, 'America/Whitehorse'],
];

export const SITES = SITE_ROWS.map(([id, name, lat, lon, timezone]) => ({
  id,
  name,
  lat,
  lon,
  timezone,
}));

export type Site = (typeof SITES)[number];
