import type { Alert } from '@/core/alerts/types';
import type { ForecastMoment } from '@/core/forecast/moment';
import { deriveSummary } from '@/core/forecast/summary';
import type { DisplayOptions } from '@/core/settings';
import { useRefreshPlace, type PlaceForecast } from '@/state/forecasts/hooks';

import { AlertBanners } from '../alerts/AlertBanners';
import { OtherPlaceAlert } from '../alerts/OtherPlaceAlert';
import { DetailsCard } from './details/DetailsCard';
import { Footer } from './Footer';
import { MissingForecast } from './MissingForecast';
import { CurrentConditions } from './now/CurrentConditions';
import { NextHourCard } from './now/NextHourCard';
import { PlaceHeading } from './now/PlaceHeading';
import { WindCard } from './now/WindCard';
import { DeferredSection } from './pager/DeferredSection';
import { PageScrollView } from './pager/PageScrollView';
import { StatusBanner } from './StatusBanner';
import { WeekCard } from './week/WeekCard';

/** The height of the chips, the conditions, the wind and a week with today open. */
const DETAILS_MIN_TOP = 940;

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
        <>
          <CurrentConditions summary={deriveSummary(moment, options.units)} units={options.units} />
          <WindCard conditions={moment.conditions} units={options.units} />
          <NextHourCard minutes={snapshot.minutes} units={options.units} />
          <WeekCard snapshot={snapshot} moment={moment} options={options} />
          <DeferredSection minTop={DETAILS_MIN_TOP}>
            <DetailsCard snapshot={snapshot} moment={moment} options={options} />
            <Footer snapshot={snapshot} options={options} />
          </DeferredSection>
        </>
      ) : (
        <MissingForecast placeId={placeId} failure={failure} onRetry={refreshPlace} />
      )}
    </PageScrollView>
  );
}
