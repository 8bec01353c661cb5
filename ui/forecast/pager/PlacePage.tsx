import { memo, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Alert } from '@/core/alerts/types';
import { useMoment, usePlaceForecast } from '@/state/forecasts/hooks';
import { useDisplayOptions } from '@/state/hooks';
import { useIsShownPlace } from '@/state/places/hooks';

import { FocusableContext } from '../../focusableContext';
import { ForecastPage } from '../ForecastPage';
import { PageStateContext } from './pageState';
import type { SettledIndexStore } from './settledIndexStore';

/** Pages mount one at a time, since one commit for all of them would block the UI thread. */
const PRERENDER_INTERVAL_MS = 100;

interface PlacePageProps {
  placeId: string;
  index: number;
  pageCount: number;
  settledIndexStore: SettledIndexStore;
  otherPlaceAlert?: Alert;
}

/** Renders the shown page at once, and every other page ahead of time at low priority. */
export const PlacePage = memo(function PlacePage(props: PlacePageProps) {
  const { placeId, index, pageCount, settledIndexStore, otherPlaceAlert } = props;
  const isShown = useIsShownPlace(placeId);
  const isActive = useStore(settledIndexStore, (settledIndex) => settledIndex === index);
  const isComplete = useStore(settledIndexStore, (settledIndex) => {
    // The pages form a loop, so the first and the last are neighbors.
    const neighborDistances = [0, 1, pageCount - 1];
    return settledIndex !== undefined && neighborDistances.includes(Math.abs(settledIndex - index));
  });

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
  const [isPrerenderDue, setIsPrerenderDue] = useState(isShown);
  const deferredPage = useDeferredValue(isPrerenderDue || isShown || isComplete ? page : null);

  useEffect(() => {
    const timer = setTimeout(() => setIsPrerenderDue(true), (index + 1) * PRERENDER_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [index]);

  return (
    <View style={styles.page}>
      <PageStateContext value={{ isActive, isComplete }}>
        <FocusableContext value={isActive}>{isShown ? page : deferredPage}</FocusableContext>
      </PageStateContext>
    </View>
  );
});

const styles = StyleSheet.create({ page: { flex: 1 } });
