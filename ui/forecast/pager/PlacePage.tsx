import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Alert } from '@/core/alerts/types';
import { useMoment, usePlaceForecast } from '@/state/forecasts/hooks';
import { useDisplayOptions } from '@/state/hooks';
import { useIsShownPlace } from '@/state/places/hooks';

import { InertView } from '../../InertView';
import { ForecastPage } from '../ForecastPage';
import { PageStateContext } from './pageState';
import type { SettledIndexStore } from './settledIndexStore';

interface PlacePageProps {
  placeId: string;
  index: number;
  settledIndexStore: SettledIndexStore;
  otherPlaceAlert?: Alert;
}

/**
 * Renders the shown page at once and every other page at low priority. Only the shown page and
 * its two neighbors, which a swipe uncovers, are laid out.
 */
export const PlacePage = memo(function PlacePage(props: PlacePageProps) {
  const { placeId, index, settledIndexStore, otherPlaceAlert } = props;
  const isShown = useIsShownPlace(placeId);
  const isSettled = useStore(settledIndexStore, (settledIndex) => settledIndex === index);
  const isNearSettled = useStore(
    settledIndexStore,
    (settledIndex) => settledIndex !== undefined && Math.abs(settledIndex - index) <= 1,
  );
  const isLaidOut = isShown || isNearSettled;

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
    <InertView isInert={!isShown && !isSettled} style={[styles.page, !isLaidOut && styles.hidden]}>
      <PageStateContext value={{ isLaidOut, isSettled }}>
        {isShown ? page : deferredPage}
      </PageStateContext>
    </InertView>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { display: 'none' },
});
