/** What release 1.0.0 stores. Every later release must open it, so these values never change. */
import { expect, it } from 'vitest';

import { createDevice } from '../../support/testApp';

const STORAGE = {
  'rainvane.settings.v1':
    '{"units":"imperial","isOnboarded":true,"lastSelectedPlaceId":"5b1f0c1e-7d0a-4c57-9d53-2f6f4a8e9b02","locationPermission":"granted"}',
  'rainvane.places.v1': [
    '{"name":"Winnipeg","region":"Manitoba","country":"Canada","countryCode":"CA","lat":49.884,"lon":-97.147,"timezone":"America/Winnipeg","id":"0e6c7a52-3b9d-4f11-8a47-c1d2e3f4a501","isStarred":true,"createdAt":"2026-05-01T12:00:00.000Z","sortOrder":0}',
    '{"name":"Live Oak","region":"California","country":"United States","countryCode":"US","lat":39.276,"lon":-121.66,"timezone":"America/Los_Angeles","nearbyCityName":"Yuba City","id":"5b1f0c1e-7d0a-4c57-9d53-2f6f4a8e9b02","isStarred":true,"createdAt":"2026-05-02T12:00:00.000Z","sortOrder":1}',
  ].join('\n'),
  'rainvane.current-place.v1':
    '{"city":{"name":"Toronto","region":"Ontario","country":"Canada","countryCode":"CA","lat":43.7,"lon":-79.416,"timezone":"America/Toronto"},"country":"Canada","countryCode":"CA","timezone":"America/Toronto","lat":43.653,"lon":-79.383,"id":"current","name":"Toronto","region":"Ontario"}',
};

const SNAPSHOT =
  '{"placeId":"current","coordinates":{"lat":43.653,"lon":-79.383},"timezone":"America/Toronto","fetchedAt":1778608800000,"source":"weatherkit","current":{"temperatureC":20,"feelsLikeC":19,"conditionCode":"Rain","isDaylight":true,"windSpeedKph":20,"windGustKph":35,"windDirectionDeg":270,"uvIndex":4,"pressureHpa":1013.25,"pressureTrend":"rising","visibilityKm":16.1,"dewPointC":9,"humidity":0.48},"daily":[{"date":"2026-05-12","highC":21,"lowC":12,"conditionCode":"Rain","precipChance":0.6,"sunrise":1778579760000,"sunset":1778632320000}],"hourly":[{"time":1778608800000,"temperatureC":20,"isDaylight":true,"precipChance":0.6}],"minutes":[{"time":1778608800000,"precipIntensityMmH":2.5,"precipChance":0.9,"precipType":"rain"}],"alerts":[{"id":"a1","placeId":"current","headline":"Wind warning","severity":"severe","agency":"Environment Canada","effective":1778608800000,"expires":1778612400000,"description":"Strong winds.","detailsUrl":"https://weather.gc.ca/"}],"areAlertsChecked":true}';

async function launchOnFormat1() {
  const device = await createDevice();
  for (const [key, value] of Object.entries(STORAGE)) await device.storage.setItem(key, value);
  await device.cache.setItem('snapshot.v1.current', SNAPSHOT);
  // In the background, no new fix or forecast replaces what was stored.
  device.foreground.set(false);
  return device.launchApp();
}

it('opens the places', async () => {
  const app = await launchOnFormat1();
  const expected = STORAGE['rainvane.places.v1'].split('\n').map((line) => JSON.parse(line));
  expect(app.getList().starred).toEqual(expected);
});

it('opens the settings', async () => {
  const app = await launchOnFormat1();
  expect(app.stores.settings.getState()).toMatchObject({ units: 'imperial', isOnboarded: true });
  expect(app.stores.location.getState().permission).toBe('granted');
  expect(app.getList().selectedId).toBe('5b1f0c1e-7d0a-4c57-9d53-2f6f4a8e9b02');
});

it('opens the current place', async () => {
  const app = await launchOnFormat1();
  expect(app.getCurrentPlace()).toEqual(JSON.parse(STORAGE['rainvane.current-place.v1']));
});

it('opens the snapshot', async () => {
  const app = await launchOnFormat1();
  await app.forecasts.restoreSnapshot(app.getCurrentPlace());
  expect(app.forecasts.getSnapshot(app.getCurrentPlace())).toEqual(JSON.parse(SNAPSHOT));
});
