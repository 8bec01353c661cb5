import type { ForecastSource } from './forecast/types';

export const ATTRIBUTION_URLS = {
  appleWeather: 'https://developer.apple.com/weatherkit/data-source-attribution/',
  eccc: 'https://eccc-msc.github.io/open-data/licence/readme_en/',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  geoNames: 'https://www.geonames.org/about.html',
};

interface SourceCredit {
  /** Absent for Apple Weather, which is credited by its mark. */
  text?: string;
  note?: string;
  url: string;
}

const ECCC_CREDIT = {
  text: 'Data Source: Environment and Climate Change Canada',
  url: ATTRIBUTION_URLS.eccc,
};

export const SOURCE_CREDITS: Record<ForecastSource, SourceCredit> = {
  weatherkit: { url: ATTRIBUTION_URLS.appleWeather },
  'geomet-city-page': { ...ECCC_CREDIT, note: 'Backup forecast' },
  'geomet-model': { ...ECCC_CREDIT, note: 'Backup forecast, model estimate' },
};
