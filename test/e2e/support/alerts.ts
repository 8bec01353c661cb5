import type { Page } from '@playwright/test';

import { HOUR_MS } from '@/core/time';

import { START_TIME } from './app';
import { editWeatherKit } from './network';

/** Replaces WeatherKit's alerts with one alert for each item of `overridesList`. */
export function setAlerts(page: Page, overridesList) {
  const alerts = overridesList.map((overrides, index) => ({
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    description: 'Tornado Warning',
    source: 'National Weather Service',
    severity: 'severe',
    issuedTime: new Date(START_TIME),
    effectiveTime: new Date(START_TIME),
    expireTime: new Date(START_TIME + HOUR_MS),
    ...overrides,
  }));
  return editWeatherKit(page, (json) => (json.weatherAlerts = { alerts }));
}

export const ALERT_TEXT_URL_PATTERN = /\/weatherAlert\//;

export const setAlertText = (page: Page, text) =>
  page.route(ALERT_TEXT_URL_PATTERN, (route) =>
    route.fulfill({ json: { messages: [{ language: 'en', text }] } }),
  );
