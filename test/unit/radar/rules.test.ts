import { expect, test } from 'vitest';

import { intersectsCoverage, isPlaceCovered } from '@/core/radar/coverage';
import { formatLegendRange } from '@/core/radar/legend';
import { getPresetLayer } from '@/core/radar/presetLayer';
import { readGoogleMapsKey } from '@/device/map/googleMapsKey';

import { CITIES } from '../../support/cities';
import { getPhoneArea } from './fixtures';

test.each([
  ['US', true],
  ['CA', true],
  ['PR', true],
  ['MX', false],
  [undefined, false],
])('coverage of the country %s is %s', (countryCode, expected) => {
  expect(isPlaceCovered({ countryCode })).toBe(expected);
});

test.each([
  ['Iqaluit', true, CITIES.iqaluit],
  ['Honolulu', true, { lat: 21.3, lon: -157.9 }],
  ['Paris', false, CITIES.paris],
  ['Lima', false, CITIES.lima],
])('coverage of a view of %s is %s', (_, expected, position) => {
  expect(intersectsCoverage(getPhoneArea(position).bounds)).toBe(expected);
});

test.each([
  ['Snow', 2, 'snow'],
  ['FreezingRain', -2, 'rain'],
  ['Clear', -8, 'snow'],
  ['Clear', 8, 'rain'],
])('%s at %i °C presets %s', (conditionCode, temperatureC, expected) => {
  expect(getPresetLayer({ conditionCode, temperatureC, isDaylight: true })).toBe(expected);
});

test.each([
  ['rain', 'metric', '0.1 to 200 mm/h'],
  ['rain', 'imperial', '0.004 to 7.9 in/h'],
  ['snow', 'metric', '0.1 to 20 cm/h'],
  ['snow', 'imperial', '0.04 to 7.9 in/h'],
])('the %s legend in %s units runs from %s', (layer, units, expected) => {
  expect(formatLegendRange(layer, units)).toBe(expected);
});

test.each(['android', undefined])(
  'a keyless store build for platform %s is refused',
  (platform) => {
    const env = { EAS_BUILD_PROFILE: 'production', EAS_BUILD_PLATFORM: platform };
    expect(() => readGoogleMapsKey(env)).toThrow('GOOGLE_MAPS_ANDROID_API_KEY');
  },
);

test.each([
  [{ EAS_BUILD_PROFILE: 'production', EAS_BUILD_PLATFORM: 'ios' }, undefined],
  [{ EAS_BUILD_PROFILE: 'preview', GOOGLE_MAPS_ANDROID_API_KEY: ' ' }, undefined],
  [{ EAS_BUILD_PROFILE: 'production', GOOGLE_MAPS_ANDROID_API_KEY: 'key' }, 'key'],
])('the environment %o configures the Maps key %s', (env, expected) => {
  expect(readGoogleMapsKey(env)).toBe(expected);
});
