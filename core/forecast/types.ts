/** The forecast model. Values are metric, and a value that the source lacks is `undefined`. */
import type { Alert } from '../alerts/types';
import type { Coordinates } from '../geo';
import type { Place } from '../places/types';
import type { LocalDate, Timestamp } from '../time';

export const PRESSURE_TRENDS = ['rising', 'falling', 'steady'] as const;
export const PRECIP_TYPES = ['rain', 'snow', 'sleet', 'hail', 'mixed', 'precipitation'] as const;
export const FORECAST_SOURCES = ['weatherkit', 'geomet-city-page', 'geomet-model'] as const;

export type PressureTrend = (typeof PRESSURE_TRENDS)[number];
export type PrecipType = (typeof PRECIP_TYPES)[number];
export type ForecastSource = (typeof FORECAST_SOURCES)[number];

export interface Conditions {
  temperatureC: number;
  isDaylight: boolean;
  /** A WeatherKit condition name; other sources map their codes to these names. */
  conditionCode?: string;
  feelsLikeC?: number;
  windSpeedKph?: number;
  windGustKph?: number;
  /** The direction the wind comes from, 0 to 359. */
  windDirectionDeg?: number;
  uvIndex?: number;
  pressureHpa?: number;
  pressureTrend?: PressureTrend;
  visibilityKm?: number;
  dewPointC?: number;
  /** 0 to 1. */
  humidity?: number;
}

export interface HourlyForecast extends Conditions {
  time: Timestamp;
  /** 0 to 1. */
  precipChance?: number;
}

export interface DailyForecast {
  date: LocalDate;
  highC?: number;
  lowC?: number;
  conditionCode?: string;
  /** 0 to 1. */
  precipChance?: number;
  sunrise?: Timestamp;
  sunset?: Timestamp;
}

export interface MinuteForecast {
  time: Timestamp;
  precipIntensityMmH: number;
  /** 0 to 1. */
  precipChance: number;
  /** Absent for a dry minute, whatever trace intensity it carries. */
  precipType?: PrecipType;
}

export const FORECAST_DAY_COUNT = 7;

export interface ForecastSnapshot {
  placeId: string;
  /** The requested coordinates, which identify the position that the snapshot is valid for. */
  coordinates: Coordinates;
  /** The result of `resolveTimezone` for the place. */
  timezone: string;
  fetchedAt: Timestamp;
  source: ForecastSource;
  current: Conditions;
  /** Ascending, from the local date of `fetchedAt`; at most `FORECAST_DAY_COUNT` entries. */
  daily: DailyForecast[];
  /** Ascending, one per hour, limited to the dates in `daily`. */
  hourly: HourlyForecast[];
  minutes?: MinuteForecast[];
  alerts: Alert[];
  /** `false` if the source could not report alerts, so that an empty `alerts` proves nothing. */
  areAlertsChecked: boolean;
  /** `true` if values were skipped because the place was not visible. */
  isPartial?: boolean;
}

export interface ForecastOptions {
  /** Whether the place is on screen or on a widget. Only then may a source make many requests. */
  isVisible: boolean;
}

/** Both methods reject with a `SourceError`. */
export interface ForecastProvider {
  fetchForecast(place: Place, options: ForecastOptions): Promise<ForecastSnapshot>;
  fetchAlertDescription(alert: Alert): Promise<string>;
}
