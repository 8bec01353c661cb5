/** Looks up what a widget draws at one instant. targets/widget/Frame.swift does this on iOS. */
import { CURRENT_PLACE_ID } from '../places/types';
import { joinParts } from '../text';
import type { Timestamp } from '../time';
import { formatPlaceUrl } from './choices';
import {
  WIDGET_HOUR_COUNT,
  type WidgetAlert,
  type WidgetDay,
  type WidgetEntry,
  type WidgetHour,
  type WidgetTimeline,
} from './format';
import type { WidgetTheme } from './types';

export const EMPTY_MESSAGE = 'Open the app to get started';

export interface WidgetFrame
  extends
    Omit<WidgetEntry, 'time'>,
    Pick<WidgetTimeline, 'placeName' | 'isCurrentLocation' | 'url' | 'credit'> {
  hours: WidgetHour[];
  days: WidgetDay[];
  alert?: WidgetAlert;
}

function createEmptyFrame(theme: WidgetTheme): WidgetFrame {
  return {
    placeName: 'Rainvane',
    isCurrentLocation: false,
    url: formatPlaceUrl(CURRENT_PLACE_ID),
    skyColors: theme.getSkyColors(),
    message: EMPTY_MESSAGE,
    hours: [],
    days: [],
  };
}

export function selectFrame(
  timeline: WidgetTimeline | undefined,
  now: Timestamp,
  theme: WidgetTheme,
): WidgetFrame {
  // A clock that was set back to before the first entry also gets the closing message.
  const entry = timeline?.entries.findLast(({ time }) => time <= now) ?? timeline?.entries.at(-1);
  if (!timeline || !entry) return createEmptyFrame(theme);

  const { placeName, isCurrentLocation, url } = timeline;
  const frame = { ...entry, placeName, isCurrentLocation, url, hours: [], days: [] };
  if (!entry.weather) return frame;

  const { firstHourIndex, dayListIndex, alertIndex } = entry.weather;
  return {
    ...frame,
    credit: timeline.credit,
    hours: timeline.hours.slice(firstHourIndex, firstHourIndex + WIDGET_HOUR_COUNT),
    days: timeline.dayLists[dayListIndex] ?? [],
    alert: alertIndex === undefined ? undefined : timeline.alerts[alertIndex],
  };
}

export function formatSpokenSummary({ placeName, alert, weather, message, credit }: WidgetFrame) {
  return joinParts([
    placeName,
    alert?.spokenSeverity,
    alert?.headline,
    weather?.spokenLabel,
    message,
    credit?.spokenLabel,
  ]);
}
