import { createContext, use, type ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { ForecastProvider } from '@/core/forecast/types';
import type { LocationService } from '@/core/location';
import type { PlaceSearch } from '@/core/places/types';
import type { BaseMapProps } from '@/core/radar/baseMap';
import type { RadarSource } from '@/core/radar/types';
import type { KeyValueStore } from '@/core/storage';
import type { SystemService } from '@/core/system';
import type { Clock } from '@/core/time';
import type { WidgetService } from '@/core/widgets/types';

/** Everything outside the app's own code. Only an entry point chooses the implementations. */
export interface Services {
  clock: Clock;
  system: SystemService;
  /** Places and settings. */
  storage: KeyValueStore;
  /** Disposable files, such as forecast snapshots. */
  cache: KeyValueStore;
  location: LocationService;
  placeSearch: PlaceSearch;
  forecastProvider: ForecastProvider;
  widgets: WidgetService;
  radarSource: RadarSource;
  /** May be a lazy component. */
  BaseMap: ComponentType<BaseMapProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
