import { expect, test } from 'vitest';

import { SAMPLE_BULLETINS } from '@/dev/server/weather/alerts';

import { CHICAGO, createPlace, setUpProvider, VISIBLE } from './fixtures';

async function fetchEditedAlerts(editCollection) {
  const { provider, editResponses } = await setUpProvider({ scenario: { hasAlerts: true } });
  editResponses('/weather/', (body) => editCollection(body.weatherAlerts));
  return provider.fetchForecast(CHICAGO, VISIBLE);
}

test('a response without the data set means that there is no alert', async () => {
  const { provider } = await setUpProvider();
  expect(await provider.fetchForecast(CHICAGO, VISIBLE)).toMatchObject({
    alerts: [],
    areAlertsChecked: true,
  });
});

test('alerts are unchecked for a place without a country', async () => {
  const { provider } = await setUpProvider();
  const snapshot = await provider.fetchForecast(createPlace('Sea', 30, -40, 'UTC'), VISIBLE);
  expect(snapshot).toMatchObject({ source: 'weatherkit', areAlertsChecked: false });
});

test.each([
  ['unavailable', (collection) => (collection.metadata.temporarilyUnavailable = true), 2],
  ['not a list', (collection) => (collection.alerts = null), 0],
  ['missing a headline', (collection) => delete collection.alerts[0].description, 1],
])('alerts are unchecked if the data set is %s', async (_, editCollection, alertCount) => {
  const { alerts, areAlertsChecked } = await fetchEditedAlerts(editCollection);
  expect(areAlertsChecked).toBe(false);
  expect(alerts).toHaveLength(alertCount);
});

test.each([
  [{ severity: 'catastrophic' }, { severity: 'unknown' }],
  [{ expireTime: '9999-12-31T23:59:59Z' }, { expires: undefined }],
  [{ detailsUrl: '#abc' }, { detailsUrl: expect.stringMatching(/^https:.+#abc$/) }],
])('an alert with %j is kept', async (fields, expected) => {
  const { alerts } = await fetchEditedAlerts(({ alerts: [alert] }) => Object.assign(alert, fields));
  expect(alerts[0]).toMatchObject({ headline: 'High Wind Warning', ...expected });
});

test("the description is the agency's unaltered text", async () => {
  const { provider } = await setUpProvider({ scenario: { hasAlerts: true } });
  const { alerts } = await provider.fetchForecast(CHICAGO, VISIBLE);
  expect(await provider.fetchAlertDescription(alerts[0]!)).toBe(SAMPLE_BULLETINS[0].text);
});
