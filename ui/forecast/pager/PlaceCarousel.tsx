/**
 * Every place keeps its rendered page, so a switch to any of them only reveals it. The carousel
 * itself does not subscribe to the selection, which would re-render all of its items.
 */
import { useEffect, useRef, useState, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import {
  Carousel,
  type CarouselAnimation,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { findOtherPlaceAlert } from '@/core/alerts/active';
import { useAllActiveAlerts } from '@/state/forecasts/hooks';
import { useGetShownPlaceId, usePlaceIds, useShownPlaceId } from '@/state/places/hooks';
import { TRANSITION_MS } from '@/theme/layout';

import { useSwitchPlace } from '../../useSwitchPlace';
import { PlacePage } from './PlacePage';
import {
  createActivePlaceStore,
  ACTIVATION_DELAY_MS,
  type ActivePlaceStore,
} from './activePlaceStore';

/** To loop fewer pages than this, the carousel would render copies of them. */
const MIN_LOOPED_PAGE_COUNT = 3;

/** All pages that are out of view share one offset, so a switch or a swipe moves only two. */
const OFFSCREEN_OFFSET = 10_000;

/** Pages render in turn, nearest first, since one commit for all would block the UI thread. */
const PRERENDER_INTERVAL_MS = 150;

const SNAP_ANIMATION: CarouselAnimation = { type: 'timing', duration: TRANSITION_MS };

/** The horizontal threshold exceeds a scroll view's, so the hourly cells claim their drag first. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-20, 20]).failOffsetY([-14, 14]);
}

export function PlaceCarousel({ width }: { width: number }) {
  const placeIds = usePlaceIds();
  const getShownPlaceId = useGetShownPlaceId();
  const alerts = useAllActiveAlerts();
  const switchPlace = useSwitchPlace();
  const carouselRef = useRef<CarouselRef>(null);
  const [activePlaceStore] = useState(createActivePlaceStore);
  const [initialIndex] = useState(() => placeIds.findIndex((id) => id === getShownPlaceId()));

  const getPageStyle = (relativeProgress: number) => {
    'worklet';
    const isInView = Math.abs(relativeProgress) < 1;
    return { transform: [{ translateX: isInView ? relativeProgress * width : OFFSCREEN_OFFSET }] };
  };

  function getPrerenderDelayMs(index: number): number {
    const distance = Math.abs(index - initialIndex);
    return Math.min(distance, placeIds.length - distance) * PRERENDER_INTERVAL_MS;
  }

  function handleSnap(index: number) {
    const placeId = placeIds[index];
    if (placeId && placeId !== getShownPlaceId()) switchPlace(placeId);
  }

  return (
    <>
      <Carousel
        ref={carouselRef}
        data={placeIds}
        defaultIndex={Math.min(initialIndex, placeIds.length - 1)}
        itemSize={width}
        loop={placeIds.length >= MIN_LOOPED_PAGE_COUNT}
        itemAnimation={getPageStyle}
        animation={SNAP_ANIMATION}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={handleSnap}
        style={styles.carousel}
        renderItem={({ item: placeId, index }) => (
          // The carousel's own `keyExtractor` leaves a reordered page at its old offset.
          <PlacePage
            key={placeId}
            placeId={placeId}
            prerenderDelayMs={getPrerenderDelayMs(index)}
            activePlaceStore={activePlaceStore}
            otherPlaceAlert={findOtherPlaceAlert(alerts, placeId)}
          />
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
