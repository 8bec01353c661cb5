/** A city page's `forecastGroup`: day and night periods with a weekday name and no date. */
import { range } from 'es-toolkit';

import { describeCondition } from '@/core/forecast/conditions';
import {
  addLocalDays,
  getLocalDate,
  getLocalTimestamp,
  HOUR_MS,
  type LocalDate,
} from '@/core/time';
import { formatLocalDate } from '@/core/timeFormat';

import { formatInstant } from '../format';
import type { SampleRequest } from '../request';
import { getHourlyWeather, summarizePeriod } from '../weather/period';
import { wrapLanguages, wrapMeasure } from './bilingual';
import { buildIcon } from './icons';
import type { Site } from './sites';

const MORNING_ISSUE_HOUR = 5;
const AFTERNOON_ISSUE_HOUR = 16;
/** Counted from the day of the issue, so the last day has no night. */
const PERIOD_COUNT = 13;
const PERIOD_MS = 12 * HOUR_MS;

/** ECCC states a chance only from 30 to 70 percent. */
function formatChanceSentence(precipChance: number): string {
  const percent = Math.round(precipChance * 10) * 10;
  return percent >= 30 && percent <= 70 ? ` ${percent} percent chance of precipitation.` : '';
}

function buildPeriod(site: Site, issueDate: LocalDate, index: number, request: SampleRequest) {
  const isNight = index % 2 === 1;
  const date = addLocalDays(issueDate, Math.floor(index / 2));
  const start = getLocalTimestamp(date, isNight ? 18 : 6, site.timezone);
  const weather = summarizePeriod(getHourlyWeather(site, start, start + PERIOD_MS, request));

  const name = formatLocalDate(date, 'EEEE') + (isNight ? ' night' : '');
  const { label } = describeCondition(weather.conditionCode, !isNight);
  const temperatureC = Math.round(isNight ? weather.lowC : weather.highC);
  return {
    period: {
      ...wrapMeasure(name),
      textForecastName: wrapLanguages(['Today', 'Tonight'][index] ?? name),
    },
    temperatures: {
      temperature: [
        { class: wrapLanguages(isNight ? 'low' : 'high'), ...wrapMeasure(temperatureC) },
      ],
    },
    abbreviatedForecast: {
      icon: buildIcon(weather.conditionCode, !isNight),
      textSummary: wrapLanguages(label),
    },
    textSummary: wrapLanguages(`${label}.${formatChanceSentence(weather.precipChance)}`),
  };
}

/** The afternoon issue starts with its night, and stays until the next morning's issue. */
export function buildForecastGroup(site: Site, request: SampleRequest) {
  const issueDate = getLocalDate(request.time - MORNING_ISSUE_HOUR * HOUR_MS, site.timezone);
  const getIssueTime = (hour: number) => getLocalTimestamp(issueDate, hour, site.timezone);
  const isAfternoonIssue = request.time >= getIssueTime(AFTERNOON_ISSUE_HOUR);
  const issueTime = getIssueTime(isAfternoonIssue ? AFTERNOON_ISSUE_HOUR : MORNING_ISSUE_HOUR);
  return {
    timestamp: wrapLanguages(formatInstant(issueTime)),
    forecasts: range(isAfternoonIssue ? 1 : 0, PERIOD_COUNT).map((index) =>
      buildPeriod(site, issueDate, index, request),
    ),
  };
}
