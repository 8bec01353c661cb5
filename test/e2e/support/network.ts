import type { Page } from '@playwright/test';

export const WEATHER_URL_PATTERN = /\/api\/v1\/weather\//;

/** Returns a list that collects the URL of every later request that matches `pattern`. */
export function recordRequests(page: Page, pattern = /\/(api\/v1|collections|geomet)\b/) {
  const urls: URL[] = [];
  page.on('request', (request) => {
    if (pattern.test(request.url())) urls.push(new URL(request.url()));
  });
  return urls;
}

/** Lets `editResponse(json, url)` change each WeatherKit response of the sample server. */
export async function editWeatherKit(page: Page, editResponse) {
  await page.route(WEATHER_URL_PATTERN, async (route) => {
    const request = route.request();
    const response = await fetch(request.url(), { headers: request.headers() });
    const json = await response.json();
    await editResponse(json, request.url());
    await route.fulfill({ json });
  });
}

export const setCurrentWeather = (page: Page, fields) =>
  editWeatherKit(page, (json) => Object.assign(json.currentWeather, fields));
