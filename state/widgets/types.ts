import type { QueryClient } from '@tanstack/react-query';

import type { ForecastClient } from '../forecasts/forecastClient';
import type { Services } from '../services';
import type { Stores } from '../stores';

export interface WidgetDependencies {
  services: Services;
  stores: Stores;
  forecasts: ForecastClient;
  queryClient: QueryClient;
}
