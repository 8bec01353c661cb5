/** The features of the `citypageweather-realtime` collection. */
import { round } from 'es-toolkit';

import { DAY_MS, floorTime, HOUR_MS } from '@/core/time';

import { formatInstant } from '../format';
import type { SampleRequest } from '../request';
import { getActiveAlerts } from '../weather/alerts';
import { getWeather, type SampleWeather } from '../weather/model';
import { getHourlyWeather } from '../weather/period';
import { wrapLanguages, wrapMeasure } from './bilingual';
import { buildIcon } from './icons';
import { buildForecastGroup } from './periods';
import type { Site } from './sites';

const HOURLY_COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const CALM_MAX_KPH = 2;
const VARIABLE_MAX_KPH = 5;
const GUST_MIN_KPH = 30;

/** The real server keeps the last gust and wind chill long after they have ended. */
const STALE_GUST_KPH = 87;
const STALE_WIND_CHILL_C = -41;

function buildObservation(weather: SampleWeather) {
  const { windSpeedKph } = weather;
  return {
    timestamp: wrapLanguages(formatInstant(weather.time)),
    iconCode: buildIcon(weather.conditionCode, weather.isDaylight),
    temperature: wrapMeasure(round(weather.temperatureC, 1)),
    dewpoint: wrapMeasure(round(weather.dewPointC, 1)),
    relativeHumidity: wrapMeasure(Math.round(weather.humidity * 100)),
    pressure: {
      ...wrapMeasure(round(weather.pressureHpa / 10, 1)),
      tendency: wrapLanguages(weather.pressureTrend),
    },
    wind: {
      speed: wrapMeasure(windSpeedKph < CALM_MAX_KPH ? 'calm' : Math.round(windSpeedKph)),
      gust: wrapMeasure(STALE_GUST_KPH),
      bearing: wrapMeasure(weather.windDirectionDeg),
    },
    windChill: wrapMeasure(STALE_WIND_CHILL_C),
  };
}

function buildHour(weather: SampleWeather) {
  const { windSpeedKph, windGustKph, windDirectionDeg, uvIndex } = weather;
  const compassPoint = HOURLY_COMPASS_POINTS[Math.round(windDirectionDeg / 45) % 8];
  return {
    timestamp: formatInstant(weather.time),
    iconCode: buildIcon(weather.conditionCode, weather.isDaylight),
    temperature: wrapMeasure(Math.round(weather.temperatureC)),
    lop: wrapMeasure(Math.round(weather.precipChance * 10) * 10),
    uv: uvIndex > 0 ? { index: wrapMeasure(uvIndex) } : undefined,
    wind: {
      speed: wrapMeasure(Math.ceil(windSpeedKph / 5) * 5),
      gust:
        windGustKph >= GUST_MIN_KPH ? wrapMeasure(Math.round(windGustKph / 10) * 10) : undefined,
      direction: wrapMeasure(windSpeedKph <= VARIABLE_MAX_KPH ? 'VR' : compassPoint),
    },
  };
}

export function buildSiteFeature(site: Site, properties: object = {}) {
  return {
    type: 'Feature',
    id: site.id,
    geometry: { type: 'Point', coordinates: [site.lon, site.lat] },
    properties: { identifier: site.id, name: wrapLanguages(site.name), ...properties },
  };
}

export function buildCityPage(site: Site, request: SampleRequest) {
  const observedAt = floorTime(request.time, HOUR_MS);
  const nextHour = observedAt + HOUR_MS;
  return buildSiteFeature(site, {
    lastUpdated: formatInstant(observedAt),
    url: wrapLanguages(
      `https://weather.gc.ca/en/location/index.html?coords=${site.lat},${site.lon}`,
    ),
    currentConditions: buildObservation(getWeather(site, observedAt, request)),
    forecastGroup: buildForecastGroup(site, request),
    hourlyForecastGroup: {
      hourlyForecasts: getHourlyWeather(site, nextHour, nextHour + DAY_MS, request).map(buildHour),
    },
    warnings: getActiveAlerts(site, request).map((alert) => ({
      description: wrapLanguages(alert.headline.toUpperCase()),
      url: wrapLanguages(`https://weather.gc.ca/warnings/report_e.html?${site.id}#${alert.id}`),
    })),
  });
}
