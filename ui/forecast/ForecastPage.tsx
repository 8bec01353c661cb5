import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Alert } from '@/core/alerts/types';
import type { ForecastMoment } from '@/core/forecast/moment';
import { deriveSummary } from '@/core/forecast/summary';
import type { DisplayOptions } from '@/core/settings';
import { useRefreshPlace, type PlaceForecast } from '@/state/forecasts/hooks';
import { useServices } from '@/state/services';
import { ON_SKY } from '@/theme/colors';
import { CARD_GAP, GUTTER } from '@/theme/layout';

import { AlertBanners } from '../alerts/AlertBanners';
import { OtherPlaceAlert } from '../alerts/OtherPlaceAlert';
import { useLayout } from '../useLayout';
import { DetailsCard } from './details/DetailsCard';
import { Footer } from './Footer';
import { MissingForecast } from './MissingForecast';
import { CurrentConditions } from './now/CurrentConditions';
import { NextHourCard } from './now/NextHourCard';
import { PlaceHeading } from './now/PlaceHeading';
import { WindCard } from './now/WindCard';
import { StatusBanner } from './StatusBanner';
import { WeekCard } from './week/WeekCard';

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
  const { RefreshControl } = useServices();
  const { contentBottom } = useLayout();
  const refreshPlace = useRefreshPlace(placeId);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshPlace();
    setIsRefreshing(false);
  }

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom: contentBottom }]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={ON_SKY.text}
        />
      }
    >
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
          <DetailsCard snapshot={snapshot} moment={moment} options={options} />
          <Footer snapshot={snapshot} options={options} />
        </>
      ) : (
        <MissingForecast placeId={placeId} failure={failure} onRetry={refreshPlace} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP, paddingHorizontal: GUTTER } });
