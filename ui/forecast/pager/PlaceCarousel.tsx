/**
 * Every place keeps its rendered page, so a switch to any of them only reveals it. The carousel
 * itself does not subscribe to the selection, which would re-render all of its items.
 */
import { useEffect, useRef, useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { findOtherPlaceAlert } from '@/core/alerts/active';
import { useAllActiveAlerts } from '@/state/forecasts/hooks';
import { useGetShownPlaceId, usePlaceIds, useShownPlaceId } from '@/state/places/hooks';

import { useSwitchPlace } from '../../useSwitchPlace';
import { PageActiveProvider } from './PageActiveProvider';
import { PlacePage } from './PlacePage';
import {
  createActivePlaceStore,
  ACTIVATION_DELAY_MS,
  type ActivePlaceStore,
} from './activePlaceStore';
import { useSwipeProps } from './useSwipeProps';

/**
 * A looping carousel does not re-render its items when it moves. To loop fewer pages than this,
 * it would render copies of them.
 */
const MIN_LOOPED_PAGE_COUNT = 3;

/** Pages render in turn, nearest first, since one commit for all would block the UI thread. */
const PRERENDER_INTERVAL_MS = 150;

export function PlaceCarousel({ width }: { width: number }) {
  const placeIds = usePlaceIds();
  const getShownPlaceId = useGetShownPlaceId();
  const alerts = useAllActiveAlerts();
  const switchPlace = useSwitchPlace();
  const carouselRef = useRef<CarouselRef>(null);
  const [activePlaceStore] = useState(createActivePlaceStore);
  const [initialIndex] = useState(() => placeIds.findIndex((id) => id === getShownPlaceId()));

  function getPrerenderDelayMs(index: number): number {
    const distance = Math.abs(index - initialIndex);
    return Math.min(distance, placeIds.length - distance) * PRERENDER_INTERVAL_MS;
  }

  const swipeProps = useSwipeProps(width, (index) => {
    const placeId = placeIds[index];
    if (placeId && placeId !== getShownPlaceId()) switchPlace(placeId);
  });

  return (
    <>
      <Carousel
        {...swipeProps}
        ref={carouselRef}
        data={placeIds}
        defaultIndex={initialIndex}
        loop={placeIds.length >= MIN_LOOPED_PAGE_COUNT}
        style={styles.carousel}
        renderItem={({ item: placeId, index }) => (
          // The carousel's own `keyExtractor` leaves a reordered page at its old offset.
          // `PlacePage` is not the root element, which gets a new `onLayout` on every switch.
          <PageActiveProvider key={placeId} placeId={placeId} store={activePlaceStore}>
            <PlacePage
              placeId={placeId}
              prerenderDelayMs={getPrerenderDelayMs(index)}
              otherPlaceAlert={findOtherPlaceAlert(alerts, placeId)}
            />
          </PageActiveProvider>
        )}
      />
      <SelectionSync carouselRef={carouselRef} activePlaceStore={activePlaceStore} />
    </>
  );
}

interface SelectionSyncProps {
  carouselRef: RefObject<CarouselRef | null>;
  activePlaceStore: ActivePlaceStore;
}

/** Moves the carousel to the selected place. It draws nothing. */
function SelectionSync({ carouselRef, activePlaceStore }: SelectionSyncProps) {
  const placeIds = usePlaceIds();
  const shownPlaceId = useShownPlaceId();

  useEffect(() => {
    const index = placeIds.findIndex((id) => id === shownPlaceId);
    carouselRef.current?.scrollTo({ index, animated: false });
    const timer = setTimeout(() => activePlaceStore.setState(shownPlaceId), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [placeIds, shownPlaceId, carouselRef, activePlaceStore]);

  return null;
}

const styles = StyleSheet.create({ carousel: { flex: 1 } });
