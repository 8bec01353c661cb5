import { describe, expect, it } from 'vitest';

import { deriveReadings } from '@/core/forecast/readings';
import { deriveSummary } from '@/core/forecast/summary';
import { deriveWind, getNearestAngle } from '@/core/forecast/wind';
import { formatPrecipRate, formatTemperature } from '@/core/units';

import { CONDITIONS } from '../../support/snapshots';

describe('temperature', () => {
  it('converts 20 °C to 68 °F', () => {
    expect(formatTemperature(20, 'imperial')).toBe('68°');
  });

  it.each([
    [-0.4, 'metric'],
    [-17.9, 'imperial'],
  ])('shows and speaks %d °C in %s as an unsigned zero', (temperatureC, units) => {
    const summary = deriveSummary({ conditions: { ...CONDITIONS, temperatureC } }, units);
    expect(summary.temperature).toBe('0°');
    expect(summary.spokenConditions).toBe('0 degrees, partly cloudy');
  });
});

describe('wind', () => {
  const deriveMetricWind = (fields) => deriveWind({ ...CONDITIONS, ...fields }, 'metric');

  it.each([
    [0, 'N 20'],
    [348, 'NNW 20'],
    [349, 'N 20'],
    [359, 'N 20'],
    [360, 'N 20'],
  ])('labels %d° as %s', (windDirectionDeg, expected) => {
    expect(deriveMetricWind({ windDirectionDeg }).label).toBe(expected);
  });

  it('reads "Calm" with no direction and no gust at speed 0', () => {
    expect(deriveMetricWind({ windSpeedKph: 0 })).toEqual({
      label: 'Calm',
      spokenLabel: 'Wind calm',
      gustExcessKph: 0,
    });
  });

  it.each([undefined, 20])('has no gust label for the gust %s', (windGustKph) => {
    expect(deriveMetricWind({ windGustKph }).gustLabel).toBeUndefined();
  });

  it('converts speed and gust to mph', () => {
    expect(deriveWind(CONDITIONS, 'imperial')).toMatchObject({
      label: 'W 12',
      gustLabel: 'gust 22 mph',
    });
  });

  it('turns the vane by 20° from 350° to 10°, and back', () => {
    expect(getNearestAngle(350, 10)).toBe(370);
    expect(getNearestAngle(10, 350)).toBe(-10);
  });
});

describe('readings', () => {
  it('converts pressure, visibility and precipitation to imperial', () => {
    const { pressure, visibility } = deriveReadings(CONDITIONS, 'imperial');
    expect(pressure).toMatchObject({ value: '29.92', unit: 'inHg' });
    expect(visibility).toMatchObject({ value: '10', unit: 'mi' });
    expect(formatPrecipRate(2.5, 'imperial')).toBe('0.10');
  });

  it('keeps a decimal for visibility in fog', () => {
    const { visibility } = deriveReadings({ ...CONDITIONS, visibilityKm: 0.24 }, 'metric');
    expect(visibility.value).toBe('0.2');
  });

  it('shows a dash for a value that the source lacks', () => {
    const readings = deriveReadings({ temperatureC: 1, isDaylight: true }, 'metric');
    expect(Object.values(readings).map(({ value }) => value)).toEqual(Array(5).fill('—'));
  });
});
