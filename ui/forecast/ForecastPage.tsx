import type { Alert } from '@/core/alerts/types';
import type { ForecastMoment } from '@/core/forecast/moment';
import type { DisplayOptions } from '@/core/settings';
import { useRefreshPlace, type PlaceForecast } from '@/state/forecasts/hooks';

import { AlertBanners } from '../alerts/AlertBanners';
import { OtherPlaceAlert } from '../alerts/OtherPlaceAlert';
import { ForecastCards } from './ForecastCards';
import { MissingForecast } from './MissingForecast';
import { PlaceHeading } from './now/PlaceHeading';
import { PageScrollView } from './pager/PageScrollView';
import { StatusBanner } from './StatusBanner';

interface ForecastPageProps {
  placeId: string;
  forecast: PlaceForecast;
  moment?: ForecastMoment;
  options: DisplayOptions;
  otherPlaceAlert?: Alert;
}

export function ForecastPage(props: ForecastPageProps) {
  const { placeId, forecast, moment, options, otherPlaceAlert } = props;
  const { snapshot, failure, areAlertsUnknown } = forecast;
  const refreshPlace = useRefreshPlace(placeId);

  return (
    <PageScrollView onRefresh={refreshPlace}>
      {snapshot && <AlertBanners snapshot={snapshot} />}
      {otherPlaceAlert && <OtherPlaceAlert alert={otherPlaceAlert} />}
      {snapshot && moment && areAlertsUnknown && (
        <StatusBanner failure={failure} fetchedAt={snapshot.fetchedAt} options={options} />
      )}
      <PlaceHeading placeId={placeId} />
      {snapshot && moment ? (
        <ForecastCards snapshot={snapshot} moment={moment} options={options} />
      ) : (
        <MissingForecast placeId={placeId} failure={failure} onRetry={refreshPlace} />
      )}
    </PageScrollView>
  );
}
