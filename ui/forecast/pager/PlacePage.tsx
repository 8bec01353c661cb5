import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import type { Alert } from '@/core/alerts/types';
import { useMoment, usePlaceForecast } from '@/state/forecasts/hooks';
import { useDisplayOptions } from '@/state/hooks';

import { InertView } from '../../InertView';
import { ForecastPage } from '../ForecastPage';
import { PageVisibilityContext, type PageVisibility } from './pageVisibility';

interface PlacePageProps {
  placeId: string;
  visibility: PageVisibility;
  otherPlaceAlert?: Alert;
}

/** Renders the shown page at once, and every other page at low priority. */
export const PlacePage = memo(function PlacePage(props: PlacePageProps) {
  const { placeId, visibility, otherPlaceAlert } = props;
  const forecast = usePlaceForecast(placeId);
  const moment = useMoment(forecast.snapshot);
  const options = useDisplayOptions();

  const page = (
    <ForecastPage
      placeId={placeId}
      forecast={forecast}
      moment={moment}
      options={options}
      otherPlaceAlert={otherPlaceAlert}
    />
  );
  const deferredPage = useDeferredValue<typeof page | null>(page, null);

  return (
    <InertView
      isInert={visibility !== 'shown'}
      style={[styles.page, visibility === 'hidden' && styles.hidden]}
    >
      <PageVisibilityContext value={visibility}>
        {visibility === 'shown' ? page : deferredPage}
      </PageVisibilityContext>
    </InertView>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { display: 'none' },
});
