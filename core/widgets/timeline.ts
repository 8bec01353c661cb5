/** Derives the next 24 hours of one place, so that its widgets stay right with the app closed. */
import { uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

import { deriveHour } from '../forecast/hours';
import { selectMoment, type ForecastMoment } from '../forecast/moment';
import { deriveSummary } from '../forecast/summary';
import type { ForecastSnapshot } from '../forecast/types';
import { CURRENT_PLACE_ID } from '../places/types';
import type { DisplayOptions } from '../settings';
import { HOUR_MS, type Timestamp } from '../time';
import { deriveWidgetAlert, findAlertIndex, selectMarkedAlerts } from './alerts';
import { formatPlaceUrl } from './choices';
import { deriveWidgetCredit, deriveWidgetDays, deriveWidgetSummary } from './content';
import { listEntryTimes, TIMELINE_DURATION_MS } from './entryTimes';
import {
  WIDGET_FORMAT_VERSION,
  WIDGET_HOUR_COUNT,
  type WidgetEntry,
  type WidgetTimeline,
} from './format';
import type { WidgetTheme } from './types';

const NO_FORECAST_MESSAGE = 'Open Rainvane to update';
const NO_LOCATION_MESSAGE = 'Open Rainvane to enable location';

export interface TimelinePlace {
  id: string;
  name: string;
  snapshot?: ForecastSnapshot;
  /** `true` for the current location while the app may not read the position. */
  needsPermission?: boolean;
}

interface TimelineOptions extends DisplayOptions {
  now: Timestamp;
  theme: WidgetTheme;
}

function createMessageEntry(time: Timestamp, message: string, theme: WidgetTheme): WidgetEntry {
  return { time, message, skyColors: theme.getSkyColors() };
}

/** Returns `undefined` if `snapshot` has no data for any part of the timeline. */
function deriveForecast(snapshot: ForecastSnapshot, options: TimelineOptions) {
  const { now, theme, units } = options;
  const endTime = now + TIMELINE_DURATION_MS;
  const alerts = selectMarkedAlerts(snapshot.alerts, now);
  const times = listEntryTimes(snapshot, alerts, now);
  const moments = times.map((time) => selectMoment(snapshot, time));
  const firstMoment = moments.find(Boolean);
  if (!firstMoment) return undefined;

  const dates = uniq(moments.flatMap((moment) => moment?.date ?? []));
  const hours = snapshot.hourly.filter(
    ({ time }) => now < time && time < endTime + WIDGET_HOUR_COUNT * HOUR_MS,
  );

  function deriveEntry(time: Timestamp, moment: ForecastMoment | undefined): WidgetEntry {
    if (!moment) return createMessageEntry(time, NO_FORECAST_MESSAGE, theme);
    const summary = deriveSummary(moment, units);
    return {
      time,
      skyColors: theme.getSkyColors(summary.sky),
      weather: {
        ...deriveWidgetSummary(summary, snapshot.fetchedAt, time),
        firstHourIndex: hours.filter((hour) => hour.time <= time).length,
        dayListIndex: dates.indexOf(moment.date),
        alertIndex: findAlertIndex(alerts, time),
      },
    };
  }

  return {
    credit: deriveWidgetCredit(snapshot.source),
    entries: [
      ...times.map((time, index) => deriveEntry(time, moments[index])),
      createMessageEntry(endTime, NO_FORECAST_MESSAGE, theme),
    ],
    hours: hours
      .map((hour) => deriveHour(hour, firstMoment, snapshot.timezone, options))
      .map((hour) => pick(hour, ['label', 'icon', 'temperature', 'spokenLabel'])),
    dayLists: dates.map((date) => deriveWidgetDays(snapshot.daily, date, options)),
    alerts: alerts.map((alert) => deriveWidgetAlert(alert, theme)),
    symbols: theme.symbols,
  };
}

function createMissingForecast(
  { needsPermission }: TimelinePlace,
  { now, theme }: TimelineOptions,
) {
  const message = needsPermission ? NO_LOCATION_MESSAGE : NO_FORECAST_MESSAGE;
  const entries = [createMessageEntry(now, message, theme)];
  return { entries, hours: [], dayLists: [], alerts: [], symbols: {} };
}

export function buildTimeline(place: TimelinePlace, options: TimelineOptions): WidgetTimeline {
  const forecast = place.snapshot && deriveForecast(place.snapshot, options);
  return {
    version: WIDGET_FORMAT_VERSION,
    placeName: place.name,
    isCurrentLocation: place.id === CURRENT_PLACE_ID,
    url: formatPlaceUrl(place.id),
    ...(forecast ?? createMissingForecast(place, options)),
  };
}
