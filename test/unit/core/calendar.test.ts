import { describe, expect, it } from 'vitest';

import { deriveDaylight } from '@/core/forecast/daylight';
import { deriveDays } from '@/core/forecast/days';
import { deriveHours } from '@/core/forecast/hours';
import { selectMoment } from '@/core/forecast/moment';
import { DAY_MS, resolveTimezone } from '@/core/time';
import { formatClockTime, formatUpdateTime } from '@/core/timeFormat';

import { PLACES } from '../../support/cities';
import { createSnapshot, METRIC } from '../../support/snapshots';

function deriveView(place, fetchTime, viewTime = fetchTime) {
  const now = Date.parse(viewTime);
  const snapshot = createSnapshot(place, Date.parse(fetchTime));
  const moment = selectMoment(snapshot, now);
  return {
    moment,
    days: deriveDays(snapshot.daily, moment.date, 'metric'),
    daylight: deriveDaylight(snapshot, moment, now, METRIC),
    listHourLabels: (date) => deriveHours(snapshot, date, moment, METRIC).map(({ label }) => label),
  };
}

describe.each([
  ['2026-10-30T16:00Z', '2026-11-01', 25],
  ['2026-03-06T17:00Z', '2026-03-08', 23],
])('the Toronto week from %s, with a clock change on %s', (time, date, hourCount) => {
  it('lists each weekday once', () => {
    const weekdays = deriveView(PLACES.toronto, time).days.map(({ weekday }) => weekday);
    expect(weekdays).toEqual(['Today', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu']);
  });

  it(`has ${hourCount} hours on that day`, () => {
    expect(deriveView(PLACES.toronto, time).listHourLabels(date)).toHaveLength(hourCount);
  });
});

describe('a place in another zone than the device', () => {
  it("starts the week on the place's own date", () => {
    const { days } = deriveView(PLACES.auckland, '2026-06-11T22:00Z');
    expect(days[0]).toMatchObject({ weekday: 'Today', monthAndDay: 'Jun 12' });
    expect(days[1].spokenLabel).toBe('Saturday, rain, high 21, low 12, 60 percent');
  });

  it.each([
    ['Pacific/Auckland', '10:00'],
    ['America/St_Johns', '19:30'],
    ['Asia/Kathmandu', '03:45'],
    ['Asia/Kolkata', '03:30'],
  ])('shows 22:00 UTC in %s as %s', (timezone, expected) => {
    expect(formatClockTime(Date.parse('2026-06-11T22:00Z'), timezone, METRIC)).toBe(expected);
  });

  it("shows the hour that the device's own clock change skips", () => {
    const labels = deriveView(PLACES.paris, '2026-03-07T12:00Z').listHourLabels('2026-03-08');
    expect(labels.slice(0, 4)).toEqual(['00:00', '01:00', '02:00', '03:00']);
  });

  it('follows a 12-hour device', () => {
    const time = Date.parse('2026-06-11T22:05Z');
    expect(formatClockTime(time, 'America/Toronto', { uses24HourClock: false })).toBe('6:05 PM');
  });
});

describe('a zone that Intl rejects', () => {
  const time = Date.parse('2026-06-11T22:00Z');

  it.each([
    [88.4, '2026-06-11T18:30Z', '03:30'],
    [-52.7, '2026-06-11T02:30Z', '19:30'],
    [174.8, '2026-06-11T12:00Z', '10:00'],
  ])('takes its offset at longitude %d from the local midnight %s', (lon, midnight, expected) => {
    const timezone = resolveTimezone({ timezone: 'Unknown/Zone', lon }, Date.parse(midnight));
    expect(formatClockTime(time, timezone, METRIC)).toBe(expected);
  });

  it('estimates its offset from the longitude when no midnight is known', () => {
    expect(resolveTimezone({ timezone: 'Unknown/Zone', lon: 139.7 })).toBe('+09:00');
  });
});

describe('a snapshot from Thursday 23:00, viewed on Friday 07:00', () => {
  const fetchTime = '2026-05-14T23:00-04:00';
  const viewTime = '2026-05-15T07:00-04:00';

  it('starts the week on Friday', () => {
    const [firstDay] = deriveView(PLACES.toronto, fetchTime, viewTime).days;
    expect(firstDay).toMatchObject({ weekday: 'Today', date: '2026-05-15' });
  });

  it('shows the 07:00 forecast instead of the old observation', () => {
    const { moment } = deriveView(PLACES.toronto, fetchTime, viewTime);
    expect(moment.conditions).toMatchObject({ time: Date.parse(viewTime), temperatureC: 15 });
  });

  it('names the day of the update', () => {
    expect(formatUpdateTime(Date.parse(fetchTime), Date.parse(viewTime), METRIC)).toBe('Thu 23:00');
  });
});

it('has nothing to show from a snapshot that is older than its last hour', () => {
  const fetchedAt = Date.parse('2026-05-14T12:00Z');
  const snapshot = createSnapshot(PLACES.toronto, fetchedAt);
  expect(selectMoment(snapshot, fetchedAt + 8 * DAY_MS)).toBeUndefined();
});

describe('a day without sunrise and sunset', () => {
  it.each([
    ['2026-06-21T10:00Z', 'Sun up all day'],
    ['2026-12-21T10:00Z', 'Sun down all day'],
  ])('in Tromsø at %s reads "%s"', (time, expected) => {
    expect(deriveView(PLACES.tromso, time).daylight.polarLabel).toBe(expected);
  });

  it('in Toronto shows dashes', () => {
    const { daylight } = deriveView(PLACES.toronto, '2026-06-21T16:00Z');
    expect(daylight).toMatchObject({ sunrise: '—', sunset: '—', polarLabel: undefined });
  });
});
