/** The headline values that the forecast, the chips, the place cards and the widgets share. */
import { joinParts } from '../text';
import { formatTemperature, MISSING_VALUE, roundTemperature, type Units } from '../units';
import { describeCondition, type ConditionIconName, type Sky } from './conditions';
import type { ForecastMoment } from './moment';
import type { DailyForecast } from './types';

export interface ForecastSummary {
  temperature: string;
  feelsLike: string;
  high: string;
  low: string;
  conditionLabel: string;
  icon: ConditionIconName;
  sky: Sky;
  /** "21 degrees, partly cloudy" */
  spokenConditions: string;
  /** "feels like 20" */
  spokenFeelsLike?: string;
  /** "high 23, low 11" */
  spokenRange: string;
}

function formatSpokenTemperature(label: string, celsius: number | undefined, units: Units) {
  return celsius === undefined ? undefined : `${label} ${roundTemperature(celsius, units)}`;
}

export function formatSpokenRange(day: DailyForecast | undefined, units: Units): string {
  return joinParts([
    formatSpokenTemperature('high', day?.highC, units),
    formatSpokenTemperature('low', day?.lowC, units),
  ]);
}

export function deriveSummary({ conditions, day }: ForecastMoment, units: Units): ForecastSummary {
  const { label, icon, sky } = describeCondition(conditions.conditionCode, conditions.isDaylight);
  return {
    temperature: formatTemperature(conditions.temperatureC, units),
    feelsLike: formatTemperature(conditions.feelsLikeC, units),
    high: formatTemperature(day?.highC, units),
    low: formatTemperature(day?.lowC, units),
    conditionLabel: label ?? MISSING_VALUE,
    icon,
    sky,
    spokenConditions: joinParts([
      `${roundTemperature(conditions.temperatureC, units)} degrees`,
      label?.toLowerCase(),
    ]),
    spokenFeelsLike: formatSpokenTemperature('feels like', conditions.feelsLikeC, units),
    spokenRange: formatSpokenRange(day, units),
  };
}
