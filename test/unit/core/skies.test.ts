import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { describe, expect, it } from 'vitest';

import { describeCondition, SKY_GROUPS } from '@/core/forecast/conditions';
import { ON_SKY, SEVERITY_COLORS } from '@/theme/colors';
import { mixColors } from '@/theme/mixColors';
import { getSkyColors } from '@/theme/skies';

extend([a11yPlugin]);

const MIN_CONTRAST = 4.5;

it.each([
  ['PartlyCloudy', true, { group: 'clear-day', isDimmed: false }],
  ['Clear', false, { group: 'clear-night', isDimmed: false }],
  ['FreezingRain', false, { group: 'rain', isDimmed: true }],
  ['Haze', true, { group: 'fog', isDimmed: false }],
  ['constructor', true, { group: 'cloudy', isDimmed: false }],
])('gives the code %s with daylight %s the sky %j', (code, isDaylight, expected) => {
  expect(describeCondition(code, isDaylight).sky).toEqual(expected);
});

describe.each(SKY_GROUPS)('white text on the %s sky', (group) => {
  const [top, middle] = getSkyColors({ group, isDimmed: false });

  it('is legible down to the middle color', () => {
    expect(colord(ON_SKY.text).contrast(middle)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('is legible on an unselected chip', () => {
    const skyBehindChip = mixColors(top, middle, 0.25);
    const chip = mixColors(skyBehindChip, '#FFFFFF', colord(ON_SKY.chip).alpha());
    expect(colord(ON_SKY.text).contrast(chip)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(Object.entries(SEVERITY_COLORS))('has legible text on a %s alert', (_, colors) => {
  expect(colord(colors.text).contrast(colors.background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
