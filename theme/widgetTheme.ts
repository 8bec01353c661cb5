/** The app's colors and symbols in the form that a widget timeline embeds. */
import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';

import type { Sky } from '@/core/forecast/conditions';
import type { HexColor, WidgetAlert, WidgetEntry, WidgetRangeBar } from '@/core/widgets/format';
import type { WidgetTheme } from '@/core/widgets/types';

import { SEVERITY_COLORS } from './colors';
import { ICON_COLORS, SF_SYMBOLS } from './conditionIcons';
import { DEFAULT_SKY, getSkyColors } from './skies';
import { getRangeColors } from './temperatureColors';

/** White text covers a whole widget, so it takes only the upper part of the sky. */
const getUpperSkyColors = memoize(
  (sky: Sky) => getSkyColors(sky).slice(0, 2) as WidgetEntry['skyColors'],
  { getCacheKey: ({ group, isDimmed }) => `${group} ${isDimmed}` },
);

export const WIDGET_THEME: WidgetTheme = {
  getSkyColors: (sky = DEFAULT_SKY) => getUpperSkyColors(sky),
  getRangeColors: (lowC, highC) => getRangeColors(lowC, highC) as WidgetRangeBar['colors'],
  getAlertColors: (severity) => SEVERITY_COLORS[severity] as WidgetAlert['colors'],
  symbols: mapValues(SF_SYMBOLS, ({ name, colors }) => {
    const [primaryRole, secondaryRole = primaryRole] = colors;
    return {
      name,
      primaryColor: ICON_COLORS.sky[primaryRole] as HexColor,
      secondaryColor: ICON_COLORS.sky[secondaryRole] as HexColor,
    };
  }),
};
