import { describe, expect, it } from 'vitest';

import { findOtherPlaceAlert, mergeAlerts, selectActiveAlerts } from '@/core/alerts/active';
import { formatAlertExpiry, getAlertLink, unwrapLines } from '@/core/alerts/labels';
import { DAY_MS, HOUR_MS } from '@/core/time';

import { createAlert, METRIC } from '../../support/snapshots';

const NOW = Date.parse('2026-05-12T18:05Z');
const alert = createAlert(NOW);

describe('selectActiveAlerts', () => {
  it('sorts by severity, then by effective time', () => {
    const alerts = [
      createAlert(NOW, { id: 'minor', severity: 'minor', effective: 1 }),
      createAlert(NOW, { id: 'later-severe', effective: 3 }),
      createAlert(NOW, { id: 'earlier-severe', effective: 2 }),
      createAlert(NOW, { id: 'extreme', severity: 'extreme', effective: 4 }),
    ];
    const ids = selectActiveAlerts(alerts, NOW).map(({ id }) => id);
    expect(ids).toEqual(['extreme', 'earlier-severe', 'later-severe', 'minor']);
  });

  it('merges two ids with the same headline, agency and times', () => {
    expect(selectActiveAlerts([alert, { ...alert, id: 'copy' }], NOW)).toEqual([alert]);
  });

  it('drops an alert at its expiry', () => {
    expect(selectActiveAlerts([alert], alert.expires - 1)).toEqual([alert]);
    expect(selectActiveAlerts([alert], alert.expires)).toEqual([]);
  });

  it('keeps an alert that has no expiry', () => {
    expect(selectActiveAlerts([{ ...alert, expires: undefined }], NOW + DAY_MS)).toHaveLength(1);
  });
});

describe('mergeAlerts', () => {
  const cachedAlerts = [{ ...alert, description: 'Full text' }];
  const mergeResponse = (alerts, areAlertsChecked) =>
    mergeAlerts(cachedAlerts, { alerts, areAlertsChecked, fetchedAt: NOW });

  it('keeps cached alerts when the source could not check them', () => {
    expect(mergeResponse([], false)).toEqual(cachedAlerts);
  });

  it('drops cached alerts that a successful check no longer lists', () => {
    expect(mergeResponse([], true)).toEqual([]);
  });

  it('keeps the downloaded text of an unchanged alert', () => {
    expect(mergeResponse([alert], true)).toEqual(cachedAlerts);
  });

  it('discards the downloaded text of an alert that was updated under the same id', () => {
    const [updatedAlert] = mergeResponse([{ ...alert, expires: NOW + 2 * HOUR_MS }], true);
    expect(updatedAlert.description).toBeUndefined();
  });
});

describe('findOtherPlaceAlert', () => {
  it('finds a severe alert at another place', () => {
    expect(findOtherPlaceAlert([alert], 'paris')).toBe(alert);
  });

  it('ignores a moderate alert', () => {
    expect(findOtherPlaceAlert([{ ...alert, severity: 'moderate' }], 'paris')).toBeUndefined();
  });

  it('ignores an alert that the shown place has too', () => {
    expect(
      findOtherPlaceAlert([alert, { ...alert, placeId: 'current' }], 'current'),
    ).toBeUndefined();
  });
});

describe('labels', () => {
  it.each([
    [HOUR_MS, 'until 15:05'],
    [DAY_MS, 'until Wed 14:05'],
    [9 * DAY_MS, 'until May 21 14:05'],
  ])('writes an expiry in %d ms as "%s"', (durationMs, expected) => {
    const expiringAlert = { ...alert, expires: NOW + durationMs };
    expect(formatAlertExpiry(expiringAlert, NOW, 'America/Toronto', METRIC)).toBe(expected);
  });

  it('opens an https link', () => {
    const detailsUrl = 'https://weather.example/alert?id=1';
    expect(getAlertLink({ ...alert, detailsUrl })).toBe(detailsUrl);
  });

  it.each([
    'http://weather.example',
    'javascript:alert(1)',
    'tel:123',
    '#id',
    'https://',
    undefined,
  ])('does not open the link %s', (detailsUrl) =>
    expect(getAlertLink({ ...alert, detailsUrl })).toBeUndefined(),
  );

  it('joins the lines of a hard-wrapped sentence', () => {
    const firstLine = '* WHAT...Southwest winds of 35 to 45 mph, with gusts of up to';
    expect(unwrapLines(`${firstLine}\n65 mph.`)).toBe(`${firstLine} 65 mph.`);
  });

  it('keeps paragraphs, short lines and list items', () => {
    const longLine = 'The following locations are in the path of this line of storms';
    const text = `${longLine}\n- Buffalo\n- Erie\n\n${longLine}\n\nEnd`;
    expect(unwrapLines(text)).toBe(text);
  });
});
