import type { ForecastMoment } from '@/core/forecast/moment';
import type { ForecastSnapshot } from '@/core/forecast/types';
import type { DisplayOptions } from '@/core/settings';

export interface ForecastCardProps {
  snapshot: ForecastSnapshot;
  moment: ForecastMoment;
  options: DisplayOptions;
}
