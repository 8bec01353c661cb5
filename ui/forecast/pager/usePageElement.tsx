import type { ReactElement } from 'react';

import type { Alert } from '@/core/alerts/types';
import { useMoment, usePlaceForecast } from '@/state/forecasts/hooks';
import { useDisplayOptions } from '@/state/hooks';

import { ForecastPage } from '../ForecastPage';

/** A place's page with its data. As an element, the caller can defer it as a whole. */
export function usePageElement(placeId: string, otherPlaceAlert?: Alert): ReactElement {
  const forecast = usePlaceForecast(placeId);
  const moment = useMoment(forecast.snapshot);
  const options = useDisplayOptions();
  return (
    <ForecastPage
      placeId={placeId}
      forecast={forecast}
      moment={moment}
      options={options}
      otherPlaceAlert={otherPlaceAlert}
    />
  );
}
